export interface Clipboard {
  /** Resolves to an empty string if the clipboard holds no text or the user denies access. */
  readText: () => Promise<string>;
}
