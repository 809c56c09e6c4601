import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ScreenTitle } from '@/components/ScreenTitle';
import { TabScreen } from '@/components/TabScreen';
import { useTabScreenInset } from '@/components/useTabScreenInset';
import { sortBooks } from '@/domain/bookSort';
import { formatCount } from '@/domain/formatCount';
import { EMPTY_LIBRARY } from '@/domain/library/library';
import { listBooks } from '@/domain/library/queries';
import { ChildSwitcher } from '@/features/children/ChildSwitcher';
import { useBookActions } from '@/features/shelf/useBookActions';
import { useDoubleTapGuard } from '@/features/shelf/useDoubleTapGuard';
import { WantToReadCard } from '@/features/shelf/WantToReadCard';
import { useCanEditShelf, useLibrary, useSelectedChildShelf } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

export function WantToReadScreen(): ReactElement {
  const navigation = useNavigation();
  const { child, shelf } = useSelectedChildShelf();
  const canEdit = useCanEditShelf(shelf.id);
  const { actions, deleteDialog } = useBookActions(shelf.id);
  const markAsRead = useDoubleTapGuard(actions.onLog);
  const unsortedBooks = useLibrary((library) => listBooks(library, shelf.id, 'want'));
  // The order by date added does not read the library.
  const books = useMemo(() => sortBooks(unsortedBooks, 'added', EMPTY_LIBRARY), [unsortedBooks]);
  const bottomInsetStyle = { paddingBottom: useTabScreenInset(canEdit) };

  const addBook = (): void => navigation.navigate('AddBook', { list: 'want' });
  const screenProps = {
    leading: <ChildSwitcher />,
    primaryAction: canEdit ? { label: 'Add a book', onPress: addBook } : undefined,
  };

  if (books.length === 0) {
    return (
      <TabScreen {...screenProps} title="Want to Read" caption="No books yet">
        <EmptyState
          illustration="bookmark"
          title="Stories for later"
          message={`Books to read to ${child.name} someday wait here, with who recommended them.`}
          action={
            canEdit ? { label: 'Save a book for later', icon: Plus, onPress: addBook } : undefined
          }
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen {...screenProps} body="list">
      <FlashList
        key={shelf.id}
        data={books}
        keyExtractor={(book) => book.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <WantToReadCard book={item} actions={{ ...actions, onLog: markAsRead }} />
          </View>
        )}
        ListHeaderComponent={
          <ScreenTitle title="Want to Read" caption={formatCount(books.length, 'book')} />
        }
        ListHeaderComponentStyle={styles.header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.list, bottomInsetStyle]}
      />
      {deleteDialog}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.md },
});
