import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { parseCalendarDate } from '@/domain/calendarDate';
import { formatCount } from '@/domain/formatCount';
import {
  CALENDAR_WEEK_COUNT,
  DAYS_PER_WEEK,
  getReadingCalendar,
} from '@/domain/goals/readingCalendar';
import { useLibraryWhileFocused } from '@/features/shell/useLibraryWhileFocused';
import { useApp } from '@/state/AppContext';
import { useSelectedChildShelf, useToday } from '@/state/hooks';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const CELL_SIZE = 14;
const CELL_GAP = 3.5;
const CELL_PITCH = CELL_SIZE + CELL_GAP;
const GRID_WIDTH = CALENDAR_WEEK_COUNT * CELL_PITCH - CELL_GAP;
const GRID_HEIGHT = DAYS_PER_WEEK * CELL_PITCH - CELL_GAP;
const MIN_COUNT_FOR_FULL_COLOR = 3;

/**
 * The selected child's recent weeks as columns, with today in the last cell. A cell is too small to
 * press, so the grid is one button.
 */
export function ReadingCalendarButton(): ReactElement {
  const navigation = useNavigation();
  const { child, shelf } = useSelectedChildShelf();
  const { dateFormatter } = useApp();
  const { colors } = useTheme();
  const library = useLibraryWhileFocused();
  const today = useToday();
  const { startDate, readingCounts, readingDayCount } = useMemo(
    () => getReadingCalendar(library, shelf.id, today),
    [library, shelf.id, today],
  );
  const caption =
    readingDayCount === 0
      ? 'Each day with a story gets a square'
      : `Read on ${formatCount(readingDayCount, 'day')} since ${dateFormatter.formatMonthAndDay(parseCalendarDate(startDate), today)}`;

  function getCellColor(readingCount: number): string {
    if (readingCount === 0) return colors.field;
    return readingCount < MIN_COUNT_FOR_FULL_COLOR ? colors.accentMuted : colors.accent;
  }

  return (
    <Touchable
      aria-label={`${child.name}’s reading days. ${caption}`}
      accessibilityHint="Opens the reading list"
      onPress={() =>
        navigation.navigate('ReadingList', { dateRange: { startDate, endDate: null } })
      }
      style={styles.button}
    >
      <View aria-hidden style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
          {readingCounts.map((readingCount, dayIndex) => (
            <Rect
              key={dayIndex}
              x={Math.floor(dayIndex / DAYS_PER_WEEK) * CELL_PITCH}
              y={(dayIndex % DAYS_PER_WEEK) * CELL_PITCH}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={4}
              fill={getCellColor(readingCount)}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.captionLine}>
        <Text variant="secondary" style={styles.caption}>
          {caption}
        </Text>
        <Icon icon={ChevronRight} size={16} tone="secondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  grid: { width: '100%', aspectRatio: GRID_WIDTH / GRID_HEIGHT, pointerEvents: 'none' },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
});
