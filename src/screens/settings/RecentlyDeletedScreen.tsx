import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { useBottomPadding } from '@/components/useBottomPadding';
import { getRetentionDaysLeft, listRecentlyDeletedBooks } from '@/domain/deletedBooks';
import { formatCount } from '@/domain/formatCount';
import { DELETED_BOOK_RETENTION_DAYS } from '@/domain/limits';
import type { Book, Child } from '@/domain/records';
import { getBookTotal } from '@/domain/totals';
import { BookCover } from '@/features/books/BookCover';
import { useBookDeletion } from '@/features/books/useBookDeletion';
import type { ScreenProps } from '@/navigation/routes';
import { useEditableChildShelves, useLibrary, useToday } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

const RETENTION_NOTE = `Deleted books wait here for ${DELETED_BOOK_RETENTION_DAYS} days, with their readings.`;

export function RecentlyDeletedScreen({
  navigation,
}: ScreenProps<'RecentlyDeleted'>): ReactElement {
  const library = useLibrary((currentLibrary) => currentLibrary);
  const today = useToday();
  const { restoreDeletedBook } = useBookDeletion();
  const bottomPaddingStyle = { paddingBottom: useBottomPadding() };
  const rows = useEditableChildShelves().flatMap(({ child, shelf }) =>
    listRecentlyDeletedBooks(library, shelf.id, today).map((book) => ({ child, book })),
  );

  function renderRow({ item }: { item: { child: Child; book: Book } }): ReactElement {
    const { child, book } = item;
    const daysLeft = getRetentionDaysLeft(book, today);
    return (
      <ListRow
        title={book.title}
        subtitle={`${child.name} · ${formatCount(getBookTotal(library, book.id), 'reading')}`}
        leading={<BookCover book={book} size={56} />}
        trailing={
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${book.title}`}
            variant="tinted"
            size="small"
            onPress={() => void restoreDeletedBook(book)}
          />
        }
      >
        <Text variant="metadata">
          {daysLeft === 0 ? 'Last day' : `${formatCount(daysLeft, 'day')} left`}
        </Text>
      </ListRow>
    );
  }

  if (rows.length === 0) {
    return (
      <StackScreen title="Recently Deleted" onBack={navigation.goBack}>
        <EmptyState illustration="bin" title="Nothing deleted" message={RETENTION_NOTE} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Recently Deleted" onBack={navigation.goBack} body="list">
      <FlashList
        data={rows}
        keyExtractor={({ book }) => book.id}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<Text variant="secondary">{RETENTION_NOTE}</Text>}
        ListHeaderComponentStyle={styles.note}
        contentContainerStyle={[styles.list, bottomPaddingStyle]}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  note: { paddingVertical: spacing.sm },
});
