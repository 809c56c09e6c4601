import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '@/theme/tokens';

interface AnimatedCountProps {
  value: number;
  /** Identifies the item in a recycled list; a value that arrives with a new key is not animated. */
  resetKey?: string;
  children: ReactNode;
}

/** Briefly enlarges its children when `value` increases. */
export function AnimatedCount({ value, resetKey, children }: AnimatedCountProps): ReactElement {
  const scale = useSharedValue(1);
  const previousRef = useRef({ value, resetKey });

  useEffect(() => {
    if (resetKey === previousRef.current.resetKey && value > previousRef.current.value) {
      scale.set(
        withSequence(
          withTiming(1.2, { duration: durations.slow - durations.fast }),
          withTiming(1, { duration: durations.fast }),
        ),
      );
    }
    previousRef.current = { value, resetKey };
  }, [value, resetKey, scale]);

  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
