import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTheme } from '@/theme/theme';
import { durations, spacing } from '@/theme/tokens';
import { ThemeContext, useTheme } from '@/theme/useTheme';

import { Toast } from './Toast';
import type { ToastOptions } from './useToast';
import type { ToastPlacement } from './useToastPlacement';

/** The height of a toast with two rows, and a margin. */
const TOAST_AREA_HEIGHT = 130;

interface ToastHostProps {
  toast: ToastOptions;
  /** The position in the window of the touch that led to the toast. */
  touchY: number | null;
  placement: ToastPlacement | undefined;
  onHide: () => void;
}

export function ToastHost({ toast, touchY, placement, onHide }: ToastHostProps): ReactElement {
  const { scheme, accentColor, platform } = useTheme();
  const invertedTheme = getTheme(scheme === 'dark' ? 'light' : 'dark', accentColor, platform);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height } = useWindowDimensions();
  const preferredPlacement = placement ?? { edge: 'bottom', offset: insets.bottom };
  // A second tap on "+1" must not land on the toast's Undo.
  const areaBottom = height - preferredPlacement.offset;
  const coversLastTouch =
    touchY !== null && touchY < areaBottom && touchY > areaBottom - TOAST_AREA_HEIGHT;
  const { edge, offset } =
    isKeyboardVisible || coversLastTouch ? { edge: 'top', offset: insets.top } : preferredPlacement;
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
