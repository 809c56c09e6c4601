import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '@/theme/artColors';
import { useTheme } from '@/theme/useTheme';

import { CoverArt } from '../cover/CoverArt';
import { useIsShortWindow } from '../useIsShortWindow';
import { ILLUSTRATION_SHAPES, type Shape } from './illustrationShapes';

export type IllustrationName = keyof typeof ILLUSTRATION_SHAPES;

const WIDTH = 270;
const HEIGHT = 130;
const SHORT_WINDOW_SCALE = 0.55;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  const palette = { ...colors, ...ART_COLORS };
  const shapes: Shape[] = ILLUSTRATION_SHAPES[name];
  return (
    <View aria-hidden style={[styles.illustration, isShortWindow && styles.scaledDown]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {shapes.map(({ path, fill, stroke, strokeWidth = 3, isDashed }, index) => (
          <Path
            key={index}
            d={path}
            fill={fill ? palette[fill] : 'none'}
            stroke={stroke && palette[stroke]}
            strokeWidth={strokeWidth}
            strokeDasharray={isDashed ? '5 6' : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        <Rect y={122} width={WIDTH} height={6} rx={3} fill={colors.border} />
      </Svg>
      {name === 'shelf' && (
        <>
          <CoverArt
            title=""
            motifName="rainbow"
            paletteName="blossom"
            size={64}
            style={[styles.book, styles.leftBook]}
          />
          <CoverArt
            title=""
            motifName="pines"
            paletteName="forest"
            size={74}
            style={[styles.book, styles.rightBook]}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', width: WIDTH, height: HEIGHT },
  scaledDown: {
    transform: [{ scale: SHORT_WINDOW_SCALE }],
    marginVertical: (HEIGHT * (SHORT_WINDOW_SCALE - 1)) / 2,
  },
  book: { position: 'absolute', bottom: 8 },
  leftBook: { left: 7 },
  rightBook: { right: 5 },
});
