import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MoodFaces } from '@/components/MoodFaces';
import { MOOD_LABELS } from '@/components/moods';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAge } from '@/domain/age';
import type { ReadingRow } from '@/domain/readingList';
import type { CalendarDate } from '@/domain/records';
import { useApp } from '@/state/AppContext';
import { useToday } from '@/state/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/tokens';

// Five columns do not fit a phone, so the age is under the date and the comment under the title.
const DATE_COLUMN_WIDTH = 70;
const MAX_DATE_FONT_SCALE = 1.3;
const MIN_WIDTH_FOR_MOOD_COLUMN = 360;

interface RowOptions {
  birthday: CalendarDate | null;
  onPressRow: (row: ReadingRow) => void;
}

/** Without a mood column, the faces are under the title. */
function useTableLayout(): { dateColumnStyle: { width: number }; hasMoodColumn: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return {
    dateColumnStyle: { width: DATE_COLUMN_WIDTH * Math.min(fontScale, MAX_DATE_FONT_SCALE) },
    hasMoodColumn: width / fontScale >= MIN_WIDTH_FOR_MOOD_COLUMN,
  };
}

function TableHeader(): ReactElement {
  const styles = useStyles();
  const { dateColumnStyle, hasMoodColumn } = useTableLayout();
  const textProps = { variant: 'caption', maxFontSizeMultiplier: MAX_DATE_FONT_SCALE } as const;
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <Text {...textProps} style={dateColumnStyle}>
        Date
      </Text>
      <Text {...textProps} style={styles.details}>
        Title
      </Text>
      {hasMoodColumn && <Text {...textProps}>Mood</Text>}
    </View>
  );
}

function TableRow({ row, birthday, onPressRow }: RowOptions & { row: ReadingRow }): ReactElement {
  const styles = useStyles();
  const { dateFormatter } = useApp();
  const { dateColumnStyle, hasMoodColumn } = useTableLayout();
  const { book, reading } = row;
  const date = dateFormatter.formatRelativeDate(new Date(reading.readAt), useToday());
  const age = formatAge(birthday, reading.readAt);
  const label = [date, book.title, age, reading.mood && MOOD_LABELS[reading.mood], reading.comment]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onPressRow(row)} style={styles.row}>
      <View style={[styles.date, dateColumnStyle]}>
        <Text variant="chip" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
          {date}
        </Text>
        {age !== null && (
          <Text variant="metadata" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
            {age}
          </Text>
        )}
      </View>
      <View style={styles.details}>
        <View style={hasMoodColumn && styles.titleLine}>
          <Text variant="rowTitle" numberOfLines={3} style={hasMoodColumn && styles.title}>
            {book.title}
          </Text>
          {reading.mood !== null && (
            <View style={styles.mood}>
              <MoodFaces mood={reading.mood} size={14} />
            </View>
          )}
        </View>
        {reading.comment !== null && <Text variant="secondary">{reading.comment}</Text>}
      </View>
    </Touchable>
  );
}

export function ReadingTable({
  rows,
  ...rowOptions
}: RowOptions & { rows: readonly ReadingRow[] }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <TableHeader />
      <FlashList
        data={rows}
        keyExtractor={({ reading }) => reading.id}
        renderItem={({ item }) => <TableRow row={item} {...rowOptions} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { paddingHorizontal: spacing.gutter },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  header: { marginHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  date: { gap: 2, paddingTop: 1 },
  details: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1, minWidth: 0 },
  mood: { paddingVertical: 3 },
}));
