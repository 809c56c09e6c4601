import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/services/NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  // An unknown state counts as online, so that it never blocks a request.
  let isOnline = true;

  // By default NetInfo polls a Google URL. Only `isConnected` is used, which needs no request.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected ?? true;
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    for (const listener of listeners) listener(isConnected);
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
