import { useEffect } from 'react';

import type { BarcodeScanner, CameraPermission, ScannerViewProps } from '@/services/BarcodeScanner';

import { runInAct } from './runInAct';

export interface FakeScanner extends BarcodeScanner {
  permission: CameraPermission;
  /** The user's answer to the system prompt. */
  promptResult: CameraPermission;
  /** The props of the mounted `ScannerView`, or null. */
  viewProps: ScannerViewProps | null;
  /** Throws unless the camera is active. */
  scanCode(code: string): Promise<void>;
  failCamera(): Promise<void>;
}

export function createFakeScanner(): FakeScanner {
  function ScannerView(props: ScannerViewProps): null {
    useEffect(() => {
      scanner.viewProps = props;
      return () => {
        scanner.viewProps = null;
      };
    }, [props]);
    return null;
  }

  function getActiveView(): ScannerViewProps {
    if (!scanner.viewProps?.isActive) throw new Error('No active ScannerView is mounted.');
    return scanner.viewProps;
  }

  const scanner: FakeScanner = {
    permission: 'granted',
    promptResult: 'granted',
    viewProps: null,
    ScannerView,
    getPermission: () => scanner.permission,
    async requestPermission() {
      if (scanner.permission === 'undetermined') scanner.permission = scanner.promptResult;
      return scanner.permission;
    },
    async scanCode(code) {
      await runInAct(() => getActiveView().onScan(code));
    },
    async failCamera() {
      await runInAct(() => getActiveView().onError(new Error('Simulated camera failure.')));
    },
  };
  return scanner;
}
