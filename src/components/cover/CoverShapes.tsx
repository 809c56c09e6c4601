import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COVER_PALETTES, COVER_SPINE_COLOR } from '@/theme/artColors';

import type { CoverDesign } from './coverDesign';
import { MOTIFS } from './motifs';

/** The motif and spine of a cover, for an SVG with a 100 × 100 view box. */
export function CoverShapes({ motifName, paletteName }: CoverDesign): ReactElement {
  const palette = COVER_PALETTES[paletteName];
  return (
    <>
      {MOTIFS[motifName].map(([colorName, path], index) => (
        <Path key={index} d={path} fill={palette[colorName]} />
      ))}
      <Path d="M0 0h3.5v100H0Z" fill={COVER_SPINE_COLOR} />
    </>
  );
}
