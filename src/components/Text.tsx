import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getToneColor, type Tone } from '@/theme/tones';
import {
  DEFAULT_MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  type TextVariant,
  typography,
} from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center';
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'metadata', 'caption'];

export function Text({
  variant = 'body',
  tone = SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'primary',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const toneStyle = { color: getToneColor(colors, tone) };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[styles[variant], toneStyle, align && styles[align], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  center: { textAlign: 'center' },
});
