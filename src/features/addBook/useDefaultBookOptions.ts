import type { z } from 'zod';

import type { bookOptionsFormSchema } from '@/domain/fieldSchemas';
import type { BookList } from '@/domain/records';
import { isSameTag } from '@/domain/tags';
import { useAllTags } from '@/features/tags/useAllTags';
import { useDocument, useEditableSiblings, useSelectedChildShelf } from '@/state/hooks';
import { addBookPreferencesDocument } from '@/state/preferences';

export type BookOptionValues = z.input<typeof bookOptionsFormSchema>;

/** The list, tags and children of the previous book. `list` overrides the remembered one. */
export function useDefaultBookOptions(list: BookList | undefined): BookOptionValues {
  const { shelf } = useSelectedChildShelf();
  const previous = useDocument(addBookPreferencesDocument);
  const existingTags = useAllTags();
  const siblingShelfIds = useEditableSiblings(shelf.id)
    .map((sibling) => sibling.shelf.id)
    .filter((shelfId) => previous.shelfIds.includes(shelfId));
  return {
    list: list ?? previous.list,
    tags: previous.tags.filter((tag) => existingTags.some((other) => isSameTag(other.tag, tag))),
    siblingShelfIds: previous.shelfIds.includes(shelf.id) ? siblingShelfIds : [],
    note: '',
    coverPhotoId: null,
  };
}
