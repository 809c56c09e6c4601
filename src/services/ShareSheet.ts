import type { FileLocation } from './FileStore';

/** The system's share and print sheet. A call also resolves when the user dismisses the sheet. */
export interface ShareSheet {
  shareFile(location: FileLocation, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
