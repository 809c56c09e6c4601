import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Statistic } from '@/components/Statistic';
import { StatisticRow } from '@/components/StatisticRow';
import { Text } from '@/components/Text';
import { parseCalendarDate } from '@/domain/calendarDate';
import type { ImportFile } from '@/domain/csv/importFile';
import type { ImportPlan } from '@/domain/csv/planImport';
import { formatCount, formatList, formatNumber } from '@/domain/formatCount';
import { useApp } from '@/state/AppContext';
import { spacing } from '@/theme/tokens';

import { FORMAT_LABELS, type ImportTotals } from './importLabels';
import type { ImportStep } from './useImportFile';

interface PreviewSummaryProps {
  childName: string;
  step: ImportStep;
  file: ImportFile;
  plan: ImportPlan;
  /** The totals of the ticked items. */
  totals: ImportTotals;
  onChangeDateOrder: () => void;
}

export function PreviewSummary(props: PreviewSummaryProps): ReactElement {
  const { childName, step, file, plan, totals, onChangeDateOrder } = props;
  const { dateFormatter } = useApp();
  const { dateQuestion, options } = step;
  const dateChoice = dateQuestion?.choices.find(({ order }) => order === options.dateOrder);
  const hasItems = plan.plannedItems.length > 0;
  const { unchangedBookCount } = plan;

  return (
    <>
      <View style={styles.title}>
        <Text role="heading" variant="heading">
          {hasItems ? `Ready for ${childName}’s shelf` : 'Nothing new to add'}
        </Text>
        <Text variant="metadata" numberOfLines={2}>
          {FORMAT_LABELS[file.format]} · {step.fileName}
        </Text>
      </View>
      {hasItems && (
        <Card>
          <StatisticRow>
            <Statistic
              align="center"
              value={formatNumber(totals.newBookCount)}
              label={totals.newBookCount === 1 ? 'New book' : 'New books'}
            />
            <Statistic
              align="center"
              value={formatNumber(totals.readingCount)}
              label={totals.readingCount === 1 ? 'Reading' : 'Readings'}
            />
            {totals.externalReadingCount > 0 && (
              <Statistic
                align="center"
                value={formatNumber(totals.externalReadingCount)}
                label="Counted elsewhere"
              />
            )}
          </StatisticRow>
        </Card>
      )}
      {unchangedBookCount > 0 && (
        <Text variant="secondary">
          {formatCount(unchangedBookCount, 'book is', 'books are')} already up to date on the shelf.
        </Text>
      )}
      {dateQuestion && dateChoice && (
        <Banner
          message={`${dateQuestion.dateText} is read as ${dateFormatter.formatLongDate(parseCalendarDate(dateChoice.date))}.`}
          action={{ label: 'Change date order', onPress: onChangeDateOrder }}
        />
      )}
      {file.unusedColumnNames.length > 0 && (
        <Banner
          tone="warning"
          title={`${file.unusedColumnNames.length === 1 ? 'Column' : 'Columns'} left out: ${formatList(file.unusedColumnNames)}`}
          message="To include a column, name it Date, Author, ISBN, Count, Mood, Comment or Tags."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ title: { gap: spacing.xs } });
