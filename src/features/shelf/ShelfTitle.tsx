import type { ReactElement } from 'react';

import { ScreenTitle } from '@/components/ScreenTitle';
import { formatCount } from '@/domain/formatCount';
import { listBooks } from '@/domain/library/queries';
import { getShelfTotal } from '@/domain/totals';
import { useCanEditShelf, useLibrary } from '@/state/hooks';

export function ShelfTitle({ shelfId }: { shelfId: string }): ReactElement {
  const bookCount = useLibrary((library) => listBooks(library, shelfId, 'read').length);
  const total = useLibrary((library) => getShelfTotal(library, shelfId));
  const canEdit = useCanEditShelf(shelfId);
  const captionParts = [
    bookCount === 0 ? 'No books yet' : formatCount(bookCount, 'book'),
    bookCount + total > 0 && formatCount(total, 'reading'),
    !canEdit && 'read-only',
  ];
  return <ScreenTitle title="Shelf" caption={captionParts.filter(Boolean).join(' · ')} />;
}
