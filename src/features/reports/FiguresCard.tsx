import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MonthlyReport } from '@/api/reports';
import { Card } from '@/components/Card';
import { StatisticRow } from '@/components/StatisticRow';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/domain/formatCount';

import { DayChart } from './DayChart';
import { formatPreviousMonthName } from './reportText';

const FIGURES = [
  { key: 'readingCount', unit: 'reading' },
  { key: 'bookCount', unit: 'book' },
  { key: 'dayCount', unit: 'day' },
] as const;

export function FiguresCard({ report }: { report: MonthlyReport }): ReactElement {
  const { totals, previousTotals } = report.statistics;
  const previousMonth = formatPreviousMonthName(report.month);
  const hasPreviousMonth = previousTotals.readingCount > 0;

  return (
    <Card>
      <StatisticRow>
        {FIGURES.map(({ key, unit }) => {
          const previousCount = formatNumber(previousTotals[key]);
          const comparison = hasPreviousMonth ? `, ${previousCount} in ${previousMonth}` : '';
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={formatCount(totals[key], unit) + comparison}
              style={styles.figure}
            >
              <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
                {formatNumber(totals[key])}
              </Text>
              <Text variant="secondary" maxFontSizeMultiplier={1.5}>
                {totals[key] === 1 ? unit : `${unit}s`}
              </Text>
              {hasPreviousMonth && (
                <Text variant="metadata" maxFontSizeMultiplier={1.3}>
                  {previousCount} in {previousMonth.slice(0, 3)}
                </Text>
              )}
            </View>
          );
        })}
      </StatisticRow>
      <DayChart statistics={report.statistics} />
      <Text>{report.summary}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1, gap: 2 } });
