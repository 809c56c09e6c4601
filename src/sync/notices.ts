import { compareText } from '@/domain/compareText';
import type { DateFormatter } from '@/domain/dateFormatter';
import { formatCount } from '@/domain/formatCount';
import { findRecord, type Library } from '@/domain/library/library';
import type { RecordChange } from '@/domain/recordChange';
import type { Reading } from '@/domain/records';
import type { LibraryStore } from '@/state/libraryStore';
import {
  readDocument,
  type Snapshot,
  type StoredDocument,
  updateDocument,
} from '@/storage/snapshot';

import { findChild } from './localChanges';

/** For all notices together, which keeps their document under the storage's 2 MB limit. */
const MAX_TEXT_LENGTH = 300_000;

export type ShelfNoticeKind =
  /** The member became a supporter, and their unsent changes were dropped. */
  | 'readOnly'
  | 'memberRemoved'
  | 'shelfDeleted'
  /** The member left before some of their readings were sent. */
  | 'shelfLeft'
  /** The shelf is deleted on the server, and the phone kept its records as a new child. */
  | 'keptAsCopy';

export interface ShelfNotice {
  id: string;
  kind: ShelfNoticeKind;
  childName: string;
  droppedReadingCount: number;
  /** One line for each dropped reading, for the share sheet. Empty if none was dropped. */
  droppedReadingsText: string;
}

/** `signedOut`: the server no longer accepts this phone's session. */
export type SyncNotice = ShelfNotice | { id: string; kind: 'signedOut' };

/** What sync changed without the user asking, oldest first. A notice stays until dismissed. */
export const syncNoticesDocument: StoredDocument<readonly SyncNotice[]> = {
  name: 'syncNotices',
  defaultValue: [],
};

export interface NoticeDependencies {
  createId: () => string;
  dateFormatter: DateFormatter;
}

function formatReading(library: Library, reading: Reading, formatter: DateFormatter): string {
  const readAt = new Date(reading.readAt);
  return [
    `${formatter.formatShortDate(readAt)}, ${formatter.formatTime(readAt)}`,
    findRecord(library, 'book', reading.bookId)?.title,
    reading.mood && `Mood ${reading.mood} of 5`,
    reading.comment,
  ]
    .filter(Boolean)
    .join(' · ');
}

function joinLines(lines: string[], maxLength: number): string {
  let length = 0;
  const keptLines = lines.filter((line) => (length += line.length + 1) <= maxLength);
  const omittedCount = lines.length - keptLines.length;
  if (omittedCount > 0) keptLines.push(`…and ${formatCount(omittedCount, 'earlier reading')}`);
  return keptLines.join('\n');
}

export function listLiveReadings(changes: readonly RecordChange[]): Reading[] {
  return changes.flatMap(({ recordType, record }) =>
    recordType === 'reading' && !record.deleted ? record : [],
  );
}

/** `snapshot` must still hold the shelf. */
export function addShelfNotice(
  snapshot: Snapshot,
  { createId, dateFormatter }: NoticeDependencies,
  {
    kind,
    shelfId,
    droppedReadings,
  }: { kind: ShelfNoticeKind; shelfId: string; droppedReadings: Reading[] },
): Snapshot {
  const child = findChild(snapshot.library, shelfId);
  if (!child) return snapshot;
  const usedLength = readDocument(snapshot, syncNoticesDocument).reduce(
    (sum, notice) => sum + (notice.kind === 'signedOut' ? 0 : notice.droppedReadingsText.length),
    0,
  );
  const lines = [...droppedReadings]
    .sort((first, second) => compareText(second.readAt, first.readAt))
    .map((reading) => formatReading(snapshot.library, reading, dateFormatter));
  const notice: ShelfNotice = {
    id: createId(),
    kind,
    childName: child.name,
    droppedReadingCount: lines.length,
    droppedReadingsText: joinLines(lines, MAX_TEXT_LENGTH - usedLength),
  };
  return updateDocument(snapshot, syncNoticesDocument, (notices) => [...notices, notice]);
}

export function dismissNotice(store: LibraryStore, noticeId: string): Promise<boolean> {
  return store.writeDocument(syncNoticesDocument, (notices) =>
    notices.filter(({ id }) => id !== noticeId),
  );
}
