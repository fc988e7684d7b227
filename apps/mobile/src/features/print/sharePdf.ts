import { TEMPORARY_DIRECTORY } from '../../services/FileSystem';
import { PDF_MIME_TYPE } from '../../services/PdfViewer';
import type { Services } from '../../services/Services';

const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}-]+/gu;
/** At four bytes a character, this stays within the limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

function toFileName(title: string): string {
  const characters = Array.from(title.replace(NON_WORD_CHARACTERS, ' '));
  return characters.slice(0, MAX_FILE_NAME_LENGTH).join('').trim() || 'Pattern';
}

/** Converts `html` to a PDF that is named after `title`, and opens the share sheet. */
export async function sharePdf({ printer, files, shareSheet }: Services, html: string, title: string): Promise<void> {
  const path = `${TEMPORARY_DIRECTORY}/${toFileName(title)}.pdf`;
  files.moveFile(await printer.createPdf(html), path);
  await shareSheet.shareFile(path, PDF_MIME_TYPE);
}
