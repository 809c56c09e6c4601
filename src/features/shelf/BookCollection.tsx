import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { type RefreshControlProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { useTabScreenInset } from '@/components/useTabScreenInset';
import type { Book } from '@/domain/records';
import type { ShelfLayout } from '@/state/preferences';
import { spacing } from '@/theme/tokens';

import { BookCard, CARD_GAP } from './BookCard';
import { BookRow } from './BookRow';
import type { BookActions } from './useBookActions';

const MAX_COVER_SIZE = 220;
// A sort or filter change starts at the top instead of following the first visible book.
const KEEP_SCROLL_OFFSET = { disabled: true };

interface BookCollectionProps {
  books: readonly Book[];
  layout: ShelfLayout;
  actions: BookActions;
  header: ReactNode;
  emptyState: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** The shelf's virtualized grid or list. */
export function BookCollection({
  books,
  layout,
  actions,
  header,
  emptyState,
  refreshControl,
}: BookCollectionProps): ReactElement {
  const listRef = useRef<FlashListRef<Book>>(null);
  useScrollToTop(listRef);
  const bottomInsetStyle = { paddingBottom: useTabScreenInset(actions.onLog !== undefined) };
  const isGrid = layout === 'grid';
  const gridWidth = useWindowDimensions().width - 2 * spacing.gutter + CARD_GAP;
  const columnCount = Math.max(2, Math.ceil(gridWidth / (MAX_COVER_SIZE + CARD_GAP)));
  const coverSize = gridWidth / columnCount - CARD_GAP;

  const renderBook = useCallback(
    ({ item }: { item: Book }) =>
      isGrid ? (
        <BookCard book={item} coverSize={coverSize} actions={actions} />
      ) : (
        <BookRow book={item} actions={actions} />
      ),
    [isGrid, coverSize, actions],
  );

  return (
    <FlashList
      key={layout}
      ref={listRef}
      data={books}
      keyExtractor={(book) => book.id}
      renderItem={renderBook}
      numColumns={isGrid ? columnCount : 1}
      ItemSeparatorComponent={isGrid ? undefined : Divider}
      ListHeaderComponent={
        <View style={[styles.header, isGrid && styles.gridHeader]}>{header}</View>
      }
      ListEmptyComponent={<>{emptyState}</>}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[isGrid ? styles.grid : styles.list, bottomInsetStyle]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  grid: { paddingHorizontal: spacing.gutter - CARD_GAP / 2 },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  gridHeader: { paddingHorizontal: CARD_GAP / 2, paddingBottom: 14 },
});
