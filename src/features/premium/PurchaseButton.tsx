import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/sharing/syncHooks';
import type { TierOffer } from '@/services/Billing';

import { formatPrice, TIER_NAMES } from './tiers';
import type { PurchaseAction } from './usePurchase';

interface PurchaseButtonProps {
  offer: TierOffer;
  hasPass: boolean;
  runningAction: PurchaseAction | null;
  onStart: (action: PurchaseAction) => void;
}

export function PurchaseButton({
  offer,
  hasPass,
  runningAction,
  onStart,
}: PurchaseButtonProps): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const name = TIER_NAMES[offer.tier];
  return (
    <>
      {account ? (
        <Button
          label={`${hasPass ? 'Switch to' : 'Get'} ${name} for ${formatPrice(offer)}`}
          isLoading={runningAction?.type === 'buy'}
          isDisabled={runningAction !== null}
          onPress={() => onStart({ type: 'buy', tier: offer.tier, userId: account.userId })}
        />
      ) : (
        <Button
          label={`Continue with ${name}`}
          onPress={() => navigation.navigate('TurnOnSharing')}
        />
      )}
      <Text variant="secondary" align="center" maxFontSizeMultiplier={1.3}>
        {account
          ? `Renews every ${offer.billingPeriod} until you cancel.`
          : 'You’ll turn on sharing first, then confirm the price.'}
      </Text>
    </>
  );
}
