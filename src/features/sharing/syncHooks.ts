import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { useDocument } from '@/state/hooks';
import { type Account, accountDocument } from '@/state/sharingDocuments';
import type { SyncService } from '@/sync/syncService';
import type { SyncStatus } from '@/sync/syncStatus';

export const SyncContext = createContext<SyncService | null>(null);

export function useSync(): SyncService {
  const sync = useContext(SyncContext);
  if (!sync) throw new Error('useSync was called outside of SyncProvider.');
  return sync;
}

/** `select` must return a primitive or a stable reference. */
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useSync().status, select);
}

/** Null when signed out. */
export function useAccount(): Account | null {
  return useDocument(accountDocument);
}
