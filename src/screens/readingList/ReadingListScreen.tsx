import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import type { DateRange } from '@/domain/dateRange';
import { formatCount } from '@/domain/formatCount';
import {
  type DateRangePreset,
  getPresetRange,
  listReadingRows,
  type ReadingRow,
} from '@/domain/readingList';
import { DateRangeFilter } from '@/features/readingList/DateRangeFilter';
import { DateRangeSheet } from '@/features/readingList/DateRangeSheet';
import { describeDateRange } from '@/features/readingList/describeDateRange';
import { ExportPdfFooter } from '@/features/readingList/ExportPdfFooter';
import { ReadingTable } from '@/features/readingList/ReadingTable';
import { useReadingSheet } from '@/features/readings/ReadingSheetProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/state/AppContext';
import { useCanEditShelf, useLibrary, useSelectedChildShelf, useToday } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

export function ReadingListScreen({ navigation, route }: ScreenProps<'ReadingList'>): ReactElement {
  const { dateFormatter } = useApp();
  const { openReadingSheet } = useReadingSheet();
  const childShelf = useSelectedChildShelf();
  const shelfId = childShelf.shelf.id;
  const canEdit = useCanEditShelf(shelfId);
  const library = useLibrary((current) => current);
  const today = useToday();
  const [selection, setSelection] = useState<DateRangePreset | DateRange>(
    route.params?.dateRange ?? 'all',
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const dateRange = useMemo(
    () => (typeof selection === 'string' ? getPresetRange(selection, today) : selection),
    [selection, today],
  );
  const rows = useMemo(
    () => listReadingRows(library, shelfId, dateRange),
    [library, shelfId, dateRange],
  );

  const { child } = childShelf;
  const rangeText = describeDateRange(dateRange, dateFormatter);
  const openSheet = (): void => setIsSheetOpen(true);

  /** The sheet edits, so a supporter gets the book's timeline instead. */
  function openRow({ book, reading }: ReadingRow): void {
    if (canEdit) openReadingSheet({ bookId: book.id, readingId: reading.id });
    else navigation.navigate('BookDetail', { bookId: book.id });
  }

  return (
    <StackScreen
      title="Reading list"
      body="list"
      onBack={navigation.goBack}
      footer={
        <ExportPdfFooter
          childShelf={childShelf}
          dateRange={dateRange}
          rows={rows}
          onNarrowRange={openSheet}
        />
      }
    >
      <View style={styles.header}>
        <View accessible style={styles.summary}>
          <Text variant="heading">{formatCount(rows.length, 'reading')}</Text>
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {child.name} · {rangeText}
          </Text>
        </View>
        <DateRangeFilter
          preset={typeof selection === 'string' ? selection : null}
          onSelectPreset={setSelection}
          onPickDates={openSheet}
        />
      </View>
      {rows.length > 0 ? (
        <ReadingTable key={rangeText} rows={rows} birthday={child.birthday} onPressRow={openRow} />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          {selection === 'all' ? (
            <EmptyState
              illustration="report"
              title="No readings yet"
              message={`Every story you read with ${child.name} is listed here, ready to print.`}
            />
          ) : (
            <EmptyState
              illustration="noMatches"
              title="No readings in these dates"
              action={{ label: 'Show all dates', onPress: () => setSelection('all') }}
            />
          )}
        </ScrollView>
      )}
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={dateRange}
          onConfirm={setSelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  summary: { gap: spacing.xs },
  empty: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
