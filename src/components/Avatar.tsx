import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { type AccentName, ACCENTS } from '@/theme/colors';
import { radius } from '@/theme/tokens';
import { fonts } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { getInitial } from './getInitial';

interface AvatarProps {
  name: string;
  size?: number;
  variant?: 'solid' | 'tinted';
  accentColor?: AccentName;
}

export function Avatar({
  name,
  size = 36,
  variant = 'solid',
  accentColor,
}: AvatarProps): ReactElement {
  const theme = useTheme();
  const { color, tint } = ACCENTS[accentColor ?? theme.accentColor][theme.scheme];
  const isSolid = variant === 'solid';
  const circleStyle = { width: size, height: size, backgroundColor: isSolid ? color : tint };
  const initialStyle = { fontSize: size * 0.42, color: isSolid ? theme.colors.onAccent : color };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <NativeText allowFontScaling={false} style={[styles.initial, initialStyle]}>
        {getInitial(name)}
      </NativeText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  initial: { fontFamily: fonts.display, includeFontPadding: false },
});
