import { useWindowDimensions } from 'react-native';

import { DEFAULT_MAX_FONT_SCALE } from '@/theme/typography';

/** The scale at which body text is drawn: the phone's setting, up to the kit's limit. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, DEFAULT_MAX_FONT_SCALE);
}
