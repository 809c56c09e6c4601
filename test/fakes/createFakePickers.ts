import type { DocumentPicker, PickedDocument } from '@/services/DocumentPicker';
import type { PhotoPicker, PhotoPickerResult, PhotoSource } from '@/services/PhotoPicker';

import { createPickedDocument } from '../../dev/standIns/createPickedDocument';

export interface FakePhotoPicker extends PhotoPicker {
  /** What `pickPhoto` resolves to. Initially the user cancels. */
  result: PhotoPickerResult;
  requestedSources: PhotoSource[];
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** What `pickDocument` resolves to. Initially the user cancels. */
  result: PickedDocument | null;
  setDocument(name: string, content: string | Uint8Array): void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    result: { status: 'canceled' },
    requestedSources: [],
    async pickPhoto(source) {
      picker.requestedSources.push(source);
      return picker.result;
    },
  };
  return picker;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    result: null,
    pickDocument: async () => picker.result,
    setDocument(name, content) {
      const part = typeof content === 'string' ? content : new Uint8Array(content);
      picker.result = createPickedDocument(name, new Blob([part]));
    },
  };
  return picker;
}
