import { type ReactElement, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Touchable } from '@/components/Touchable';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/books/BookCover';
import { useApp } from '@/state/AppContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/tokens';

/** Below this width, a third of the row is too small for a cover to show its title. */
const MIN_THREE_COLUMN_WIDTH = 360;
const SELECTION_BORDER_WIDTH = 2;
const CELL_PADDING = 3;

interface ReorderGridProps {
  books: Book[];
  selectedBookId: string;
  onSelect: (bookId: string) => void;
  /** `index` is the book's new index in `books`. */
  onDrop: (bookId: string, index: number) => void;
}

/** Mounts all of `books`, and starts scrolled to the selected one. */
export function ReorderGrid({
  books,
  selectedBookId,
  onSelect,
  onDrop,
}: ReorderGridProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useApp().services;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const hasScrolledRef = useRef(false);
  const { width } = useWindowDimensions();
  const columnCount = width < MIN_THREE_COLUMN_WIDTH ? 2 : 3;
  const cellSize = (width - 2 * spacing.lg) / columnCount;
  const coverSize = cellSize - 2 * (SELECTION_BORDER_WIDTH + CELL_PADDING);

  function scrollToSelection(_contentWidth: number, contentHeight: number): void {
    const selectedIndex = books.findIndex((book) => book.id === selectedBookId);
    const y = Math.max(0, Math.floor(selectedIndex / columnCount) - 1) * cellSize;
    // The grid reports its full height only after it has measured its cells.
    if (hasScrolledRef.current || contentHeight <= y) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  function renderCell({ item: book }: { item: Book }): ReactElement {
    const isSelected = book.id === selectedBookId;
    return (
      <Touchable
        role="radio"
        aria-label={book.title}
        aria-checked={isSelected}
        onPress={() => onSelect(book.id)}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <BookCover book={book} size={coverSize} />
      </Touchable>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToSelection}
    >
      <Sortable.Grid
        data={books}
        columns={columnCount}
        keyExtractor={(book) => book.id}
        renderItem={renderCell}
        scrollableRef={scrollRef}
        // The library's `hapticsEnabled` vibrates even if Android's touch feedback is off.
        onDragStart={() => haptics.playTick()}
        onDragEnd={({ key, toIndex }) => onDrop(key, toIndex)}
      />
    </Animated.ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  cell: {
    padding: CELL_PADDING,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderRadius: spacing.lg,
    borderColor: colors.background,
  },
  selectedCell: { borderColor: colors.accent },
}));
