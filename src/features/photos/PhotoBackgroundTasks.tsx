import { useEffect, useState } from 'react';

import { useSync } from '@/features/sharing/syncHooks';
import { useIsForeground } from '@/features/shell/useIsForeground';
import { useApp } from '@/state/AppContext';
import { startPhotoCleanup } from '@/state/photoCleanup';
import { createPhotoSync } from '@/sync/photos/photoSync';

/** Erases unused photos, and transfers photos after each successful record sync. */
export function PhotoBackgroundTasks(): null {
  const app = useApp();
  const { status } = useSync();
  const [photoSync] = useState(() => createPhotoSync(app));
  const isForeground = useIsForeground();

  useEffect(() => startPhotoCleanup(app), [app]);

  useEffect(
    () =>
      status.subscribe(({ lastSyncedAt }, previous) => {
        if (lastSyncedAt !== previous.lastSyncedAt) void photoSync.syncPhotos();
      }),
    [status, photoSync],
  );

  useEffect(() => {
    if (isForeground) photoSync.resetRetryDelays();
  }, [isForeground, photoSync]);

  return null;
}
