import { useIsOnline, useLibraryState } from '@/state/hooks';
import { countWaitingChanges } from '@/sync/selectors';

import { describeSyncState, type SyncDescription } from './describeSyncState';
import { useSyncStatus } from './syncHooks';

export function useSyncDescription(): SyncDescription {
  const rejectedCount = useSyncStatus((status) => status.rejections.length);
  return describeSyncState({
    phase: useSyncStatus((status) => status.phase),
    isOnline: useIsOnline(),
    waitingCount: Math.max(0, useLibraryState(countWaitingChanges) - rejectedCount),
    rejectedCount,
    hasSynced: useSyncStatus((status) => status.lastSyncedAt !== null),
  });
}
