import type { ComponentType } from 'react';

/** `undetermined` means that a request can still show the system prompt. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface ScannerViewProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Receives the digits of each EAN-13 code in view, repeatedly while it stays in view. */
  onScan: (code: string) => void;
  /** Called when the phone has no usable camera or the camera fails. */
  onError: (error: Error) => void;
}

export interface BarcodeScanner {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  /** The camera preview. It fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}
