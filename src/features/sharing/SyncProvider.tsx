import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useIsForeground } from '@/features/shell/useIsForeground';
import { useApp } from '@/state/AppContext';
import { createSyncService } from '@/sync/syncService';

import { SyncContext } from './syncHooks';

/** Creates the app's sync service and runs its schedule while mounted. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const app = useApp();
  const [sync] = useState(() => createSyncService(app));
  const isForeground = useIsForeground();

  useEffect(() => sync.startScheduler(), [sync]);
  useEffect(() => sync.setForeground(isForeground), [sync, isForeground]);

  return <SyncContext value={sync}>{children}</SyncContext>;
}
