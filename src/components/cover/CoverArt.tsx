import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, Text as NativeText, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { COVER_PALETTES } from '@/theme/artColors';
import { fonts } from '@/theme/typography';

import { getTitleInitial } from '../getInitial';
import type { CoverDesign } from './coverDesign';
import { CoverShapes } from './CoverShapes';
import { getCoverShape } from './getCoverShape';

interface CoverArtProps extends CoverDesign {
  title: string;
  size: number;
  style?: StyleProp<ViewStyle>;
}

const MIN_SIZE_FOR_TITLE = 96;
const LONG_TITLE_COLUMN_COUNT = 30;
/** CJK characters and emoji, which are about twice as wide as a Latin letter. */
const WIDE_CHARACTER = /[\u2E80-\u{10FFFF}]/gu;

/** The font size as a fraction of the cover's size. Four lines of a long title end above the motif. */
function getFontRatio(title: string, hasTitle: boolean): number {
  if (!hasTitle) {
    return 0.32;
  }
  const columnCount = title.length + (title.match(WIDE_CHARACTER)?.length ?? 0);
  return columnCount > LONG_TITLE_COLUMN_COUNT ? 0.085 : 0.105;
}

export function CoverArt({
  title,
  size,
  motifName,
  paletteName,
  style,
}: CoverArtProps): ReactElement {
  const palette = COVER_PALETTES[paletteName];
  const hasTitle = size >= MIN_SIZE_FOR_TITLE;
  const fontSize = size * getFontRatio(title, hasTitle);
  const backgroundStyle = { backgroundColor: palette.background };
  const titleStyle = { color: palette.title, fontSize, lineHeight: fontSize * 1.15 };
  return (
    <View aria-hidden style={[getCoverShape(size), backgroundStyle, style]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <CoverShapes motifName={motifName} paletteName={paletteName} />
      </Svg>
      <NativeText allowFontScaling={false} numberOfLines={4} style={[styles.title, titleStyle]}>
        {hasTitle ? title : getTitleInitial(title)}
      </NativeText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    position: 'absolute',
    top: '7.5%',
    left: '10.5%',
    right: '8%',
    fontFamily: fonts.display,
    letterSpacing: -0.2,
  },
});
