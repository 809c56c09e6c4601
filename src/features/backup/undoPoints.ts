import { differenceInDays } from 'date-fns/differenceInDays';
import { v4 as createUuid } from 'uuid';

import { getBackupCounts } from '@/domain/backup/backupCounts';
import { listPhotoIds } from '@/domain/backup/backupRules';
import type { FileLocation, FileStore } from '@/services/FileStore';
import type { Services } from '@/services/Services';
import type { LibraryStore } from '@/state/libraryStore';
import type { PhotoStore } from '@/state/photoStore';
import { readDocument } from '@/storage/snapshot';

import { type UndoPoint, undoPointsDocument } from './backupDocuments';
import { type Backup, exportBackup } from './backupSnapshot';

// The files of an undo point are `undo/<id>.json` and `undo/<id>.<photoId>.jpg`. Each point has
// its own, so an interrupted restore never damages an earlier point.

export const UNDO_RETENTION_DAYS = 30;
export const MAX_UNDO_POINT_COUNT = 3;

export interface UndoDependencies {
  store: LibraryStore;
  photoStore: PhotoStore;
  services: Pick<Services, 'fileStore' | 'getNow'>;
}

const UNDO_DIRECTORY: FileLocation = { directory: 'documents', name: 'undo' };

function getUndoLocation(fileName: string): FileLocation {
  return { ...UNDO_DIRECTORY, name: `${UNDO_DIRECTORY.name}/${fileName}` };
}

/**
 * Saves the phone's records, and the photos that `backup` does not use, since a photo without a
 * book is erased. Returns null on a phone without a child.
 */
export async function saveUndoPoint(
  { store, photoStore, services }: UndoDependencies,
  backup: Backup,
): Promise<UndoPoint | null> {
  const { fileStore, getNow } = services;
  const snapshot = store.getState();
  const counts = getBackupCounts(snapshot.library);
  if (counts.childCount === 0) return null;

  const id = createUuid();
  const now = getNow();
  await fileStore.writeText(getUndoLocation(`${id}.json`), exportBackup(snapshot, now));
  const backupPhotoIds = new Set(listPhotoIds(backup.library));
  for (const photoId of listPhotoIds(snapshot.library)) {
    if (backupPhotoIds.has(photoId) || !photoStore.hasPhoto(photoId)) continue;
    const bytes = await photoStore.readPhoto(photoId);
    await fileStore.writeBytes(getUndoLocation(`${id}.${photoId}.jpg`), bytes);
  }
  return { ...counts, id, createdAt: now.toISOString() };
}

export function readUndoPoint(fileStore: FileStore, undoPoint: UndoPoint): Promise<string> {
  return fileStore.readText(getUndoLocation(`${undoPoint.id}.json`));
}

/** Copies back each photo that a book on the phone uses and any undo point holds. */
export async function restoreUndoPhotos({
  store,
  photoStore,
  services,
}: UndoDependencies): Promise<void> {
  const { fileStore } = services;
  const photoIds = new Set(listPhotoIds(store.getState().library));
  for (const fileName of await fileStore.listFileNames(UNDO_DIRECTORY)) {
    const [, photoId = ''] = fileName.split('.');
    if (!photoIds.has(photoId)) continue;
    await photoStore.savePhoto(photoId, await fileStore.readBytes(getUndoLocation(fileName)));
  }
}

/** Also deletes the files of points that are no longer listed. Do not call it during a restore. */
export async function deleteExpiredUndoPoints({
  store,
  services,
}: UndoDependencies): Promise<void> {
  const { fileStore, getNow } = services;
  const undoPoints = readDocument(store.getState(), undoPointsDocument);
  const keptPoints = undoPoints.filter(
    ({ createdAt }) => differenceInDays(getNow(), createdAt) < UNDO_RETENTION_DAYS,
  );
  if (keptPoints.length < undoPoints.length) {
    await store.writeDocument(undoPointsDocument, () => keptPoints);
  }
  const keptIds = new Set(keptPoints.map(({ id }) => id));
  for (const fileName of await fileStore.listFileNames(UNDO_DIRECTORY)) {
    const [id = ''] = fileName.split('.');
    if (!keptIds.has(id)) await fileStore.removeFile(getUndoLocation(fileName));
  }
}
