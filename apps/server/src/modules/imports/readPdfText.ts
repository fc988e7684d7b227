import type { ErrorResponse, PdfText } from '@crochet/contracts';
import { arrangeDocumentText, type PageFragments } from '@crochet/pattern/arrangeDocumentText';
import { getDocumentProxy } from 'unpdf';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

/** A scanned page can still have a page number or the scanner's watermark as text. */
const MIN_PAGE_TEXT_LENGTH = 30;

async function readPage(document: PdfDocument, pageNumber: number): Promise<PageFragments> {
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
  return { height: viewport.height, fragments };
}

/** Parses untrusted bytes, so only the child process of `extractPdfText` calls it. */
export async function readPdfText(bytes: Uint8Array, maxPageCount: number): Promise<PdfText | ErrorResponse> {
  const document = await getDocumentProxy(bytes, { verbosity: 0 });
  if (document.numPages > maxPageCount) {
    return { code: 'pdf_too_long', message: `page count must be <= ${maxPageCount}, received ${document.numPages}` };
  }
  const pages: PageFragments[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    pages.push(await readPage(document, pageNumber));
  }
  const { pageTexts, runningTexts } = arrangeDocumentText(pages);
  const pageNumbersWithoutText = pageTexts.flatMap(({ length }, index) =>
    length < MIN_PAGE_TEXT_LENGTH ? index + 1 : [],
  );
  if (pageNumbersWithoutText.length === pageTexts.length) {
    return { code: 'pdf_scanned', message: 'No page of the PDF has text' };
  }
  return { text: [...pageTexts, ...runningTexts].join('\n'), pageNumbersWithoutText };
}
