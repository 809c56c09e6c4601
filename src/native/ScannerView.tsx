import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';

import type { ScannerViewProps } from '@/services/BarcodeScanner';

import { useBarcodeOutput } from './useBarcodeOutput';

/** The library's `useCameraDevice` does not distinguish a missing camera from one that is loading. */
function useBackCamera(onError: (error: Error) => void): CameraDevice | undefined {
  const [camera, setCamera] = useState<CameraDevice>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backCamera) => {
        if (backCamera === undefined) reportError(new Error('The phone has no back camera.'));
        setCamera(backCamera);
      },
      (cause: unknown) => {
        reportError(new Error('Listing the cameras failed.', { cause }));
      },
    );
  }, []);

  return camera;
}

export function ScannerView({
  isActive,
  isTorchOn,
  onScan,
  onError,
}: ScannerViewProps): ReactElement | null {
  const camera = useBackCamera(onError);
  const barcodeOutput = useBarcodeOutput(onScan, onError);
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const canSetTorch = isRunning && camera?.hasTorch === true;

  // The `torchMode` prop would pass a rejected torch request to `onError` and end the scan. Android
  // rejects one that is superseded, and iOS one that is made while the phone is too hot.
  useEffect(() => {
    if (!canSetTorch) return;
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
  }, [canSetTorch, isTorchOn]);

  if (camera === undefined) return null;
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={camera}
      outputs={[barcodeOutput]}
      isActive={isActive}
      // Android's default SurfaceView is not clipped by the parent's rounded corners.
      implementationMode="compatible"
      onStarted={() => {
        setIsRunning(true);
      }}
      onStopped={() => {
        setIsRunning(false);
      }}
      onError={onError}
    />
  );
}
