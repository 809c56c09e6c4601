import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/tokens';

import { CoverArt } from './CoverArt';

/** Three overlapping covers, the illustration of the first launch. */
export function CoverFan(): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const frontSize = Math.min(width * 0.43, height * 0.22, 180);
  const sideSize = Math.max(frontSize * 0.8, 96);
  const leftStyle = {
    transform: [
      { translateX: -frontSize * 0.62 },
      { translateY: frontSize * 0.15 },
      { rotate: '-9deg' },
    ],
  };
  const rightStyle = {
    transform: [
      { translateX: frontSize * 0.62 },
      { translateY: frontSize * 0.15 },
      { rotate: '9deg' },
    ],
  };
  return (
    <View aria-hidden style={styles.fan}>
      <CoverArt
        title={'Fox\nGoes\nHome'}
        motifName="sunrise"
        paletteName="apricot"
        size={sideSize}
        style={[styles.side, leftStyle]}
      />
      <CoverArt
        title=""
        motifName="sailboat"
        paletteName="harbor"
        size={sideSize}
        style={[styles.side, rightStyle]}
      />
      <CoverArt
        title="The Moon Forgot Her Slippers"
        motifName="moon"
        paletteName="midnight"
        size={frontSize}
        style={styles.front}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  fan: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xl },
  side: { position: 'absolute' },
  front: { boxShadow: shadows.floating },
}));
