export interface PickedDocument {
  /** A copy in TEMPORARY_DIRECTORY, which the caller moves or deletes. */
  path: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves to `null` if the user cancels. */
  pickDocument: (mimeType: string) => Promise<PickedDocument | null>;
}
