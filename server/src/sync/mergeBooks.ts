import { isDeepStrictEqual } from 'node:util';

import { and, eq, not } from 'drizzle-orm';

import type { RecordDraft, ShelfDraft } from './recordDraft.js';
import { isAnyOf, recordTables } from './recordQueries.js';
import { type Book, MAX_TAG_COUNT } from './records.js';
import { books } from './schema.js';

/** Reads the books with `bookIds` and every book that they were merged into. */
export async function loadMergeChains(
  draft: RecordDraft<'book'>,
  bookIds: string[],
): Promise<void> {
  let ids = bookIds;
  while (ids.length > 0) {
    await draft.loadByIds(ids);
    ids = ids.flatMap((id) => draft.getCurrent(id)?.mergedIntoBookId ?? []);
  }
}

/** Returns the book itself unless it was merged. Its merge chain must be loaded. */
export function findMergeTarget(draft: RecordDraft<'book'>, bookId: string): Book | undefined {
  let book = draft.getCurrent(bookId);
  while (book?.mergedIntoBookId) book = draft.getCurrent(book.mergedIntoBookId);
  return book;
}

function uniteTags(targetTags: string[], sourceTags: string[]): string[] {
  const targetKeys = new Set(targetTags.map((tag) => tag.trim().toLowerCase()));
  const addedTags = sourceTags.filter((tag) => !targetKeys.has(tag.trim().toLowerCase()));
  return [...targetTags, ...addedTags].slice(0, MAX_TAG_COUNT);
}

/** Adds the tags of `source`, its list if that is the read list, and the details that the target lacks. */
export function addDetailsToTarget(draft: RecordDraft<'book'>, source: Book): void {
  const target = findMergeTarget(draft, source.id);
  if (target === undefined) throw new Error(`The merge target of book ${source.id} is not loaded.`);
  const merged: Book = {
    ...target,
    list: source.list === 'read' ? 'read' : target.list,
    tags: uniteTags(target.tags, source.tags),
    author: target.author ?? source.author,
    publisher: target.publisher ?? source.publisher,
    coverUrl: target.coverUrl ?? source.coverUrl,
    coverPhotoId: target.coverPhotoId ?? source.coverPhotoId,
    note: target.note ?? source.note,
  };
  if (!isDeepStrictEqual(merged, target)) draft.correct(merged);
}

async function moveToMergeTargets<Type extends 'reading' | 'externalCount'>(
  draft: RecordDraft<Type>,
  targetIdsBySourceId: Map<string, string>,
): Promise<void> {
  await draft.load(isAnyOf(recordTables[draft.recordType].bookId, [...targetIdsBySourceId.keys()]));
  for (const record of draft.listCurrent()) {
    const bookId = record.bookId === null ? undefined : targetIdsBySourceId.get(record.bookId);
    if (bookId !== undefined) draft.correct({ ...record, bookId });
  }
}

/** Leaves one live book for each ISBN: the one that held it before this write, else the first. */
export async function mergeDuplicateBooks(draft: ShelfDraft, shelfId: string): Promise<void> {
  function heldIsbnBefore(book: Book): boolean {
    const stored = draft.book.getStored(book.id);
    return stored !== undefined && !stored.deleted && stored.isbn === book.isbn;
  }

  const claimedIsbns = draft.book
    .listNewVersions()
    .flatMap(({ record }) => (record.deleted || heldIsbnBefore(record) ? [] : (record.isbn ?? [])));
  if (claimedIsbns.length === 0) return;
  await draft.book.load(
    and(eq(books.shelfId, shelfId), isAnyOf(books.isbn, claimedIsbns), not(books.deleted)),
  );

  const liveBooks = draft.book.listCurrent().filter((book) => !book.deleted);
  const targetIdsByIsbn = new Map(
    liveBooks.filter(heldIsbnBefore).map(({ isbn, id }) => [isbn, id]),
  );
  const targetIdsBySourceId = new Map<string, string>();
  for (const book of liveBooks) {
    if (book.isbn === null) continue;
    const targetId = targetIdsByIsbn.get(book.isbn) ?? book.id;
    targetIdsByIsbn.set(book.isbn, targetId);
    if (targetId === book.id) continue;
    draft.book.correct({ ...book, deleted: true, mergedIntoBookId: targetId });
    addDetailsToTarget(draft.book, book);
    targetIdsBySourceId.set(book.id, targetId);
  }

  if (targetIdsBySourceId.size === 0) return;
  await moveToMergeTargets(draft.reading, targetIdsBySourceId);
  await moveToMergeTargets(draft.externalCount, targetIdsBySourceId);
}
