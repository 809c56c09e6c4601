import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MonthlyStatistics } from '@/api/reports';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/formatCount';
import { MOODS } from '@/domain/records';
import { spacing } from '@/theme/tokens';

const HIGHEST_MOOD = MOODS.length;

const TIME_OF_DAY_NAMES = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  night: 'Night',
};

interface Bar {
  label: string;
  value: string;
  fraction: number;
}

function BarSection({ title, bars }: { title: string; bars: Bar[] }): ReactElement | null {
  if (bars.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {bars.map(({ label, value, fraction }, index) => (
          <View key={index} style={styles.bar}>
            <View aria-hidden style={styles.labels}>
              <Text variant="rowTitle" style={styles.label}>
                {label}
              </Text>
              <Text variant="secondary">{value}</Text>
            </View>
            <ProgressBar progress={fraction} label={`${label}, ${value}`} size="thin" />
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function HabitSections({ statistics }: { statistics: MonthlyStatistics }): ReactElement {
  const totalCount = statistics.totals.readingCount;
  const timeBars = statistics.timesOfDay.map(({ timeOfDay, readingCount, averageMood }) => ({
    label: TIME_OF_DAY_NAMES[timeOfDay],
    value:
      formatCount(readingCount, 'reading') +
      (averageMood === null ? '' : ` · mood ${averageMood.toFixed(1)}`),
    fraction: readingCount / totalCount,
  }));
  const tagBars = statistics.tags.map(({ tag, averageMood }) => ({
    label: tag,
    value: `${averageMood.toFixed(1)} of ${HIGHEST_MOOD}`,
    fraction: averageMood / HIGHEST_MOOD,
  }));
  const readerBars = statistics.readers.map(({ displayName, readingCount }) => ({
    label: displayName,
    value: formatCount(readingCount, 'reading'),
    fraction: readingCount / totalCount,
  }));

  return (
    <>
      <BarSection title="When you read" bars={timeBars} />
      <BarSection title="Mood by tag" bars={tagBars} />
      <BarSection title="Who read" bars={readerBars} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { flexShrink: 1 },
});
