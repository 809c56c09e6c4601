import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { type PurchaseResponse, submitPurchase } from '@/api/passes';
import { REPORTS_QUERY_KEY } from '@/features/reports/useReports';
import type { PurchaseProof } from '@/services/Billing';
import type { AppDependencies } from '@/state/AppContext';

import { ENTITLEMENT_QUERY_KEY, entitlementDocument } from './useEntitlement';

export interface DeliveryDependencies extends Pick<AppDependencies, 'httpClient' | 'store'> {
  queryClient: QueryClient;
}

export type DeliveryStatus = PurchaseResponse['status'] | 'invalid' | 'heldByOtherAccount';

/** Sends a purchase to the server. It rejects only if sending the purchase again can succeed. */
export async function deliverPurchase(
  { httpClient, store, queryClient }: DeliveryDependencies,
  proof: PurchaseProof,
  isRestore: boolean,
): Promise<DeliveryStatus> {
  try {
    const { status, entitlement } = await submitPurchase(httpClient, { ...proof, isRestore });
    // A request that started before the purchase would overwrite the new pass.
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    await store.writeDocument(entitlementDocument, () => entitlement);
    void queryClient.invalidateQueries({ queryKey: REPORTS_QUERY_KEY });
    return status;
  } catch (error) {
    if (hasErrorCode(error, 'invalid_purchase')) return 'invalid';
    if (hasErrorCode(error, 'purchase_held_by_other_account')) return 'heldByOtherAccount';
    throw error;
  }
}
