import type { Library } from '../library/library';
import { listBooks } from '../library/queries';
import type { RecordChange } from '../recordChange';
import { isSameTag, normalizeTags, summarizeTags } from '../tags';
import type { CommandContext } from './command';

interface TagSelection {
  shelfIds: readonly string[];
  tag: string;
}

function replaceTag(
  library: Library,
  { shelfIds, tag }: TagSelection,
  replacements: readonly string[],
): RecordChange[] {
  return shelfIds
    .flatMap((shelfId) => listBooks(library, shelfId))
    .filter((book) => book.tags.some((bookTag) => isSameTag(bookTag, tag)))
    .map((book) => {
      const tags = book.tags.flatMap((bookTag) =>
        isSameTag(bookTag, tag) ? replacements : bookTag,
      );
      return { recordType: 'book', record: { ...book, tags: normalizeTags(tags) } };
    });
}

/** Renaming a tag to another existing tag merges the two. */
export function renameTag(
  { library }: CommandContext,
  input: TagSelection & { newTag: string },
): RecordChange[] {
  const otherTags = summarizeTags(input.shelfIds.flatMap((shelfId) => listBooks(library, shelfId)))
    .map(({ tag }) => tag)
    .filter((tag) => !isSameTag(tag, input.tag));
  return replaceTag(library, input, normalizeTags([input.newTag], otherTags));
}

export function removeTag({ library }: CommandContext, input: TagSelection): RecordChange[] {
  return replaceTag(library, input, []);
}
