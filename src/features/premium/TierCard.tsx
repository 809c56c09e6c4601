import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { LineMarker } from '@/components/LineMarker';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TierOffer } from '@/services/Billing';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { formatPrice, TIER_BENEFITS, TIER_NAMES } from './tiers';

interface TierCardProps {
  offer: TierOffer;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function TierCard({ offer, isCurrent, isSelected, onSelect }: TierCardProps): ReactElement {
  const styles = useStyles();
  const name = TIER_NAMES[offer.tier];
  const benefits = TIER_BENEFITS[offer.tier];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${formatPrice(offer)}${isCurrent ? ', your pass' : ''}`}
      accessibilityHint={benefits.join('. ')}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.header}>
        <View style={styles.name}>
          <View style={[styles.ring, isSelected && styles.selectedRing]} />
          <Text variant="subheading">{name}</Text>
          {isCurrent && <Badge label="Yours" />}
        </View>
        <Text variant="rowTitle">
          {offer.displayPrice}
          <Text variant="secondary"> a {offer.billingPeriod}</Text>
        </Text>
      </View>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <LineMarker textVariant="secondary">
            <Icon icon={Check} size={16} tone={isSelected ? 'accent' : 'secondary'} />
          </LineMarker>
          <Text variant="secondary" tone="primary" style={styles.benefitText}>
            {benefit}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}

const RING_SIZE = 20;

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 6,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.accent },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: 2,
  },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedRing: { borderWidth: 6, borderColor: colors.accent },
  benefit: { flexDirection: 'row', gap: spacing.md, paddingLeft: 2 },
  benefitText: { flex: 1 },
}));
