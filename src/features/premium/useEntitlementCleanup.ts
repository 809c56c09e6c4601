import { useEffect } from 'react';

import { useAccount } from '@/features/sharing/syncHooks';
import { useApp } from '@/state/AppContext';
import { useDocument } from '@/state/hooks';

import { entitlementDocument } from './useEntitlement';

/** Erases the stored pass, which names other members, once its account is signed out. */
export function useEntitlementCleanup(): void {
  const { store } = useApp();
  const userId = useAccount()?.userId;
  const stored = useDocument(entitlementDocument);

  useEffect(() => {
    if (stored === null || stored.userId === userId) return;
    void store.writeDocument(entitlementDocument, () => null);
  }, [store, stored, userId]);
}
