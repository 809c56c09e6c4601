import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface StatisticProps {
  value: string | number;
  label: string;
  align?: 'left' | 'center';
}

export function Statistic({ value, label, align = 'left' }: StatisticProps): ReactElement {
  const textAlign = align === 'center' ? 'center' : undefined;
  return (
    <View accessible style={styles.statistic}>
      <Text
        variant="heading"
        align={textAlign}
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="secondary" align={textAlign} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ statistic: { flex: 1, gap: 2 } });
