import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTheme } from '@/theme/theme';
import { durations, spacing } from '@/theme/tokens';
import { ThemeContext, useTheme } from '@/theme/useTheme';

import { Toast } from './Toast';
import type { ToastOptions } from './useToast';
import type { ToastPlacement } from './useToastPlacement';

interface ToastHostProps {
  toast: ToastOptions;
  placement: ToastPlacement | undefined;
  onHide: () => void;
}

export function ToastHost({ toast, placement, onHide }: ToastHostProps): ReactElement {
  const { scheme, accentColor, platform } = useTheme();
  const invertedTheme = getTheme(scheme === 'dark' ? 'light' : 'dark', accentColor, platform);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { edge, offset } = isKeyboardVisible
    ? { edge: 'top', offset: insets.top }
    : (placement ?? { edge: 'bottom', offset: insets.bottom });
  const positionStyle =
    edge === 'top' ? { top: offset + spacing.sm } : { bottom: offset + spacing.sm };

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.normal }));
  }, [progress]);
  const enteringStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));

  return (
    <Animated.View style={[styles.host, positionStyle, enteringStyle]}>
      <ThemeContext value={invertedTheme}>
        <Toast {...toast} onHide={onHide} />
      </ThemeContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ host: { position: 'absolute', left: 14, right: 14 } });
