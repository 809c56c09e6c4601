import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import type { Rejection } from './protocol.js';
import type { ShelfDraft } from './recordDraft.js';
import { type Change, createChange, groupIdsByType, RECORD_TYPES } from './records.js';
import { resolveChanges, type WriteContext } from './resolveChanges.js';
import { shelves } from './schema.js';
import { type ShelfHead, storeShelfHead } from './shelfHead.js';
import { deleteShelf } from './shelves.js';
import { type NewVersion, upsertVersions } from './upsertVersions.js';

/** The revisions after `after`, up to and including `last`. */
export interface RevisionRange {
  after: number;
  last: number;
}

export interface WriteResult {
  head: ShelfHead;
  /** The revisions that this write gave to sent records. */
  sentRange: RevisionRange;
  /** The stored version of each sent record that lost or was corrected. */
  corrections: Change[];
  rejections: Rejection[];
}

async function storeVersions(
  transaction: Queryable,
  head: ShelfHead,
  versions: NewVersion[],
): Promise<void> {
  const upserts = RECORD_TYPES.filter((recordType) => recordType !== 'shelf').map((recordType) => {
    const typeVersions = versions.filter((version) => version.recordType === recordType);
    return upsertVersions(transaction, recordType, typeVersions);
  });
  await Promise.all([...upserts, storeShelfHead(transaction, head)]);
  const shelf = versions.find(({ recordType }) => recordType === 'shelf');
  if (shelf) {
    const { record, revision, writerSessionId } = shelf;
    await transaction
      .update(shelves)
      .set({ ...record, updatedAt: new Date(record.updatedAt), revision, writerSessionId })
      .where(eq(shelves.id, head.shelfId));
  }
}

function listCorrections(draft: ShelfDraft, changes: Change[]): Change[] {
  return changes.flatMap(({ recordType, record }) => {
    const current = draft[recordType].getCurrent(record.id);
    return current && !isDeepStrictEqual(current, record) ? createChange(recordType, current) : [];
  });
}

/** Applies `changes` to a shelf whose row `context.transaction` has locked. */
export async function writeChanges(
  context: WriteContext,
  previousHead: ShelfHead,
  changes: Change[],
  now: Date,
): Promise<WriteResult> {
  const { transaction, shelfId } = context;
  const { draft, rejections } = await resolveChanges(context, changes);

  // Sent records take the first revisions, so that the response can skip them as one range.
  const sentIds = groupIdsByType(changes);
  const sentVersions: NewVersion[] = [];
  const otherVersions: NewVersion[] = [];
  for (const recordType of RECORD_TYPES) {
    for (const { record, writerSessionId } of draft[recordType].listNewVersions()) {
      const isSent = sentIds[recordType].has(record.id);
      const isFirstVersion = draft[recordType].getStored(record.id) === undefined;
      const version = { recordType, record, shelfId, writerSessionId, isFirstVersion, revision: 0 };
      (isSent ? sentVersions : otherVersions).push(version);
    }
  }
  const versions = [...sentVersions, ...otherVersions];
  versions.forEach((version, index) => (version.revision = previousHead.revision + index + 1));

  let head = previousHead;
  if (versions.length > 0) {
    head = { ...head, revision: head.revision + versions.length, writeId: randomUUID() };
    await storeVersions(transaction, head, versions);
  }
  if (draft.child.getCurrent(head.childId)?.deleted || draft.shelf.getCurrent(shelfId)?.deleted) {
    await deleteShelf(transaction, shelfId, now);
  }
  return {
    head,
    sentRange: { after: previousHead.revision, last: previousHead.revision + sentVersions.length },
    corrections: listCorrections(draft, changes),
    rejections,
  };
}
