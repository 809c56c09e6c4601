import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { CoveredChildrenBanner } from '@/features/premium/CoveredChildrenBanner';
import { OffersProblemBanner } from '@/features/premium/OffersProblemBanner';
import { PassCard } from '@/features/premium/PassCard';
import { PurchaseNotice } from '@/features/premium/PurchaseNotice';
import { RenewalTerms } from '@/features/premium/RenewalTerms';
import { TierCard } from '@/features/premium/TierCard';
import { formatPrice, TIER_NAMES } from '@/features/premium/tiers';
import { useEntitlement } from '@/features/premium/useEntitlement';
import { useOffers } from '@/features/premium/useOffers';
import { isAwaitingPurchase, usePurchase } from '@/features/premium/usePurchase';
import { usePurchaseDelivery } from '@/features/premium/usePurchaseDelivery';
import { useAccount } from '@/features/sharing/syncHooks';
import type { PaidTier, TierOffer } from '@/services/Billing';
import { useApp } from '@/state/AppContext';
import { radius, spacing } from '@/theme/tokens';

export function PremiumScreen(): ReactElement {
  const navigation = useNavigation();
  const { billing } = useApp().services;
  const account = useAccount();
  const { entitlement, query: entitlementQuery } = useEntitlement();
  const offersState = useOffers(entitlementQuery);
  const { start, runningAction, outcome, dismissOutcome } = usePurchase();
  const { isHeldByOtherAccount } = usePurchaseDelivery(isAwaitingPurchase(outcome));
  const [chosenTier, setChosenTier] = useState<PaidTier | null>(null);

  const currentTier = entitlement?.tier ?? 'none';
  const hasPass = currentTier !== 'none';
  // One store cannot replace the other's subscription, so a purchase here would be billed twice.
  const canBuy = !hasPass || entitlement?.source === billing.store;
  const offers = canBuy && offersState.status === 'ready' ? offersState.offers : [];
  const preferredTier = chosenTier ?? (hasPass ? currentTier : 'gold');
  const selectedOffer = offers.find(({ tier }) => tier === preferredTier) ?? offers[0];
  const isPurchaseBlocked = outcome === 'deliveryDelayed' || runningAction !== null;
  const notice = outcome ?? (isHeldByOtherAccount && !hasPass ? 'heldByOtherAccount' : null);

  function renderPurchaseButton(offer: TierOffer): ReactElement {
    const name = TIER_NAMES[offer.tier];
    if (!account) {
      return (
        <>
          <Button
            label={`Continue with ${name}`}
            onPress={() => navigation.navigate('TurnOnSharing')}
          />
          <Text variant="secondary" align="center" maxFontSizeMultiplier={1.4}>
            You’ll turn on sharing first, then confirm the price.
          </Text>
        </>
      );
    }
    return (
      <Button
        label={`${hasPass ? 'Switch to' : 'Get'} ${name} for ${formatPrice(offer)}`}
        isLoading={runningAction?.type === 'buy'}
        isDisabled={isPurchaseBlocked}
        onPress={() => start({ type: 'buy', tier: offer.tier, userId: account.userId })}
      />
    );
  }

  const offerToBuy = selectedOffer?.tier === currentTier ? undefined : selectedOffer;
  const footer = (notice ?? offerToBuy) && (
    <>
      {notice && (
        <PurchaseNotice outcome={notice} onDismiss={outcome ? dismissOutcome : undefined} />
      )}
      {offerToBuy && renderPurchaseButton(offerToBuy)}
    </>
  );

  return (
    <StackScreen title="Premium" onBack={navigation.goBack} footer={footer}>
      {entitlement && <CoveredChildrenBanner coveredShelves={entitlement.coveredShelves} />}
      <PassCard entitlement={entitlement} />
      {canBuy && offersState.status === 'loading' && (
        <View accessible role="progressbar" aria-label="Loading passes" style={styles.tiers}>
          {Object.keys(TIER_NAMES).map((tier) => (
            <Skeleton key={tier} height={96} borderRadius={radius.card} />
          ))}
        </View>
      )}
      {canBuy && 'retry' in offersState && (
        <OffersProblemBanner problem={offersState.status} onRetry={offersState.retry} />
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
        onPress={() => start({ type: 'restore' })}
      />
      {canBuy && offersState.status === 'ready' && <RenewalTerms tierList={offersState.tierList} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ tiers: { gap: spacing.sm } });
