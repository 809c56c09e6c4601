import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  isDanger?: boolean;
}

export function IconTile({ icon, isDanger = false }: IconTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isDanger && styles.danger]}>
      <Icon icon={icon} size={18} tone={isDanger ? 'danger' : 'accent'} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 32,
    height: 32,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  danger: { backgroundColor: colors.dangerTint },
}));
