export const PDF_MIME_TYPE = 'application/pdf';

export interface PdfViewer {
  /** Hands the file at `path` in `services.files` to an app that shows PDFs. */
  openPdf: (path: string) => Promise<void>;
}
