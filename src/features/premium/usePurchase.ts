import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAccount, useSync } from '@/features/sharing/syncHooks';
import type { PaidTier } from '@/services/Billing';
import { useApp } from '@/state/AppContext';
import { useDocument } from '@/state/hooks';
import { readDocument } from '@/storage/snapshot';
import { requireSync } from '@/sync/shelfController';

import { deliverPurchase, type DeliveryStatus } from './deliverPurchase';
import { entitlementDocument } from './useEntitlement';
import { DELIVERY_QUERY_KEY } from './usePurchaseDelivery';

export type PurchaseAction = { type: 'buy'; tier: PaidTier; userId: string } | { type: 'restore' };

export type PurchaseOutcome =
  | 'granted'
  | 'restored'
  | 'changeScheduled'
  | 'pending'
  | 'deliveryDelayed'
  | 'canceled'
  | 'syncFailed'
  | 'failed'
  | 'unverified'
  | 'heldByOtherAccount'
  | 'nothingToRestore'
  | 'restoreNeedsAccount'
  | 'restoreFailed';

interface PurchaseState {
  start: (action: PurchaseAction) => void;
  runningAction: PurchaseAction | null;
  outcome: PurchaseOutcome | null;
  dismissOutcome: () => void;
}

const DELIVERY_OUTCOMES: Record<DeliveryStatus, PurchaseOutcome> = {
  active: 'granted',
  pending: 'pending',
  ended: 'unverified',
  invalid: 'unverified',
  heldByOtherAccount: 'heldByOtherAccount',
};

/** True while the store or the server has yet to complete a purchase. */
export function isAwaitingPurchase(outcome: PurchaseOutcome | null): boolean {
  return outcome === 'pending' || outcome === 'deliveryDelayed';
}

/** True if the customer has paid for a pass that this account does not have yet. */
export function isAlreadyPaid(outcome: PurchaseOutcome | null): boolean {
  return (
    outcome === 'deliveryDelayed' ||
    outcome === 'heldByOtherAccount' ||
    outcome === 'restoreNeedsAccount'
  );
}

/** Buys or restores a pass. Every failure becomes an outcome that the screen can explain. */
export function usePurchase(): PurchaseState {
  const { services, httpClient, store } = useApp();
  const { billing } = services;
  const navigation = useNavigation();
  const sync = useSync();
  const queryClient = useQueryClient();
  const isSignedIn = useAccount() !== null;
  const currentTier = useDocument(entitlementDocument)?.tier;
  const deliveryDependencies = { httpClient, store, queryClient };

  async function buyPass(tier: PaidTier, userId: string): Promise<PurchaseOutcome> {
    // The server writes the first report as soon as it learns of the purchase.
    try {
      await requireSync(sync);
    } catch {
      return 'syncFailed';
    }
    // A long first upload must not open the store's sheet over another screen.
    if (!navigation.isFocused()) return 'canceled';
    const result = await billing.purchase(tier, userId).catch(() => null);
    if (!result) return 'failed';
    if (result.status !== 'purchased') return result.status;

    const status = await deliverPurchase(deliveryDependencies, result.proof, false).catch(
      () => null,
    );
    if (!status) return 'deliveryDelayed';
    // A store applies a downgrade at the next renewal.
    const grantedTier = readDocument(store.getState(), entitlementDocument)?.tier;
    return status === 'active' && grantedTier !== tier
      ? 'changeScheduled'
      : DELIVERY_OUTCOMES[status];
  }

  async function restorePass(): Promise<PurchaseOutcome> {
    const proofs = await billing.restore();
    if (proofs.length === 0) return 'nothingToRestore';
    if (!isSignedIn) return 'restoreNeedsAccount';

    await requireSync(sync);
    const statuses = await Promise.all(
      proofs.map((proof) => deliverPurchase(deliveryDependencies, proof, true)),
    );
    if (statuses.includes('active')) return 'restored';
    if (statuses.includes('pending')) return 'pending';
    return statuses.includes('invalid') ? 'unverified' : 'nothingToRestore';
  }

  const mutation = useMutation({
    mutationFn: (action: PurchaseAction) =>
      action.type === 'buy'
        ? buyPass(action.tier, action.userId)
        : restorePass().catch(() => 'restoreFailed' as const),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: DELIVERY_QUERY_KEY }),
  });

  function getOutcome(): PurchaseOutcome | null {
    const { data: outcome = null, variables: action } = mutation;
    if (outcome === 'restoreNeedsAccount' && isSignedIn) return null;
    const isDelivered = action?.type === 'buy' && action.tier === currentTier;
    return isAwaitingPurchase(outcome) && isDelivered ? 'granted' : outcome;
  }

  return {
    start: mutation.mutate,
    runningAction: mutation.isPending ? mutation.variables : null,
    outcome: getOutcome(),
    dismissOutcome: mutation.reset,
  };
}
