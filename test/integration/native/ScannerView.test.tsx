import { act, render } from '@testing-library/react-native';
import { type Ref, useImperativeHandle as mockUseImperativeHandle } from 'react';
import { Platform } from 'react-native';

import { ScannerView } from '@/native/ScannerView';
import type { ScannerViewProps } from '@/services/BarcodeScanner';

interface CameraProps {
  ref: Ref<unknown>;
  outputs: { emitCode: (code: string) => void }[];
  onStarted: () => void;
}

const mockGetCamera = jest.fn();
const mockSetTorchMode = jest.fn();
const mockRenderCamera = jest.fn<undefined, [CameraProps]>();

jest.mock('react-native-vision-camera', () => ({
  Camera(props: CameraProps) {
    mockUseImperativeHandle(props.ref, () => ({ controller: { setTorchMode: mockSetTorchMode } }));
    mockRenderCamera(props);
    return null;
  },
  getDefaultCameraDevice: (): unknown => mockGetCamera(),
  isScannedCode: () => true,
  useObjectOutput: (options: { onObjectsScanned: (objects: unknown[]) => void }) => ({
    emitCode(value: string) {
      options.onObjectsScanned([{ value }]);
    },
  }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options: { onBarcodeScanned: (barcodes: unknown[]) => void }) => ({
    emitCode(rawValue: string) {
      options.onBarcodeScanned([{ rawValue }]);
    },
  }),
}));

async function renderScanner(): Promise<ScannerViewProps> {
  const props = { isActive: true, isTorchOn: true, onScan: jest.fn(), onError: jest.fn() };
  render(<ScannerView {...props} />);
  await act(() => Promise.resolve());
  return props;
}

async function startCamera(): Promise<void> {
  await act(() => Promise.resolve(mockRenderCamera.mock.lastCall?.[0].onStarted()));
}

beforeEach(() => {
  mockRenderCamera.mockClear();
  mockGetCamera.mockResolvedValue({ hasTorch: true });
  mockSetTorchMode.mockReset().mockResolvedValue(undefined);
});

test('reports a UPC-A price barcode as 13 digits', async () => {
  const { onScan } = await renderScanner();

  const reportedCode = Platform.OS === 'ios' ? '0078073003501' : '078073003501';
  mockRenderCamera.mock.lastCall?.[0].outputs[0]?.emitCode(reportedCode);

  expect(onScan).toHaveBeenCalledWith('0078073003501');
});

test('reports a phone without a back camera', async () => {
  mockGetCamera.mockResolvedValue(undefined);

  const { onError } = await renderScanner();

  expect(onError).toHaveBeenCalledWith(new Error('The phone has no back camera.'));
});

test('turns the torch on only after the camera has started', async () => {
  await renderScanner();
  expect(mockSetTorchMode).not.toHaveBeenCalled();

  await startCamera();

  expect(mockSetTorchMode).toHaveBeenCalledWith('on');
});

test('sends no torch request to a camera without a torch', async () => {
  mockGetCamera.mockResolvedValue({ hasTorch: false });
  await renderScanner();

  await startCamera();

  expect(mockSetTorchMode).not.toHaveBeenCalled();
});

test('keeps scanning when the torch fails', async () => {
  mockSetTorchMode.mockRejectedValue(new Error('The torch is unavailable.'));
  const { onError } = await renderScanner();

  await startCamera();

  expect(onError).not.toHaveBeenCalled();
});
