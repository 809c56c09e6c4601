import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MonthlyStatistics } from '@/api/reports';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/formatCount';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/tokens';

import { formatMonthName, parseMonth } from './reportText';

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 8;

export function DayChart({ statistics }: { statistics: MonthlyStatistics }): ReactElement {
  const styles = useStyles();
  const counts = statistics.dailyReadingCounts;
  const highestCount = Math.max(...counts);
  const monthName = formatMonthName(parseMonth(statistics.month));
  const busiestDay = `${monthName} ${counts.indexOf(highestCount) + 1}`;
  const peak = formatCount(highestCount, 'reading');

  return (
    <View
      accessible
      role="img"
      aria-label={`Readings by day. The most was ${peak}, on ${busiestDay}.`}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {counts.map((count, index) => {
          const height = Math.max(MIN_BAR_HEIGHT, (count / highestCount) * CHART_HEIGHT);
          return <View key={index} style={[styles.bar, count > 0 ? { height } : styles.empty]} />;
        })}
      </View>
      <View style={styles.axis}>
        <Text variant="metadata">1</Text>
        <Text variant="metadata">{Math.ceil(counts.length / 2)}</Text>
        <Text variant="metadata">{counts.length}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: spacing.xs },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: 3, backgroundColor: colors.accent },
  empty: { height: 3, backgroundColor: colors.border },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
