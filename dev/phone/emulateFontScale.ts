import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The runtime shape of react-native-web's `forwardRef` components. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/**
 * Emulates the system text size, which react-native-web fixes at 1. As on a phone, it multiplies
 * `fontSize` and `lineHeight`, within `maxFontSizeMultiplier` and unless `allowFontScaling` is false.
 */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleText(props, fontScale), ref);
  }
}

function scaleText(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  // A limit of 0 means no limit.
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}
