import type { LocalRecordLists } from '@/domain/library/library';
import type { LocalRecord } from '@/domain/library/recordTable';

import {
  buildBook,
  buildChild,
  buildExternalCount,
  buildGoal,
  buildReading,
  buildShelf,
  buildSnapshot,
} from '../../../dev/sampleData/recordBuilders';

export const child = buildChild();
export const shelf = buildShelf({ childId: child.id });
export const book = buildTitledBook('Moon');

/** `localTime` has no offset, such as `2026-06-15T19:30`, and is read in the current time zone. */
export function toInstant(localTime: string) {
  return new Date(localTime).toISOString();
}

export function buildTitledBook(title: string, fields: Partial<LocalRecord<'book'>> = {}) {
  return buildBook({ shelfId: shelf.id, title, ...fields });
}

export function buildReadings(count: number, localTime: string, bookId = book.id) {
  return Array.from({ length: count }, () =>
    buildReading({ bookId, readAt: toInstant(localTime) }),
  );
}

export function buildCountEntry(
  readingCount: number,
  localTime: string,
  bookId: string | null = null,
) {
  return buildExternalCount({
    shelfId: shelf.id,
    bookId,
    readingCount,
    enteredAt: toInstant(localTime),
  });
}

/** By default, 100 readings in June 2026. */
export function buildJuneGoal(fields: Partial<LocalRecord<'goal'>> = {}) {
  return buildGoal({
    shelfId: shelf.id,
    target: 100,
    startDate: '2026-06-01',
    deadline: '2026-06-30',
    createdAt: toInstant('2026-06-01T09:00'),
    ...fields,
  });
}

/** Hana's shelf with the book "Moon", unless `records` replaces them. */
export function buildShelfRecords(records: LocalRecordLists = {}): LocalRecordLists {
  return { child: [child], shelf: [shelf], book: [book], ...records };
}

export function buildLibrary(records: LocalRecordLists = {}) {
  return buildSnapshot(buildShelfRecords(records)).library;
}
