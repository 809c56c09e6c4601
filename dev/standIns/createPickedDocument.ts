import type { PickedDocument } from '@/services/DocumentPicker';

export function createPickedDocument(name: string, content: Blob): PickedDocument {
  return {
    name,
    byteCount: content.size,
    readText: () => content.text(),
    readBytes: async () => new Uint8Array(await content.arrayBuffer()),
  };
}
