import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useMemo, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { TabScreen } from '@/components/TabScreen';
import { type BookFilter, filterBooks } from '@/domain/bookSearch';
import type { Shelf, SortMode } from '@/domain/records';
import { isSameTag, summarizeTags } from '@/domain/tags';
import { BackupNotice } from '@/features/backup/BackupNotice';
import { ChildSwitcher } from '@/features/children/ChildSwitcher';
import { PhotoLimitBanner } from '@/features/photos/PhotoLimitBanner';
import { SameChildPrompt } from '@/features/sharing/SameChildPrompt';
import { ShelfSyncBanners } from '@/features/sharing/ShelfSyncBanners';
import { useSyncRefreshControl } from '@/features/sharing/useSyncRefreshControl';
import { BookCollection } from '@/features/shelf/BookCollection';
import { EmptyShelf } from '@/features/shelf/EmptyShelf';
import { ShelfFilters } from '@/features/shelf/ShelfFilters';
import { ShelfTitle } from '@/features/shelf/ShelfTitle';
import { SortMenu } from '@/features/shelf/SortMenu';
import { useBookActions } from '@/features/shelf/useBookActions';
import { useReorderPrompt } from '@/features/shelf/useReorderPrompt';
import { useSortedBooks } from '@/features/shelf/useSortedBooks';
import { useApp } from '@/state/AppContext';
import { useCanEditShelf, useDocument, useSelectedChildShelf } from '@/state/hooks';
import { shelfLayoutDocument } from '@/state/preferences';
import { changeSortMode } from '@/state/shelfActions';

const NO_FILTER: BookFilter = { query: '', tag: null };

export function ShelfScreen(): ReactElement {
  const { shelf } = useSelectedChildShelf();
  // The key resets the filter and the scroll position when the child changes.
  return (
    <>
      <ShelfContent key={shelf.id} shelf={shelf} />
      <SameChildPrompt />
    </>
  );
}

function ShelfContent({ shelf }: { shelf: Shelf }): ReactElement {
  const { store } = useApp();
  const navigation = useNavigation();
  const canEdit = useCanEditShelf(shelf.id);
  const layout = useDocument(shelfLayoutDocument);
  const { books, sortMode, refreshOrder } = useSortedBooks(shelf);
  const refreshControl = useSyncRefreshControl(refreshOrder);
  const [{ query, tag: chosenTag }, setFilter] = useState(NO_FILTER);
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);

  const tags = summarizeTags(books);
  // A tag that was renamed or removed no longer filters.
  const tag = tags.some((summary) => isSameTag(summary.tag, chosenTag ?? '')) ? chosenTag : null;
  const shownBooks = useMemo(() => filterBooks(books, { query, tag }), [books, query, tag]);
  const { requestReordering, startReordering, reorderDialog } = useReorderPrompt(
    sortMode === 'custom' && query === '' && tag === null,
    () => setFilter(NO_FILTER),
  );
  const { actions, deleteDialog } = useBookActions(shelf.id, requestReordering);

  function selectSortMode(mode: SortMode): void {
    refreshOrder();
    void changeSortMode(store, shelf.id, mode);
  }

  const [firstBook] = books;
  const otherLayout = layout === 'grid' ? 'list' : 'grid';
  const screenProps = {
    leading: <ChildSwitcher />,
    primaryAction: canEdit
      ? { label: 'Add a book', onPress: () => navigation.navigate('AddBook') }
      : undefined,
  };
  const title = (
    <>
      <ShelfTitle shelfId={shelf.id} />
      <ShelfSyncBanners />
      <BackupNotice />
    </>
  );

  if (!firstBook) {
    return (
      <TabScreen {...screenProps} refreshControl={refreshControl}>
        {title}
        <EmptyShelf canEdit={canEdit} />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      {...screenProps}
      body="list"
      trailing={
        <IconButton
          icon={otherLayout === 'list' ? List : LayoutGrid}
          label={`Show as ${otherLayout}`}
          onPress={() => void store.writeDocument(shelfLayoutDocument, () => otherLayout)}
        />
      }
    >
      <BookCollection
        books={shownBooks}
        layout={layout}
        actions={actions}
        refreshControl={refreshControl}
        header={
          <>
            {title}
            <PhotoLimitBanner />
            <ShelfFilters
              filter={{ query, tag }}
              tags={tags}
              bookCount={books.length}
              sortMode={sortMode}
              onChange={setFilter}
              onOpenSortMenu={() => setIsSortMenuOpen(true)}
            />
          </>
        }
        emptyState={
          <EmptyState
            illustration="noMatches"
            title="No books match"
            message="Try another word or tag."
            action={{ label: 'Show all books', onPress: () => setFilter(NO_FILTER) }}
          />
        }
      />
      {isSortMenuOpen && (
        <SortMenu
          sortMode={sortMode}
          onSelect={selectSortMode}
          onReorder={canEdit ? () => startReordering(firstBook) : undefined}
          onClose={() => setIsSortMenuOpen(false)}
        />
      )}
      {reorderDialog}
      {deleteDialog}
    </TabScreen>
  );
}
