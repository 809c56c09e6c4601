import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius } from '@/theme/tokens';

export const ROW_COVER_SIZE = 48;

/** Takes a cover's place in a row that has no book. */
export function IconCover({ icon }: { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon icon={icon} tone="secondary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: ROW_COVER_SIZE,
    height: ROW_COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.field,
  },
}));
