import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { CoveredChildrenBanner } from '@/features/premium/CoveredChildrenBanner';
import { OffersProblemBanner } from '@/features/premium/OffersProblemBanner';
import { PassCard } from '@/features/premium/PassCard';
import { PurchaseButton } from '@/features/premium/PurchaseButton';
import { PurchaseNotice } from '@/features/premium/PurchaseNotice';
import { RenewalTerms } from '@/features/premium/RenewalTerms';
import { TierCard } from '@/features/premium/TierCard';
import { includesReports, TIER_NAMES } from '@/features/premium/tiers';
import { UnsyncedChildrenBanner } from '@/features/premium/UnsyncedChildrenBanner';
import { useEntitlement } from '@/features/premium/useEntitlement';
import { useOffers } from '@/features/premium/useOffers';
import { isAlreadyPaid, isAwaitingPurchase, usePurchase } from '@/features/premium/usePurchase';
import { usePurchaseDelivery } from '@/features/premium/usePurchaseDelivery';
import type { PaidTier } from '@/services/Billing';
import { useApp } from '@/state/AppContext';
import { radius, spacing } from '@/theme/tokens';

export function PremiumScreen(): ReactElement {
  const navigation = useNavigation();
  const { billing } = useApp().services;
  const { entitlement, query: entitlementQuery } = useEntitlement();
  const offersState = useOffers(entitlementQuery);
  const { start, runningAction, outcome, dismissOutcome } = usePurchase();
  const deliveryProblem = usePurchaseDelivery(isAwaitingPurchase(outcome));
  const [chosenTier, setChosenTier] = useState<PaidTier | null>(null);

  const currentTier = entitlement?.tier ?? 'none';
  const hasPass = currentTier !== 'none';
  // One store cannot replace the other's subscription, so a purchase here would be billed twice.
  const canBuy = !hasPass || entitlement?.source === billing.store;
  const offers = canBuy && offersState.status === 'ready' ? offersState.offers : [];
  const preferredTier = chosenTier ?? (hasPass ? currentTier : 'gold');
  const selectedOffer = offers.find(({ tier }) => tier === preferredTier) ?? offers[0];
  const deliveryNotice = hasPass ? null : deliveryProblem;
  const notice = outcome ?? deliveryNotice;
  const isPaid = isAlreadyPaid(outcome) || isAlreadyPaid(deliveryNotice);
  const offerToBuy = isPaid || selectedOffer?.tier === currentTier ? undefined : selectedOffer;

  function restorePass(): void {
    if (runningAction === null) start({ type: 'restore' });
  }

  const footer = (notice ?? offerToBuy) && (
    <>
      {notice && (
        <PurchaseNotice
          outcome={notice}
          onRestore={restorePass}
          onDismiss={outcome ? dismissOutcome : undefined}
        />
      )}
      {offerToBuy && (
        <PurchaseButton
          offer={offerToBuy}
          hasPass={hasPass}
          runningAction={runningAction}
          onStart={start}
        />
      )}
    </>
  );

  return (
    <StackScreen title="Premium" onBack={navigation.goBack} footer={footer}>
      {entitlement && <CoveredChildrenBanner coveredShelves={entitlement.coveredShelves} />}
      {entitlement && offers.some(({ tier }) => includesReports(tier)) && (
        <UnsyncedChildrenBanner />
      )}
      <PassCard entitlement={entitlement} />
      {canBuy && offersState.status === 'loading' && (
        <View accessible role="progressbar" aria-label="Loading passes" style={styles.tiers}>
          {Object.keys(TIER_NAMES).map((tier) => (
            <Skeleton key={tier} height={96} borderRadius={radius.card} />
          ))}
        </View>
      )}
      {canBuy && 'retryLoading' in offersState && (
        <OffersProblemBanner problem={offersState.status} onRetry={offersState.retryLoading} />
      )}
      {offers.length > 0 && (
        <View role="radiogroup" aria-label="Passes" style={styles.tiers}>
          {offers.map((offer) => (
            <TierCard
              key={offer.tier}
              offer={offer}
              isCurrent={offer.tier === currentTier}
              isSelected={offer === selectedOffer}
              onSelect={() => setChosenTier(offer.tier)}
            />
          ))}
        </View>
      )}
      <Button
        label="Restore purchase"
        variant="tinted"
        size="small"
        isLoading={runningAction?.type === 'restore'}
        isDisabled={runningAction !== null}
        onPress={restorePass}
      />
      {canBuy && offersState.status === 'ready' && <RenewalTerms tierList={offersState.tierList} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ tiers: { gap: spacing.sm } });
