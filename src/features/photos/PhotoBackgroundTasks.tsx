import { useEffect, useState } from 'react';

import { entitlementDocument } from '@/features/premium/useEntitlement';
import { useSync } from '@/features/sharing/syncHooks';
import { useIsForeground } from '@/features/shell/useIsForeground';
import { useApp } from '@/state/AppContext';
import { useDocument } from '@/state/hooks';
import { startPhotoCleanup } from '@/state/photoCleanup';
import { createPhotoSync } from '@/sync/photos/photoSync';

/** Erases unused photos, and transfers photos after each successful record sync. */
export function PhotoBackgroundTasks(): null {
  const app = useApp();
  const { status } = useSync();
  const [photoSync] = useState(() => createPhotoSync(app));
  const isForeground = useIsForeground();
  const tier = useDocument(entitlementDocument)?.tier;

  useEffect(() => startPhotoCleanup(app), [app]);

  useEffect(
    () =>
      status.subscribe(({ lastSyncedAt }, previous) => {
        if (lastSyncedAt !== previous.lastSyncedAt) void photoSync.syncPhotos();
      }),
    [status, photoSync],
  );

  // A new tier can raise the account's limit.
  useEffect(() => {
    if (isForeground) photoSync.resetRetryDelays();
  }, [isForeground, tier, photoSync]);

  return null;
}
