import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

const EAN_13_LENGTH = 13;

// ML Kit reports a price barcode as 12-digit UPC-A. A new array would recreate the output.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'upc-a'];

export function useBarcodeOutput(
  onScan: (code: string) => void,
  onError: (error: Error) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue !== undefined) onScan(rawValue.padStart(EAN_13_LENGTH, '0'));
      }
    },
    onError,
  });
}
