import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// AVFoundation reports UPC-A as EAN-13 with a leading zero. A new array would recreate the output.
const OBJECT_TYPES: ScannedObjectType[] = ['ean-13'];

export function useBarcodeOutput(onScan: (code: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const object of objects) {
        if (isScannedCode(object) && object.value !== undefined) onScan(object.value);
      }
    },
  });
}
