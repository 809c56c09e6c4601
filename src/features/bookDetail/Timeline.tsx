import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { useBottomPadding } from '@/components/useBottomPadding';
import { listReadings } from '@/domain/library/queries';
import type { Book, Child, Reading } from '@/domain/records';
import { useReadingSheet } from '@/features/readings/ReadingSheetProvider';
import { useReadingDeletion } from '@/features/readings/useReadingDeletion';
import { useCanEditShelf, useLibrary } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

import { type ReadingActions, TimelineEntry } from './TimelineEntry';
import { listTimelineItems } from './timelineItems';

interface TimelineProps {
  book: Book;
  child: Child;
  header: ReactNode;
}

/** A book's readings as the scrolling body of Book Detail. */
export function Timeline({ book, child, header }: TimelineProps): ReactElement {
  const canEdit = useCanEditShelf(book.shelfId);
  const { openReadingSheet } = useReadingSheet();
  const deleteReadingWithUndo = useReadingDeletion();
  const readings = useLibrary((library) => listReadings(library, book.id));
  const items = useMemo(() => listTimelineItems(readings), [readings]);
  const [menuReading, setMenuReading] = useState<Reading | null>(null);
  const bottomPaddingStyle = { paddingBottom: useBottomPadding() };

  const actions: ReadingActions = {
    onEdit: (reading) => openReadingSheet({ bookId: book.id, readingId: reading.id }),
    onDelete: (reading) => void deleteReadingWithUndo(reading.id),
    onOpenMenu: setMenuReading,
  };

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({ reading }) => reading.id}
        renderItem={({ item }) => (
          <TimelineEntry
            {...item}
            birthday={child.birthday}
            actions={canEdit ? actions : undefined}
          />
        )}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <EmptyState
            illustration="openBook"
            title="No readings logged yet"
            message={`Each one will appear here, with ${child.name}’s mood and any notes.`}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.list, bottomPaddingStyle]}
      />
      {menuReading && (
        <MenuSheet
          title="This reading"
          subtitle={book.title}
          onClose={() => setMenuReading(null)}
          items={[
            { label: 'Edit', icon: Pencil, onPress: () => actions.onEdit(menuReading) },
            {
              label: 'Delete',
              icon: Trash,
              isDanger: true,
              onPress: () => actions.onDelete(menuReading),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
