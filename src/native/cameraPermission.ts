import { VisionCamera } from 'react-native-vision-camera';

import type { CameraPermission } from '@/services/BarcodeScanner';

export function getCameraPermission(): CameraPermission {
  switch (VisionCamera.cameraPermissionStatus) {
    case 'authorized':
      return 'granted';
    case 'not-determined':
      return 'undetermined';
    case 'denied':
    case 'restricted':
      return 'denied';
  }
}

/** A refusal resolves to `denied`, although Android still allows a second prompt. */
export async function requestCameraPermission(): Promise<CameraPermission> {
  const permission = getCameraPermission();
  if (permission === 'granted') return permission;
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}
