import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { listBooks } from '@/domain/library/queries';
import { summarizeTags, type TagSummary } from '@/domain/tags';
import { useLibraryState } from '@/state/hooks';
import { listEditableChildShelves } from '@/state/shelfActions';

/** The tags on all shelves that this user can write to, the most used first. */
export function useAllTags(): TagSummary[] {
  const booksByShelf = useLibraryState(
    useShallow((state) =>
      listEditableChildShelves(state).map(({ shelf }) => listBooks(state.library, shelf.id)),
    ),
  );
  return useMemo(() => summarizeTags(booksByShelf.flat()), [booksByShelf]);
}
