import type { Session } from '../accounts/authenticateToken.js';
import type { Queryable } from '../database/connection.js';
import type { CoreDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { authorizeShelf } from '../sharing/authorizeShelf.js';
import type { Role } from '../sharing/roles.js';
import { createUnknownCursorError, findCursorRevision, formatCursor } from './cursor.js';
import {
  createRejection,
  parseChanges,
  type Rejection,
  type SyncRequest,
  type SyncResponse,
} from './protocol.js';
import { readPage } from './readPage.js';
import { type Change, groupIdsByType, listRecordsOfType, SCHEMA_VERSION } from './records.js';
import { findShelfHead, lockShelf, type ShelfHead } from './shelfHead.js';
import { createShelf, isShelfDeleted, MAX_OWNED_SHELF_COUNT } from './shelves.js';
import { writeChanges, type WriteResult } from './writeChanges.js';

interface Access {
  head: ShelfHead;
  role: Role;
  receivedRevision: number;
}

type Outcome =
  (WriteResult & { receivedRevision: number }) | { head: null; rejections: Rejection[] };

function assertSchemaVersion(schemaVersion: number): void {
  if (schemaVersion === SCHEMA_VERSION) return;
  const message = `schemaVersion is ${schemaVersion}; the server requires ${SCHEMA_VERSION}.`;
  throw schemaVersion < SCHEMA_VERSION
    ? new ApiError(426, 'update_required', message)
    : new ApiError(400, 'unsupported_schema_version', message);
}

async function checkAccess(
  database: Queryable,
  session: Session,
  request: SyncRequest,
  head: ShelfHead | undefined,
): Promise<Access> {
  const { shelfId, cursor, changes } = request;
  if (head === undefined && cursor !== null && !(await isShelfDeleted(database, shelfId))) {
    throw createUnknownCursorError();
  }
  const minimumRole = changes.length > 0 ? 'partner' : 'supporter';
  const [role, receivedRevision] = await Promise.all([
    authorizeShelf(database, session.userId, shelfId, minimumRole),
    head ? findCursorRevision(database, head, cursor) : null,
  ]);
  // The shelf was created after `head` was read. The phone's retry finds it.
  if (head === undefined) {
    throw new ApiError(503, 'try_again', `Shelf ${shelfId} is being created.`);
  }
  if (receivedRevision === null) throw createUnknownCursorError();
  return { head, role, receivedRevision };
}

/** Creates the shelf from its child and shelf records, or rejects every change. */
async function createSentShelf(
  transaction: Queryable,
  session: Session,
  shelfId: string,
  changes: Change[],
  now: Date,
): Promise<Rejection[] | null> {
  const shelf = listRecordsOfType(changes, 'shelf').find(({ id }) => id === shelfId);
  if (!shelf || !listRecordsOfType(changes, 'child').some(({ id }) => id === shelf.childId)) {
    const message = 'A new shelf requires its valid child and shelf records in the same request.';
    return changes.map((change) => createRejection(change, 'missing_parent', message));
  }
  if (await createShelf(transaction, shelf, session.userId, now)) return null;
  const message = `An account can own at most ${MAX_OWNED_SHELF_COUNT} shelves.`;
  return changes.map((change) => createRejection(change, 'child_limit', message));
}

async function pushChanges(
  transaction: Queryable,
  session: Session,
  request: SyncRequest,
  changes: Change[],
  now: Date,
): Promise<Outcome> {
  const { shelfId } = request;
  let lockedHead = await lockShelf(transaction, shelfId);
  if (!lockedHead && request.cursor === null && !(await isShelfDeleted(transaction, shelfId))) {
    const rejections = await createSentShelf(transaction, session, shelfId, changes, now);
    if (rejections) return { head: null, rejections };
    lockedHead = await lockShelf(transaction, shelfId);
  }
  const { head, role, receivedRevision } = await checkAccess(
    transaction,
    session,
    request,
    lockedHead,
  );
  const { childId } = head;
  const context = { transaction, shelfId, childId, sessionId: session.id, role, receivedRevision };
  return { ...(await writeChanges(context, head, changes, now)), receivedRevision };
}

async function preparePull(
  database: Queryable,
  session: Session,
  request: SyncRequest,
): Promise<Outcome> {
  const foundHead = await findShelfHead(database, request.shelfId);
  const { head, receivedRevision } = await checkAccess(database, session, request, foundHead);
  const sentRange = { after: head.revision, last: head.revision };
  return { head, receivedRevision, sentRange, corrections: [], rejections: [] };
}

/** Stores a phone's changes in one transaction and returns the next page of others' changes. */
export async function syncShelf(
  { database, clock }: CoreDependencies,
  session: Session,
  request: SyncRequest,
): Promise<SyncResponse> {
  assertSchemaVersion(request.schemaVersion);
  const parsed = parseChanges(request.changes);
  const outcome =
    request.changes.length === 0
      ? await preparePull(database, session, request)
      : await database.transaction((transaction) =>
          pushChanges(transaction, session, request, parsed.changes, clock.now()),
        );
  const rejections = [...parsed.rejections, ...outcome.rejections];
  if (outcome.head === null) {
    return { cursor: null, revision: 0, changes: [], rejections, hasMore: false };
  }

  const { head, corrections } = outcome;
  const page = await readPage(database, {
    shelfId: head.shelfId,
    range: { after: outcome.receivedRevision, last: head.revision },
    skippedRange: outcome.sentRange,
    reservedChanges: corrections,
  });
  const sentIds = groupIdsByType(parsed.changes);
  const changesOfOthers = page.changes.filter(
    ({ recordType, record }) => !sentIds[recordType].has(record.id),
  );
  return {
    cursor: formatCursor(page.revision, head.writeId),
    revision: page.revision,
    changes: [...corrections, ...changesOfOthers],
    rejections,
    hasMore: page.revision < head.revision,
  };
}
