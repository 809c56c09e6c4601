/** The content is not read until `readText` or `readBytes` is called. */
export interface PickedDocument {
  name: string;
  byteCount: number;
  /** Decodes the content as UTF-8. */
  readText(): Promise<string>;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(format: 'json' | 'csv'): Promise<PickedDocument | null>;
}
