import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

export function Introduction({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm, paddingBottom: spacing.xs } });
