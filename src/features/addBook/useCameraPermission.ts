import { useEffect, useState } from 'react';

import { useIsForeground } from '@/features/shell/useIsForeground';
import type { CameraPermission } from '@/services/BarcodeScanner';
import { useApp } from '@/state/AppContext';

/** Asks once on mount. The answer is read again when the user returns from the phone's settings. */
export function useCameraPermission(): CameraPermission {
  const { barcodeScanner } = useApp().services;
  const [hasAsked, setHasAsked] = useState(false);
  // This subscription renders the caller again, which reads the permission again.
  useIsForeground();

  useEffect(() => {
    if (barcodeScanner.getPermission() !== 'undetermined') return;
    const finishAsking = (): void => setHasAsked(true);
    barcodeScanner.requestPermission().then(finishAsking, finishAsking);
  }, [barcodeScanner]);

  const permission = barcodeScanner.getPermission();
  // Android still reports `undetermined` after a first refusal.
  return permission === 'undetermined' && hasAsked ? 'denied' : permission;
}
