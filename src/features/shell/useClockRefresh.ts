import { useEffect } from 'react';

import { useApp } from '@/state/AppContext';

import { useIsForeground } from './useIsForeground';

const MINUTE_MS = 60_000;

/** Refreshes the clock store on return to the foreground, and then at the start of each minute. */
export function useClockRefresh(): void {
  const { clock } = useApp();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    function refreshClock(): void {
      clock.refresh();
      timer = setTimeout(refreshClock, MINUTE_MS - (clock.getState().now.getTime() % MINUTE_MS));
    }
    refreshClock();
    return () => clearTimeout(timer);
  }, [clock, isForeground]);
}
