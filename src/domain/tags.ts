import { compareText } from './compareText';
import { memoizeByReference } from './memoizeByReference';
import type { Book } from './records';

export interface TagSummary {
  tag: string;
  bookCount: number;
}

/** Tags with the same key are one tag. */
export function getTagKey(tag: string): string {
  return tag.trim().toLowerCase();
}

export function isSameTag(first: string, second: string): boolean {
  return getTagKey(first) === getTagKey(second);
}

/** Trims and deduplicates `tags`. A tag that is in `existingTags` takes the existing spelling. */
export function normalizeTags(
  tags: readonly string[],
  existingTags: readonly string[] = [],
): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of tags) {
    const key = getTagKey(tag);
    if (key === '' || tagsByKey.has(key)) continue;
    tagsByKey.set(key, existingTags.find((existing) => getTagKey(existing) === key) ?? tag.trim());
  }
  return [...tagsByKey.values()];
}

/** Lists the tags of `books`, the most used first. */
export const summarizeTags = memoizeByReference((books: readonly Book[]): TagSummary[] => {
  const summariesByKey = new Map<string, TagSummary>();
  for (const book of books) {
    for (const tag of book.tags) {
      const key = getTagKey(tag);
      const summary = summariesByKey.get(key);
      if (summary) summary.bookCount += 1;
      else summariesByKey.set(key, { tag, bookCount: 1 });
    }
  }
  return [...summariesByKey.values()].sort(
    (first, second) =>
      second.bookCount - first.bookCount ||
      compareText(getTagKey(first.tag), getTagKey(second.tag)),
  );
});
