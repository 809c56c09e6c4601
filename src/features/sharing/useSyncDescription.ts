import { useIsOnline, useLibraryState } from '@/state/hooks';
import { countPendingChanges } from '@/sync/selectors';

import { describeSyncState, type SyncDescription } from './describeSyncState';
import { useSyncStatus } from './syncHooks';

export function useSyncDescription(): SyncDescription {
  const rejectedCount = useSyncStatus((status) => status.rejections.length);
  return describeSyncState({
    phase: useSyncStatus((status) => status.phase),
    isOnline: useIsOnline(),
    pendingCount: Math.max(0, useLibraryState(countPendingChanges) - rejectedCount),
    rejectedCount,
    hasSynced: useSyncStatus((status) => status.lastSyncedAt !== null),
  });
}
