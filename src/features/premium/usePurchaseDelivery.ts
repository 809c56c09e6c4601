import { type QueryKey, useQuery } from '@tanstack/react-query';

import { useAccount, useSync } from '@/features/sharing/syncHooks';
import { useApp } from '@/state/AppContext';
import { useIsOnline } from '@/state/hooks';

import { deliverPurchase, type DeliveryStatus } from './deliverPurchase';

export const DELIVERY_QUERY_KEY: QueryKey = ['purchaseDelivery'];

const RETRY_INTERVAL_MS = 60_000;
const AWAITED_PURCHASE_INTERVAL_MS = 10_000;

type StatusesByToken = Map<string, DeliveryStatus>;

type DeliveryProblem = 'deliveryDelayed' | 'heldByOtherAccount';

/**
 * Sends the store account's purchases to the server at launch, on foreground and on reconnect.
 * The store keeps every purchase, so one that was interrupted needs no queue on the phone.
 * Returns what keeps a purchase from this account, if anything does.
 */
export function usePurchaseDelivery(isAwaitingPurchase = false): DeliveryProblem | null {
  const { services, httpClient, store } = useApp();
  const sync = useSync();
  const userId = useAccount()?.userId;
  const isOnline = useIsOnline();

  const { data: statuses, isError } = useQuery({
    queryKey: [...DELIVERY_QUERY_KEY, userId],
    queryFn: async ({ client: queryClient, queryKey }): Promise<StatusesByToken> => {
      const previous = queryClient.getQueryData<StatusesByToken>(queryKey);
      // A phone without a store, such as one without Google Play, has nothing to deliver.
      const proofs = await services.billing.getCurrentPurchases().catch(() => []);
      const next: StatusesByToken = new Map();
      for (const proof of proofs) {
        if (previous?.get(proof.token) === 'active') {
          next.set(proof.token, 'active');
          continue;
        }
        // A delivery starts reports, so it follows the upload. It is sent even if the upload fails.
        await sync.syncNow();
        const status = await deliverPurchase({ httpClient, store, queryClient }, proof, false);
        next.set(proof.token, status);
      }
      return next;
    },
    enabled: userId !== undefined && isOnline,
    refetchInterval: (query) => {
      if (isAwaitingPurchase) return AWAITED_PURCHASE_INTERVAL_MS;
      return query.state.status === 'error' && RETRY_INTERVAL_MS;
    },
  });

  if (isError) return 'deliveryDelayed';
  return [...(statuses?.values() ?? [])].includes('heldByOtherAccount')
    ? 'heldByOtherAccount'
    : null;
}
