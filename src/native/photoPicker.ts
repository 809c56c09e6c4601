import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import { isJpeg } from '@/domain/photos';
import type { PhotoPicker } from '@/services/PhotoPicker';

import { requestCameraPermission } from './cameraPermission';
import { convertUriToPath, readBinaryFile, removePath } from './fileSystem';

const MAX_SIDE_PIXELS = 560;
const JPEG_QUALITY = 0.8;
/** A larger file was not resized: on Android the picker returns the original if resizing fails. */
const MAX_RESIZED_BYTE_COUNT = 250_000;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  quality: JPEG_QUALITY,
};

async function convertToJpeg(path: string): Promise<Uint8Array> {
  const image = await Images.loadFromFileAsync(path);
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(image.width, image.height));
  const resizedImage = await image.resizeAsync(
    Math.max(1, Math.round(image.width * scale)),
    Math.max(1, Math.round(image.height * scale)),
  );
  const { buffer } = await resizedImage.toEncodedImageDataAsync('jpg', JPEG_QUALITY * 100);
  return new Uint8Array(buffer);
}

/**
 * The picker converts HEIC to JPEG, but keeps PNG and, on iOS, GIF. Its JPEG is not encoded again,
 * because on Android that would lose the EXIF orientation.
 */
async function readAsJpeg(path: string): Promise<Uint8Array> {
  const bytes = await readBinaryFile(path);
  return isJpeg(bytes) && bytes.length <= MAX_RESIZED_BYTE_COUNT ? bytes : convertToJpeg(path);
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The picker does not request the permission. Without it, Android refuses the capture intent of
    // an app that declares CAMERA, and iOS shows a black preview.
    if (source === 'camera' && (await requestCameraPermission()) !== 'granted') {
      return { status: 'permissionDenied' };
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker(PICKER_OPTIONS);
    if (response.didCancel === true) return { status: 'canceled' };
    if (response.errorCode === 'camera_unavailable') return { status: 'cameraUnavailable' };
    if (response.errorCode === 'permission') return { status: 'permissionDenied' };

    const uri = response.assets?.[0]?.uri;
    if (uri === undefined) {
      throw new Error(
        `The image picker returned no image: ${response.errorMessage ?? 'no reason'}`,
      );
    }
    const temporaryPath = convertUriToPath(uri);
    try {
      return { status: 'picked', bytes: await readAsJpeg(temporaryPath) };
    } finally {
      await removePath(temporaryPath);
    }
  },
};
