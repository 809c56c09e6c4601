import type { CameraOutput } from 'react-native-vision-camera';

/** Returns a camera output that passes the 13 digits of each EAN-13 or UPC-A code to `onScan`. */
export function useBarcodeOutput(
  onScan: (code: string) => void,
  onError: (error: Error) => void,
): CameraOutput;
