import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { photoPicker } from '@/native/photoPicker';

import { files, resetFiles } from './blobUtilMock';

const PICKER_JPEG = Uint8Array.of(0xff, 0xd8, 1);
const CONVERTED_JPEG = Uint8Array.of(0xff, 0xd8, 2);

const mockRequestPermission = jest.fn();
const mockResizeImage = jest.fn();

jest.mock('react-native-blob-util', () => ({
  fs: jest.requireActual<{ fs: unknown }>('./blobUtilMock').fs,
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: () =>
      Promise.resolve({ width: 4000, height: 3000, resizeAsync: mockResizeImage }),
  },
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: (): unknown => mockRequestPermission(),
  },
}));

function selectImage(bytes: Uint8Array): void {
  files.set('/tmp/image', Buffer.from(bytes));
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///tmp/image' }] });
}

beforeEach(() => {
  resetFiles();
  jest.resetAllMocks();
  mockResizeImage.mockResolvedValue({
    toEncodedImageDataAsync: () => Promise.resolve({ buffer: CONVERTED_JPEG.buffer }),
  });
});

test('returns a resized JPEG unchanged', async () => {
  selectImage(PICKER_JPEG);

  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'picked', bytes: PICKER_JPEG });
});

test('converts a PNG to JPEG', async () => {
  selectImage(Uint8Array.of(0x89, 0x50, 0x4e, 0x47));

  const result = await photoPicker.pickPhoto('library');

  expect(result).toEqual({ status: 'picked', bytes: CONVERTED_JPEG });
});

test('resizes a JPEG that the picker left at full size, keeping its proportions', async () => {
  selectImage(Buffer.concat([PICKER_JPEG, Buffer.alloc(300_000)]));

  await photoPicker.pickPhoto('library');

  expect(mockResizeImage).toHaveBeenCalledWith(560, 420);
});

test("removes the picker's temporary file", async () => {
  selectImage(PICKER_JPEG);

  await photoPicker.pickPhoto('library');

  expect(files.size).toBe(0);
});

test('does not open the camera without permission', async () => {
  mockRequestPermission.mockResolvedValue(false);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'canceled'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
] as const)('maps the response %j to the status %s', async (response, status) => {
  mockRequestPermission.mockResolvedValue(true);
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

test('rejects when the picker fails', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(photoPicker.pickPhoto('library')).rejects.toThrow('Unsupported file type');
});
