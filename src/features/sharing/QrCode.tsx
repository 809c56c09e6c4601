import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const SIZE = 248;
/** The margin that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE_MODULE_COUNT = 4;

export function QrCode({ value, label }: { value: string; label: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data, size } = encode(value, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={colors.qrForeground} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.qrBackground,
  },
}));
