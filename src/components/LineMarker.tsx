import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type TextVariant, typography } from '@/theme/typography';

import { useFontScale } from './useFontScale';

interface LineMarkerProps {
  textVariant: TextVariant;
  children: ReactNode;
}

/** Centers an icon or a bullet on the first line of the adjacent text, at any text size. */
export function LineMarker({ textVariant, children }: LineMarkerProps): ReactElement {
  const heightStyle = { height: typography[textVariant].lineHeight * useFontScale() };
  return <View style={[styles.marker, heightStyle]}>{children}</View>;
}

const styles = StyleSheet.create({ marker: { justifyContent: 'center' } });
