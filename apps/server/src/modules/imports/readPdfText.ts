import { ApiError, MAX_PDF_PAGE_COUNT, type PdfText } from '@crochet/contracts';
import { arrangePageText } from '@crochet/pattern';
import { getDocumentProxy } from 'unpdf';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

/** A scanned page can still have a page number or the scanner's watermark as text. */
const MIN_PAGE_TEXT_LENGTH = 30;

async function readPageText(document: PdfDocument, pageNumber: number): Promise<string> {
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const fragments = items
    .filter((item) => 'str' in item)
    .map(({ str, transform, width, height }) => {
      const [x, y] = transform.slice(4) as [number, number];
      const [left, baseline] = viewport.convertToViewportPoint(x, y) as [number, number];
      return { text: str, left, right: left + width, baseline, fontSize: height };
    });
  return arrangePageText(fragments);
}

/** Parses untrusted bytes, so only the child process of `extractPdfText` calls it. */
export async function readPdfText(bytes: Uint8Array): Promise<PdfText> {
  const document = await getDocumentProxy(bytes, { verbosity: 0 });
  if (document.numPages > MAX_PDF_PAGE_COUNT) {
    throw new ApiError('pdf_too_long', `page count must be <= ${MAX_PDF_PAGE_COUNT}, received ${document.numPages}`);
  }
  const pageTexts: string[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    pageTexts.push(await readPageText(document, pageNumber));
  }
  const pageNumbersWithoutText = pageTexts.flatMap(({ length }, index) =>
    length < MIN_PAGE_TEXT_LENGTH ? index + 1 : [],
  );
  if (pageNumbersWithoutText.length === pageTexts.length) {
    throw new ApiError('pdf_scanned', 'No page of the PDF has text');
  }
  return { text: pageTexts.join('\n'), pageNumbersWithoutText };
}
