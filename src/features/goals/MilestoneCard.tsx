import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { formatCount } from '@/domain/formatCount';
import type { Milestone } from '@/domain/goals/milestones';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { durations, radius, spacing } from '@/theme/tokens';

export function MilestoneCard({ milestone }: { milestone: Milestone }): ReactElement {
  const styles = useStyles();
  const { kind, child, readingCount } = milestone;
  const readings = formatCount(readingCount, 'reading');
  const title = kind === 'goal' ? 'Goal reached!' : `${readings}!`;
  const message =
    kind === 'goal'
      ? `${readings} with ${child.name}.`
      : `So many stories shared with ${child.name}.`;
  useAnnouncement(`${title} ${message}`);

  return (
    <Animated.View entering={FadeInUp.duration(durations.slow)} style={styles.card}>
      <Icon icon={PartyPopper} size={32} tone="onAccent" />
      <View accessible role="alert" style={styles.text}>
        <Text variant="heading" tone="onAccent">
          {title}
        </Text>
        <Text tone="onAccent">{message}</Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, gap: 2 },
}));
