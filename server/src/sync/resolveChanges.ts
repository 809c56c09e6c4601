import { and, gt, not, sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { prepareStatement } from '../database/preparedStatement.js';
import type { Role } from '../sharing/roles.js';
import {
  addDetailsToTarget,
  findMergeTarget,
  loadMergeChains,
  mergeDuplicateBooks,
} from './mergeBooks.js';
import { createRejection, type Rejection } from './protocol.js';
import { createShelfDraft, type RecordDraft, type ShelfDraft } from './recordDraft.js';
import { buildLookupByIds, isAnyOf } from './recordQueries.js';
import {
  type Book,
  type Change,
  groupIdsByType,
  listRecordsOfType,
  RECORD_TYPES,
  type RecordsByType,
  type RecordType,
} from './records.js';
import { books, externalCounts, readings } from './schema.js';

export interface WriteContext {
  transaction: Queryable;
  shelfId: string;
  childId: string;
  sessionId: string;
  role: Role;
  /** The revision of the request's cursor. The phone has received every version up to it. */
  receivedRevision: number;
}

export interface Resolution {
  draft: ShelfDraft;
  rejections: Rejection[];
}

function belongsToShelf({ shelfId, childId }: WriteContext, change: Change): boolean {
  switch (change.recordType) {
    case 'child':
      return change.record.id === childId;
    case 'shelf':
      return change.record.id === shelfId && change.record.childId === childId;
    case 'reading':
      return true;
    default:
      return change.record.shelfId === shelfId;
  }
}

function getBookId({ record }: Change): string | null {
  return 'bookId' in record ? record.bookId : null;
}

function findRejection(
  context: WriteContext,
  draft: ShelfDraft,
  liveBookIds: Set<string>,
  change: Change,
): Rejection | null {
  const { recordType, record } = change;
  const bookId = getBookId(change);
  if (
    !belongsToShelf(context, change) ||
    draft[recordType].isOnAnotherShelf(record.id) ||
    (bookId !== null && draft.book.isOnAnotherShelf(bookId))
  ) {
    return createRejection(change, 'wrong_shelf', `The record is not on shelf ${context.shelfId}.`);
  }
  if (bookId !== null && !liveBookIds.has(bookId) && !draft.book.getCurrent(bookId)) {
    return createRejection(change, 'missing_parent', `Book ${bookId} is not on the server.`);
  }
  const deletesShelf = record.deleted && (recordType === 'child' || recordType === 'shelf');
  if (deletesShelf && context.role !== 'owner') {
    return createRejection(change, 'owner_only', `Only the owner can delete the ${recordType}.`);
  }
  return null;
}

const selectLiveBookIds = prepareStatement<{ ids: string[]; shelfId: string }, { id: string }>(
  'select_live_book_ids',
  sql`
    select id from (${buildLookupByIds(sql`select id, shelf_id, deleted from ${books}`)}) as book
    where shelf_id = ${sql.placeholder('shelfId')} and not deleted`,
);

async function findLiveBookIds(
  { transaction, shelfId }: WriteContext,
  bookIds: string[],
): Promise<Set<string>> {
  if (bookIds.length === 0) return new Set();
  const { rows } = await selectLiveBookIds(transaction, { ids: [...new Set(bookIds)], shelfId });
  return new Set(rows.map(({ id }) => id));
}

/** The added millisecond makes the restored version win over the deletion everywhere. */
function restoreBook(draft: RecordDraft<'book'>, book: Book): void {
  const updatedAt = new Date(Date.parse(book.updatedAt) + 1).toISOString();
  draft.correct({ ...book, deleted: false, updatedAt });
}

/** Finds the books that have a live reading or external count that the phone has not received. */
async function findBookIdsWithUnseenRecords(
  { transaction, sessionId, receivedRevision }: WriteContext,
  bookIds: string[],
): Promise<Set<string | null>> {
  const foundIds = new Set<string | null>();
  if (bookIds.length === 0) return foundIds;
  for (const table of [readings, externalCounts]) {
    const rows = await transaction
      .selectDistinct({ bookId: table.bookId })
      .from(table)
      .where(
        and(
          isAnyOf(table.bookId, bookIds),
          not(table.deleted),
          gt(table.revision, receivedRevision),
          sql`${table.writerSessionId} is distinct from ${sessionId}`,
        ),
      );
    rows.forEach(({ bookId }) => foundIds.add(bookId));
  }
  return foundIds;
}

async function resolveBooks(
  context: WriteContext,
  draft: RecordDraft<'book'>,
  sentBooks: Book[],
): Promise<void> {
  const deletedBooks: Book[] = [];
  const editsOfMergedBooks: Book[] = [];
  for (const sent of sentBooks.filter((book) => draft.isNewer(book))) {
    const stored = draft.getStored(sent.id);
    const book = { ...sent, mergedIntoBookId: stored?.mergedIntoBookId ?? null };
    if (book.mergedIntoBookId === null) {
      draft.accept(book, context.sessionId);
      if (book.deleted && stored?.deleted === false) deletedBooks.push(book);
    } else {
      draft.correct({ ...book, deleted: true });
      if (!book.deleted) editsOfMergedBooks.push(book);
    }
  }

  const deletedIds = deletedBooks.map(({ id }) => id);
  const keptIds = await findBookIdsWithUnseenRecords(context, deletedIds);
  deletedBooks.filter(({ id }) => keptIds.has(id)).forEach((book) => restoreBook(draft, book));
  editsOfMergedBooks.forEach((book) => addDetailsToTarget(draft, book));
}

function resolveBookEntries<Type extends 'reading' | 'externalCount'>(
  { sessionId }: WriteContext,
  draft: ShelfDraft,
  recordType: Type,
  sentRecords: RecordsByType[Type][],
): void {
  const entries: RecordDraft<Type> = draft[recordType];
  for (const record of sentRecords.filter((sent) => entries.isNewer(sent))) {
    const book = record.bookId === null ? undefined : findMergeTarget(draft.book, record.bookId);
    const isMoved = book !== undefined && book.id !== record.bookId;
    if (isMoved) entries.correct({ ...record, bookId: book.id });
    else entries.accept(record, sessionId);

    if (!book?.deleted || record.deleted) continue;
    // A phone that deleted this very book knew of the record when it did.
    const isOwnDeletion = !isMoved && draft.book.getWriterSessionId(book.id) === sessionId;
    if (!isOwnDeletion) restoreBook(draft.book, book);
  }
}

function resolveByUpdatedAt<Type extends RecordType>(
  { sessionId }: WriteContext,
  draft: RecordDraft<Type>,
  sentRecords: RecordsByType[Type][],
): void {
  for (const record of sentRecords) if (draft.isNewer(record)) draft.accept(record, sessionId);
}

/** Decides the new version of each record. It reads the locked shelf and writes nothing. */
export async function resolveChanges(
  context: WriteContext,
  changes: Change[],
): Promise<Resolution> {
  const draft = createShelfDraft(context.transaction, context.shelfId);
  const sentIds = groupIdsByType(changes);
  const referencedBookIds = changes.flatMap((change) => getBookId(change) ?? []);
  const [liveBookIds] = await Promise.all([
    // A live book needs neither a merge followed nor restoring, so the draft does not load it.
    findLiveBookIds(context, referencedBookIds),
    ...RECORD_TYPES.map((recordType) => draft[recordType].loadByIds([...sentIds[recordType]])),
  ]);
  const mergeTargetIds = draft.book.listCurrent().flatMap((book) => book.mergedIntoBookId ?? []);
  const otherBookIds = referencedBookIds.filter((id) => !liveBookIds.has(id));
  await loadMergeChains(draft.book, [...mergeTargetIds, ...otherBookIds]);

  const rejections: Rejection[] = [];
  function takeValidRecords<Type extends RecordType>(recordType: Type): RecordsByType[Type][] {
    const validChanges = changes.filter((change) => {
      if (change.recordType !== recordType) return false;
      const rejection = findRejection(context, draft, liveBookIds, change);
      if (rejection) rejections.push(rejection);
      return rejection === null;
    });
    return listRecordsOfType(validChanges, recordType);
  }

  resolveByUpdatedAt(context, draft.child, takeValidRecords('child'));
  resolveByUpdatedAt(context, draft.shelf, takeValidRecords('shelf'));
  resolveByUpdatedAt(context, draft.goal, takeValidRecords('goal'));
  await resolveBooks(context, draft.book, takeValidRecords('book'));
  resolveBookEntries(context, draft, 'reading', takeValidRecords('reading'));
  resolveBookEntries(context, draft, 'externalCount', takeValidRecords('externalCount'));
  await mergeDuplicateBooks(draft, context.shelfId);
  return { draft, rejections };
}
