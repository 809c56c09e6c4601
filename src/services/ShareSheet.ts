import type { ExportLocation } from './FileStore';

/** The system's share and print sheet. A call also resolves when the user dismisses the sheet. */
export interface ShareSheet {
  shareFile(location: ExportLocation, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
