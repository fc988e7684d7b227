import { z } from 'zod';

import type { Endpoint } from './Endpoint';

export const MAX_PDF_BYTES = 25 * 1024 * 1024;
export const MAX_PDF_PAGE_COUNT = 100;
export const PDF_TIMEOUT_MS = 20_000;

const pdfTextSchema = z.object({
  text: z.string(),
  /** One-based. Such a page is blank or an image, and can hold rows that `text` lacks. */
  pageNumbersWithoutText: z.array(z.int()),
});
export type PdfText = z.infer<typeof pdfTextSchema>;

export const extractPdfTextEndpoint = {
  method: 'POST',
  url: '/imports/pdf',
  schema: {
    summary: 'Returns the text of the PDF in the multipart field "file". Neither the file nor its text is stored',
    consumes: ['multipart/form-data'],
    response: { 200: pdfTextSchema },
  },
} satisfies Endpoint;
