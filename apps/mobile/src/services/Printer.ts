export interface Printer {
  /** Opens the system's print dialog. Also resolves when the user cancels it. */
  printHtml: (html: string) => Promise<void>;
  /** Resolves to the path of a file in TEMPORARY_DIRECTORY. */
  createPdf: (html: string) => Promise<string>;
}
