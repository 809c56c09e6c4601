import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { sortBooks } from '@/domain/bookSort';
import { moveBookInOrder } from '@/domain/commands/orderCommands';
import { formatNumber } from '@/domain/formatCount';
import { listBooks } from '@/domain/library/queries';
import { ReorderGrid } from '@/features/shelf/ReorderGrid';
import { useCommandRunner } from '@/features/shell/useCommandRunner';
import type { ScreenProps } from '@/navigation/routes';
import { useLibrary, useSelectedChildShelf } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

/** The drag library mounts every item, so the screen shows only this many books at a time. */
const WINDOW_SIZE = 99;

function getWindowStart(index: number, bookCount: number): number {
  return Math.max(0, Math.min(index - Math.floor(WINDOW_SIZE / 2), bookCount - WINDOW_SIZE));
}

export function ReorderShelfScreen({
  route,
  navigation,
}: ScreenProps<'ReorderShelf'>): ReactElement {
  const { shelf } = useSelectedChildShelf();
  const { runCommand } = useCommandRunner();
  const library = useLibrary((currentLibrary) => currentLibrary);
  const books = useMemo(
    () => sortBooks(listBooks(library, shelf.id, 'read'), 'custom', library),
    [library, shelf.id],
  );
  const [selectedBookId, setSelectedBookId] = useState(route.params.bookId);
  const selectedIndex = books.findIndex((book) => book.id === selectedBookId);
  const lastIndex = books.length - 1;
  // A new key mounts the grid again, scrolled to the selected book.
  const [view, setView] = useState({ key: 0, start: getWindowStart(selectedIndex, books.length) });
  const shownBooks = books.slice(view.start, view.start + WINDOW_SIZE);

  function moveBook(bookId: string, targetIndex: number): void {
    setSelectedBookId(bookId);
    void runCommand(moveBookInOrder, { bookId, targetIndex });
    const isInView = targetIndex >= view.start && targetIndex < view.start + WINDOW_SIZE;
    if (!isInView) setView({ key: view.key + 1, start: getWindowStart(targetIndex, books.length) });
  }

  const moves = [
    { label: 'Move to top', icon: ArrowUpToLine, targetIndex: 0 },
    { label: 'Move up', icon: ArrowUp, targetIndex: Math.max(selectedIndex - 1, 0) },
    { label: 'Move down', icon: ArrowDown, targetIndex: Math.min(selectedIndex + 1, lastIndex) },
    { label: 'Move to bottom', icon: ArrowDownToLine, targetIndex: lastIndex },
  ];
  const selectedBook = books[selectedIndex];

  return (
    <StackScreen
      title="Arrange books"
      onBack={navigation.goBack}
      body="list"
      footer={
        <>
          {selectedBook && (
            <View aria-live="polite" style={styles.selection}>
              <Text variant="rowTitle" align="center" numberOfLines={1}>
                {selectedBook.title}
              </Text>
              <Text variant="metadata" align="center">
                {formatNumber(selectedIndex + 1)} of {formatNumber(books.length)}
              </Text>
            </View>
          )}
          <View style={styles.moves}>
            {moves.map(({ label, icon, targetIndex }) => (
              <IconButton
                key={label}
                label={label}
                icon={icon}
                variant="tinted"
                isDisabled={!selectedBook || targetIndex === selectedIndex}
                onPress={() => moveBook(selectedBookId, targetIndex)}
              />
            ))}
          </View>
          <Button label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <Text variant="secondary" align="center" style={styles.hint}>
        Hold a book and drag it, or tap it and use the arrows.
      </Text>
      <ReorderGrid
        key={view.key}
        books={shownBooks}
        selectedBookId={selectedBookId}
        onSelect={setSelectedBookId}
        onDrop={(bookId, index) => moveBook(bookId, view.start + index)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  selection: { gap: 2 },
  moves: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginBottom: spacing.xs,
  },
});
