import { assertWithinRecordLimits } from '@/domain/commands/applyChanges';
import { RuleError } from '@/domain/RuleError';
import { type Snapshot, updateDocument } from '@/storage/snapshot';

import {
  isBackupSuggestionClosedDocument,
  type UndoPoint,
  undoPointsDocument,
} from './backupDocuments';
import { applyBackup, type Backup, type RestoreMode } from './backupSnapshot';
import { MAX_UNDO_POINT_COUNT, saveUndoPoint, type UndoDependencies } from './undoPoints';

function createStorageError(): RuleError {
  return new RuleError('This phone couldn’t save the records. Free up some space and try again.');
}

function addUndoPoint(snapshot: Snapshot, undoPoint: UndoPoint | null): Snapshot {
  if (!undoPoint) return snapshot;
  return updateDocument(snapshot, undoPointsDocument, (undoPoints) =>
    [undoPoint, ...undoPoints].slice(0, MAX_UNDO_POINT_COUNT),
  );
}

/**
 * Saves an undo point and then stores `backup` in one transaction. If either step fails, it
 * rejects with a `RuleError` and the phone's records are unchanged.
 */
export async function replaceRecords(
  app: UndoDependencies,
  backup: Backup,
  mode: RestoreMode,
): Promise<UndoPoint | null> {
  const { store } = app;
  const undoPoint = await saveUndoPoint(app, backup).catch(() => {
    throw createStorageError();
  });

  const previous = store.getState();
  const restored = addUndoPoint(applyBackup(previous, backup, mode), undoPoint);
  const next = updateDocument(restored, isBackupSuggestionClosedDocument, () => true);
  assertWithinRecordLimits(previous.library, next.library);
  if (await store.writeSnapshot(() => next)) return undoPoint;

  await store.writeSnapshot(() => previous);
  throw createStorageError();
}
