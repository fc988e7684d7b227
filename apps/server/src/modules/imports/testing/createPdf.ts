import { PDFDocument, PDFHexString } from 'pdf-lib';

/** Each entry of `pages` lists the text of that page's columns. */
export async function createPdf(pages, { isEncrypted = false } = {}) {
  const document = await PDFDocument.create();
  for (const columns of pages) {
    const page = document.addPage();
    columns.forEach((text, index) => page.drawText(text, { x: 50 + index * 260, y: 790, size: 10, lineHeight: 14 }));
  }
  if (isEncrypted) {
    // A reader asks for a password when the empty one does not produce these hashes.
    const hash = PDFHexString.of('ab'.repeat(32));
    const { context } = document;
    context.trailerInfo.Encrypt = context.obj({ Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 });
  }
  return document.save({ useObjectStreams: false });
}
