import type { NetworkMonitor } from '@/services/NetworkMonitor';

import { createEmitter } from './createEmitter';

export interface FakeNetwork extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    isOnline: () => isCurrentlyOnline,
    subscribe: changes.subscribe,
    setOnline(isOnline) {
      if (isOnline === isCurrentlyOnline) return;
      isCurrentlyOnline = isOnline;
      changes.emit(isOnline);
    },
  };
}
