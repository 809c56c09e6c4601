import { type FormEvent, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import type { BarcodeScanner, CameraPermission, ScannerViewProps } from '@/services/BarcodeScanner';

import { usePreviewSettings } from '../previewSettings';

function getPermission(): CameraPermission {
  const { camera } = usePreviewSettings.getState();
  return camera === 'unavailable' ? 'granted' : camera;
}

async function requestPermission(): Promise<CameraPermission> {
  if (getPermission() === 'undetermined') usePreviewSettings.setState({ camera: 'granted' });
  return getPermission();
}

function ScannerView({ isActive, onScan, onError }: ScannerViewProps): ReactNode {
  const [code, setCode] = useState('');
  const isUnavailable = usePreviewSettings((settings) => settings.camera === 'unavailable');
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (isUnavailable) reportError(new Error('The phone has no camera.'));
  }, [isUnavailable]);

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    onScan(code);
    setCode('');
  }

  return (
    <div className="tool scanner">
      {isActive && (
        <form onSubmit={handleSubmit}>
          <input
            aria-label="Simulated barcode"
            placeholder="Type a barcode"
            inputMode="numeric"
            value={code}
            onChange={(event) => setCode(event.target.value)}
          />
        </form>
      )}
    </div>
  );
}

export const previewScanner: BarcodeScanner = { getPermission, requestPermission, ScannerView };
