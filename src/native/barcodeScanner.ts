import type { BarcodeScanner } from '@/services/BarcodeScanner';

import { getCameraPermission, requestCameraPermission } from './cameraPermission';
import { ScannerView } from './ScannerView';

export const barcodeScanner: BarcodeScanner = {
  getPermission: getCameraPermission,
  requestPermission: requestCameraPermission,
  ScannerView,
};
