export interface ShareSheet {
  /** On Android the receiving app may read the file after this resolves, so the file must stay. */
  shareFile: (path: string, mimeType: string) => Promise<void>;
}
