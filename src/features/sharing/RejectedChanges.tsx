import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/domain/formatCount';
import type { Library } from '@/domain/library/library';
import { findChildShelf, findLiveBook } from '@/domain/library/queries';
import { MAX_CHILD_COUNT } from '@/domain/limits';
import { useReadingSheet } from '@/features/readings/ReadingSheetProvider';
import { useRootNavigation } from '@/features/shell/useRootNavigation';
import { useApp } from '@/state/AppContext';
import { useLibrary } from '@/state/hooks';
import { selectShelf } from '@/state/shelfActions';
import { getChangeKey } from '@/sync/localChanges';
import type { RejectedChange } from '@/sync/syncStatus';

import { useSyncStatus } from './syncHooks';

const MAX_ROW_COUNT = 20;

const REASONS: Record<RejectedChange['code'], string> = {
  invalid_record: 'Something in it wasn’t accepted. Check it and save it again.',
  wrong_shelf: 'It belongs to another child’s shelf. Delete it here and add it again.',
  missing_parent: 'It will send once its book or shelf has been shared.',
  owner_only: 'Only the shelf’s owner can make this change.',
  child_limit: `An account can share up to ${MAX_CHILD_COUNT} children.`,
};

function describeRecord(library: Library, { shelfId, change }: RejectedChange): string {
  const childName = findChildShelf(library, shelfId)?.child.name ?? 'a child';
  switch (change.recordType) {
    case 'child':
    case 'shelf':
      return `The shelf for ${childName}`;
    case 'book':
      return change.record.title;
    case 'reading':
      return `A reading of ${findLiveBook(library, change.record.bookId)?.title ?? 'a deleted book'}`;
    case 'goal':
      return `A goal for ${childName}`;
    case 'externalCount':
      return `${formatCount(change.record.readingCount, 'reading')} counted elsewhere`;
  }
}

/** Lists the changes that the server refused. Each row opens the editor of its record. */
export function RejectedChanges(): ReactElement | null {
  const { store } = useApp();
  const navigation = useRootNavigation();
  const { openReadingSheet } = useReadingSheet();
  const library = useLibrary((current) => current);
  const rejections = useSyncStatus((status) => status.rejections);
  if (rejections.length === 0) return null;

  function openEditor({ shelfId, change: { recordType, record } }: RejectedChange): void {
    void selectShelf(store, shelfId);
    if (recordType === 'child' || recordType === 'shelf') {
      navigation.navigate('EditChild', { shelfId });
    } else if (recordType === 'book') {
      navigation.navigate('EditBook', { bookId: record.id });
    } else if (recordType === 'reading') {
      openReadingSheet({ bookId: record.bookId, readingId: record.id });
    } else if (recordType === 'externalCount' && record.bookId !== null) {
      navigation.navigate('BookDetail', { bookId: record.bookId });
    } else {
      navigation.popTo('Home', { screen: 'Goals' });
    }
  }

  const hiddenCount = rejections.length - MAX_ROW_COUNT;
  const footnote = 'These are safe on this phone, but your family can’t see them yet.';
  return (
    <ListGroup
      title="Not shared yet"
      footnote={
        hiddenCount > 0 ? `And ${formatCount(hiddenCount, 'other')}. ${footnote}` : footnote
      }
    >
      {rejections.slice(0, MAX_ROW_COUNT).map((rejection) => {
        const isEditable = !rejection.change.record.deleted;
        return (
          <ListRow
            key={getChangeKey(rejection.change)}
            title={describeRecord(library, rejection)}
            subtitle={REASONS[rejection.code]}
            leading={<Icon icon={CircleAlert} tone="warning" />}
            hasChevron={isEditable}
            onPress={isEditable ? () => openEditor(rejection) : undefined}
          />
        );
      })}
    </ListGroup>
  );
}
