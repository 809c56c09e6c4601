import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ART_COLORS } from '@/theme/artColors';
import { useTheme } from '@/theme/useTheme';

const DURATION_MS = 1600;
const PARTICLE_COUNT = 44;
/** Consecutive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

interface ParticleProps {
  index: number;
  color: string | undefined;
  progress: SharedValue<number>;
}

function Particle({ index, color, progress }: ParticleProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const angle = index * GOLDEN_ANGLE;
  const distance = Math.sqrt((index + 1) / PARTICLE_COUNT) * width * 0.55;
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const radialProgress = 1 - (1 - time) ** 4;
    const gravityOffset = time ** 2 * height * 0.4;
    return {
      opacity: Math.min(1, (1 - time) * 4),
      transform: [
        { translateX: Math.cos(angle) * distance * radialProgress },
        { translateY: Math.sin(angle) * distance * radialProgress + gravityOffset },
        { rotate: `${angle + time * (index % 2 === 0 ? 9 : -7)}rad` },
      ],
    };
  });
  const colorStyle = { backgroundColor: color };
  return (
    <Animated.View
      style={[styles.particle, index % 3 === 0 && styles.round, colorStyle, motionStyle]}
    />
  );
}

/** One burst of confetti over the parent view. Draws nothing under Reduce Motion. */
export function Celebration({ onFinish }: { onFinish: () => void }): ReactElement | null {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
    const timer = setTimeout(() => handleFinish(), DURATION_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  if (isMotionReduced) {
    return null;
  }
  const { gold, coral, green, blue, rose } = ART_COLORS;
  const particleColors = [colors.accent, gold, coral, green, blue, rose, gold];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle
          key={index}
          index={index}
          color={particleColors[index % particleColors.length]}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  particle: {
    position: 'absolute',
    left: '50%',
    top: '35%',
    width: 8,
    height: 14,
    borderRadius: 2,
  },
  round: { width: 10, height: 10, borderRadius: 5 },
});
