import type { DocumentPicker } from '@/services/DocumentPicker';
import type { PhotoPicker } from '@/services/PhotoPicker';

import { usePreviewSettings } from '../previewSettings';
import { createPickedDocument } from '../standIns/createPickedDocument';

const MAX_PHOTO_EDGE = 560;
const JPEG_QUALITY = 0.8;

export const previewDocumentPicker: DocumentPicker = {
  async pickDocument(format) {
    const file = await chooseFile(`.${format}`);
    return file && createPickedDocument(file.name, file);
  },
};

export const previewPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const { camera } = usePreviewSettings.getState();
    if (source === 'camera' && camera === 'denied') return { status: 'permissionDenied' };
    if (source === 'camera' && camera === 'unavailable') return { status: 'cameraUnavailable' };
    const file = await chooseFile('image/*');
    return file ? { status: 'picked', bytes: await resizePhoto(file) } : { status: 'canceled' };
  },
};

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function resizePhoto(file: File): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}
