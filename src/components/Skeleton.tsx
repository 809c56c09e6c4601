import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

const PULSE_DURATION_MS = 900;

export function Skeleton({
  width = '100%',
  height,
  borderRadius = radius.small,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shapeStyle = { width, height, borderRadius, backgroundColor: colors.border };
  return <Animated.View aria-hidden style={[shapeStyle, pulseStyle]} />;
}
