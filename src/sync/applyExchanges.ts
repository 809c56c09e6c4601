import type { SyncResponse } from '@/api/sync';
import { getEarliestUpdatedAt } from '@/domain/commands/applyChanges';
import { findRecord, type Library } from '@/domain/library/library';
import { findFinalBookId } from '@/domain/library/mergeChain';
import type { RecordChange } from '@/domain/recordChange';

import { getChangeKey, isCurrentVersion, type LocalChange, storeChanges } from './localChanges';

/** One request and its response. */
export interface Exchange {
  sentChanges: LocalChange[];
  response: SyncResponse;
}

type BookEntryChange = RecordChange<'reading' | 'externalCount'>;

/** Only storage recovery gives a shelf or book another parent, which the server never accepts. */
function hasOtherLocalParent(library: Library, { recordType, record }: RecordChange): boolean {
  switch (recordType) {
    case 'shelf':
      return findRecord(library, 'shelf', record.id)?.childId !== record.childId;
    case 'book':
      return findRecord(library, 'book', record.id)?.shelfId !== record.shelfId;
    default:
      return false;
  }
}

function isBlockedByLocalEdit(library: Library, change: RecordChange): boolean {
  const isPending = findRecord(library, change.recordType, change.record.id)?.pending ?? false;
  return isPending && !hasOtherLocalParent(library, change);
}

/** The server's version of each record that the exchanges settled or received. */
function collectServerVersions(library: Library, exchanges: readonly Exchange[]): RecordChange[] {
  const versions = new Map<string, RecordChange>();
  const settledKeys = new Set<string>();
  for (const { sentChanges, response } of exchanges) {
    // After `owner_only`, the response holds the stored version, which undoes the deletion.
    const rejectedKeys = new Set(
      response.rejections
        .filter(({ code }) => code !== 'owner_only')
        .map(({ recordType, id }) => getChangeKey({ recordType, record: { id } })),
    );
    for (const change of sentChanges) {
      const key = getChangeKey(change);
      if (rejectedKeys.has(key) || !isCurrentVersion(library, change)) continue;
      settledKeys.add(key);
      versions.set(key, change);
    }
    for (const change of response.changes) versions.set(getChangeKey(change), change);
  }
  return [...versions]
    .filter(([key, change]) => settledKeys.has(key) || !isBlockedByLocalEdit(library, change))
    .map(([, change]) => change);
}

/** The readings and external counts that still point at a newly merged book, moved to its target. */
function listMovedEntries(library: Library, versions: RecordChange[]): BookEntryChange[] {
  return versions.flatMap(({ recordType, record }): BookEntryChange[] => {
    if (recordType !== 'book' || record.mergedIntoBookId === null) return [];
    const finalId = findFinalBookId(record.id, (id) => findRecord(library, 'book', id));
    // The target can be on a later page.
    const bookId = findRecord(library, 'book', finalId)?.mergedIntoBookId ?? finalId;
    return [
      ...(library.readingsByBookId.get(record.id) ?? []).map<BookEntryChange>((reading) => ({
        recordType: 'reading',
        record: { ...reading, bookId },
      })),
      ...(library.externalCountsByParentId.get(record.id) ?? []).map<BookEntryChange>((entry) => ({
        recordType: 'externalCount',
        record: { ...entry, bookId },
      })),
    ];
  });
}

function isNewToPhone(library: Library, change: RecordChange): change is BookEntryChange {
  if (change.recordType !== 'reading' && change.recordType !== 'externalCount') return false;
  const local = findRecord(library, change.recordType, change.record.id);
  return local?.updatedAt !== change.record.updatedAt || local.bookId !== change.record.bookId;
}

/**
 * The phone's half of the rule that a deletion never hides an unseen reading. The server judges a
 * deletion by the cursor that it is sent with, which from here on includes these entries.
 */
function listRestoredBooks(
  library: Library,
  newEntries: BookEntryChange[],
  unsentEntries: BookEntryChange[],
): RecordChange<'book'>[] {
  const collectBookIds = (entries: BookEntryChange[]): Set<string> =>
    new Set(entries.flatMap(({ record }) => (record.deleted ? [] : (record.bookId ?? []))));
  const idsWithUnsentEntries = collectBookIds(unsentEntries);
  return [...collectBookIds(newEntries)].flatMap((bookId) => {
    const book = findRecord(library, 'book', bookId);
    if (!book?.deleted || book.mergedIntoBookId !== null) return [];
    if (!book.pending && !idsWithUnsentEntries.has(bookId)) return [];
    const updatedAt = getEarliestUpdatedAt(book);
    return { recordType: 'book', record: { ...book, deleted: false, updatedAt } };
  });
}

/**
 * Replaces local records with the server's versions. A record stays pending if it was rejected,
 * was not sent yet, or was edited again while its request was in flight.
 */
export function applyExchanges(previous: Library, exchanges: readonly Exchange[]): Library {
  const versions = collectServerVersions(previous, exchanges);
  let library = storeChanges(previous, versions, false);

  const movedEntries = listMovedEntries(library, versions);
  const unsentEntries: BookEntryChange[] = [];
  const sentEntries: BookEntryChange[] = [];
  for (const entry of movedEntries) {
    const isPending = findRecord(library, entry.recordType, entry.record.id)?.pending;
    (isPending ? unsentEntries : sentEntries).push(entry);
  }
  library = storeChanges(storeChanges(library, sentEntries, false), unsentEntries, true);

  const newEntries = [
    ...versions.filter((change) => isNewToPhone(previous, change)),
    ...movedEntries,
  ];
  return storeChanges(library, listRestoredBooks(library, newEntries, unsentEntries), true);
}
