import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface StatisticProps {
  value: string | number;
  label: string;
  align?: 'center';
}

export function Statistic({ value, label, align }: StatisticProps): ReactElement {
  return (
    <View accessible style={styles.statistic}>
      <Text
        variant="heading"
        align={align}
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="secondary" align={align} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ statistic: { flex: 1, gap: 2 } });
