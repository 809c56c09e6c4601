import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

import { useTabBarLayout } from './useTabBarLayout';

/** Fades out the content that scrolls under the floating tab bar and the home indicator. */
export function TabBarFade(): ReactElement {
  const { colors } = useTheme();
  const { height, bottomOffset } = useTabBarLayout();
  const heightStyle = { height: height + bottomOffset };
  return (
    <View aria-hidden style={[styles.fade, heightStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.8} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
