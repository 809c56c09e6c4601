import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useToast } from '@/components/toast/useToast';

import { describeRequestError } from './requestErrors';
import { useSync } from './syncHooks';
import { useRefreshControl } from './useRefreshControl';

/** Pull to refresh: syncs, then calls `onRefreshed`, also when signed out or after a failure. */
export function useSyncRefreshControl(onRefreshed: () => void): ReactElement<RefreshControlProps> {
  const sync = useSync();
  const { showToast } = useToast();
  return useRefreshControl(async () => {
    const result = await sync.syncNow();
    onRefreshed();
    if (result.outcome === 'failed') {
      showToast({ message: describeRequestError(result.error), tone: 'info' });
    }
  });
}
