import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';
import { fonts } from '@/theme/typography';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: 'accent' | 'neutral';
}

export function Badge({ label, icon, tone = 'accent' }: BadgeProps): ReactElement {
  const styles = useStyles();
  const foregroundTone = tone === 'neutral' ? 'secondary' : tone;
  return (
    <View style={styles.container}>
      <View style={[styles.badge, styles[tone]]}>
        {icon && <Icon icon={icon} size={14} tone={foregroundTone} />}
        <Text variant="chip" tone={foregroundTone} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Keeps the badge at its content size in both a row and a column.
  container: { flexDirection: 'row', alignItems: 'center' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  accent: { backgroundColor: colors.accentTint },
  neutral: { backgroundColor: colors.field },
  label: { flexShrink: 1, fontFamily: fonts.semibold },
}));
