import type { FileLocation, FileStore } from '@/services/FileStore';
import type { ShareSheet } from '@/services/ShareSheet';

export interface SharedFile {
  location: FileLocation;
  mimeType: string;
  /** The file's content when it was shared. For a PDF, this is its HTML. */
  text: string;
}

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
}

export function createFakeShareSheet(fileStore: FileStore): FakeShareSheet {
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareFile(location, mimeType) {
      sharedFiles.push({ location, mimeType, text: await fileStore.readText(location) });
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}
