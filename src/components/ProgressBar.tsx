import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';

import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  label: string;
  size?: 'regular' | 'thin';
}

const HEIGHTS = { regular: 10, thin: 6 };

export function ProgressBar({ progress, label, size = 'regular' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const fraction = Number.isNaN(progress) ? 0 : Math.min(Math.max(progress, 0), 1);
  const height = HEIGHTS[size];
  // Bar's fill has a square end. The cap rounds it and keeps a tiny fraction visible.
  const capStyle: ViewStyle = {
    left: `${fraction * 100}%`,
    width: height,
    height,
    marginLeft: -height / 2,
    backgroundColor: colors.accent,
  };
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
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors.accent}
        unfilledColor={colors.field}
        animated={false}
      >
        {fraction > 0 && <View style={[styles.cap, capStyle]} />}
      </Bar>
    </View>
  );
}

const styles = StyleSheet.create({
  cap: { position: 'absolute', top: 0, borderRadius: radius.pill },
});
