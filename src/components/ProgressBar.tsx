import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  label: string;
  size?: 'regular' | 'thin';
}

const HEIGHTS = { regular: 10, thin: 6 };
const ANIMATION_CONFIG = { duration: durations.slow };

export function ProgressBar({ progress, label, size = 'regular' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const fraction = Number.isNaN(progress) ? 0 : Math.min(Math.max(progress, 0), 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        width={null}
        height={HEIGHTS[size]}
        borderWidth={0}
        borderRadius={HEIGHTS[size] / 2}
        color={colors.accent}
        unfilledColor={colors.field}
        animated={!isMotionReduced}
        animationType="timing"
        animationConfig={ANIMATION_CONFIG}
      />
    </View>
  );
}
