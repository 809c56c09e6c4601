import { useEffect, useRef, useState } from 'react';

import { normalizeIsbn } from '@/domain/isbn';
import { useApp } from '@/state/AppContext';

/** A code that was out of the camera's view for this long counts as a new scan. */
const RESCAN_DELAY_MS = 3000;
const HINT_TIMEOUT_MS = 5000;

export interface ScanHandler {
  handleScan: (code: string) => void;
  /** True for a few seconds after the camera saw a barcode that is not an ISBN. */
  hasSeenOtherBarcode: boolean;
}

/** Turns the camera's repeated reports into one `onIsbn` call per book. */
export function useScanHandler(isActive: boolean, onIsbn: (isbn: string) => void): ScanHandler {
  const { getNow } = useApp().services;
  const lastScanRef = useRef({ isbn: '', time: -Infinity });
  const [hasSeenOtherBarcode, setHasSeenOtherBarcode] = useState(false);

  // The last book is probably still in view when the user returns from another screen.
  useEffect(() => {
    if (isActive && lastScanRef.current.isbn !== '') lastScanRef.current.time = getNow().getTime();
  }, [isActive, getNow]);

  useEffect(() => {
    if (!hasSeenOtherBarcode) return undefined;
    const timer = setTimeout(() => setHasSeenOtherBarcode(false), HINT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasSeenOtherBarcode]);

  function handleScan(code: string): void {
    const isbn = normalizeIsbn(code);
    const time = getNow().getTime();
    const lastScan = lastScanRef.current;
    const isLastBookInView = time - lastScan.time < RESCAN_DELAY_MS;
    if (isbn === null) {
      // Japanese books print the price barcode directly below the ISBN.
      if (!isLastBookInView) setHasSeenOtherBarcode(true);
      return;
    }
    lastScanRef.current = { isbn, time };
    if (isbn === lastScan.isbn && isLastBookInView) return;
    setHasSeenOtherBarcode(false);
    onIsbn(isbn);
  }

  return { handleScan, hasSeenOtherBarcode };
}
