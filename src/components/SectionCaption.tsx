import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

interface SectionCaptionProps {
  children: ReactNode;
  trailing?: ReactNode;
}

export function SectionCaption({ children, trailing }: SectionCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="caption" style={styles.caption}>
        {children}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
});
