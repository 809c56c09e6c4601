import { getLibraryFingerprint } from '@/domain/backup/backupRules';
import type { BackupFile, SharedShelf } from '@/domain/backup/backupSchema';
import { parseBackup } from '@/domain/backup/parseBackup';
import { createBackupLibrary, restoreLibrary } from '@/domain/backup/restoreLibrary';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { findRecord, type Library } from '@/domain/library/library';
import { findChildShelf, listChildShelves } from '@/domain/library/queries';
import { erasePlaceholderBooks, removeEmptyPlaceholderShelves } from '@/state/placeholders';
import {
  accountDocument,
  excludedShelfIdsDocument,
  type ShelfConnection,
  shelfConnectionsDocument,
} from '@/state/sharingDocuments';
import { readDocument, type Snapshot, updateDocument } from '@/storage/snapshot';

/** A validated backup file. */
export interface Backup extends Pick<BackupFile, 'createdAt' | 'accountId' | 'sharedShelves'> {
  library: Library;
}

/** `replace` removes the phone's unshared records. `merge` keeps the later version of each. */
export type RestoreMode = 'replace' | 'merge';

function getAccountId(snapshot: Snapshot): string | null {
  return readDocument(snapshot, accountDocument)?.userId ?? null;
}

function listSharedShelves(snapshot: Snapshot): SharedShelf[] {
  const connections = readDocument(snapshot, shelfConnectionsDocument);
  return listChildShelves(snapshot.library).flatMap(({ shelf }) => {
    const connection = connections[shelf.id];
    if (!connection) return [];
    return [{ shelfId: shelf.id, accountId: connection.accountId, role: connection.role }];
  });
}

export function exportBackup(snapshot: Snapshot, now: Date): string {
  return serializeBackup(snapshot.library, {
    createdAt: now.toISOString(),
    accountId: getAccountId(snapshot),
    sharedShelves: listSharedShelves(snapshot),
  });
}

/** Throws a `RuleError` that names the cause if `text` is not a valid backup. */
export function readBackup(text: string): Backup {
  const file = parseBackup(text);
  const { createdAt, accountId, sharedShelves } = file;
  return { createdAt, accountId, sharedShelves, library: createBackupLibrary(file) };
}

export function getBackupFingerprint(backup: Omit<Backup, 'createdAt'>): string {
  const { library, accountId, sharedShelves } = backup;
  return [getLibraryFingerprint(library), accountId, sharedShelves.length].join('/');
}

/** Equals the fingerprint of a backup of `snapshot`. */
export function getSnapshotFingerprint(snapshot: Snapshot): string {
  return getBackupFingerprint({
    library: snapshot.library,
    accountId: getAccountId(snapshot),
    sharedShelves: listSharedShelves(snapshot),
  });
}

/** The shelves whose records on the phone can hold unsent changes or the family's newer ones. */
export function listMergedShelfIds(snapshot: Snapshot, backup: Backup): string[] {
  const accountId = getAccountId(snapshot);
  return Object.entries(readDocument(snapshot, shelfConnectionsDocument))
    .filter(([shelfId, connection]) => {
      const isOnlyFromBackup = connection.isRestored && connection.accountId !== accountId;
      // Restoring a child cancels a deletion of that child that has not synced yet.
      const isDeletionCanceled =
        !findChildShelf(snapshot.library, shelfId) && findChildShelf(backup.library, shelfId);
      return !isOnlyFromBackup && !isDeletionCanceled;
    })
    .map(([shelfId]) => shelfId);
}

function restoreConnections(
  snapshot: Snapshot,
  backup: Backup,
  keptShelfIds: ReadonlySet<string>,
): Record<string, ShelfConnection> {
  const connections: Record<string, ShelfConnection> = {};
  for (const { shelfId, accountId, role } of backup.sharedShelves) {
    if (!findRecord(backup.library, 'shelf', shelfId)) continue;
    connections[shelfId] = { accountId, role, cursor: null, isRestored: true };
  }
  // The phone's account and role are more recent than the backup's.
  const phoneConnections = readDocument(snapshot, shelfConnectionsDocument);
  for (const [shelfId, connection] of Object.entries(phoneConnections)) {
    if (findRecord(backup.library, 'shelf', shelfId)) {
      const isRestored = keptShelfIds.has(shelfId) ? connection.isRestored : true;
      connections[shelfId] = { ...connection, cursor: null, isRestored };
    } else if (keptShelfIds.has(shelfId)) {
      connections[shelfId] = connection;
    }
  }
  return connections;
}

/** Returns the phone's data after restoring `backup`. A synced shelf is merged in either mode. */
export function applyBackup(snapshot: Snapshot, backup: Backup, mode: RestoreMode): Snapshot {
  const keptShelfIds = new Set(listMergedShelfIds(snapshot, backup));
  if (mode === 'merge') {
    for (const { shelf } of listChildShelves(snapshot.library)) keptShelfIds.add(shelf.id);
  }
  const connections = restoreConnections(snapshot, backup, keptShelfIds);
  const readOnlyShelfIds = new Set(
    Object.keys(connections).filter((shelfId) => connections[shelfId]?.role === 'supporter'),
  );
  // A placeholder's readings may be unsent changes of a shared shelf, so they stay as orphans.
  const phoneLibrary = erasePlaceholderBooks(snapshot.library, keptShelfIds);
  const library = restoreLibrary(phoneLibrary, backup.library, {
    keptShelfIds,
    readOnlyShelfIds,
  });
  // A child who was never shared is uploaded only by the user's choice.
  const addedUnsharedIds = listChildShelves(library)
    .map(({ shelf }) => shelf.id)
    .filter((shelfId) => !connections[shelfId] && !findChildShelf(snapshot.library, shelfId));
  const next = updateDocument(
    { ...snapshot, library },
    shelfConnectionsDocument,
    () => connections,
  );
  return updateDocument(
    removeEmptyPlaceholderShelves(next),
    excludedShelfIdsDocument,
    (shelfIds) => [...new Set([...shelfIds, ...addedUnsharedIds])],
  );
}
