import { listPhotoIds } from '@/domain/backup/backupRules';
import type { Library } from '@/domain/library/library';
import type { ProgressListener } from '@/services/BackupStore';
import type { AppDependencies } from '@/state/AppContext';
import type { PhotoStore } from '@/state/photoStore';

const CONCURRENT_TRANSFER_COUNT = 4;

/**
 * Resolves to whether every transfer succeeded. One bad photo does not stop the others, but a
 * batch that fails entirely does, since its cause then applies to the rest too.
 */
async function transferPhotos(
  photoIds: string[],
  transferPhoto: (photoId: string) => Promise<void>,
  onProgress: ProgressListener,
): Promise<boolean> {
  let isComplete = true;
  for (let index = 0; index < photoIds.length; index += CONCURRENT_TRANSFER_COUNT) {
    onProgress(index / photoIds.length);
    const batch = photoIds.slice(index, index + CONCURRENT_TRANSFER_COUNT);
    const results = await Promise.allSettled(batch.map(transferPhoto));
    const failureCount = results.filter(({ status }) => status === 'rejected').length;
    if (failureCount === batch.length) return false;
    if (failureCount > 0) isComplete = false;
  }
  return isComplete;
}

/** Uploads the photos of `library` that Drive lacks. Resolves to whether all of them are there. */
export async function uploadPhotos(
  { services: { backupStore }, photoStore }: AppDependencies,
  backup: { id: string; library: Library },
  onProgress: ProgressListener,
): Promise<boolean> {
  async function uploadPhoto(photoId: string): Promise<void> {
    // A family member's photo may not have reached this phone.
    if (!photoStore.hasPhoto(photoId)) return;
    await backupStore.uploadPhoto(photoId, await photoStore.readPhoto(photoId));
  }

  const missingPhotoIds = await backupStore
    .declarePhotos(backup.id, listPhotoIds(backup.library))
    .catch(() => null);
  return missingPhotoIds !== null && transferPhotos(missingPhotoIds, uploadPhoto, onProgress);
}

export function listMissingPhotoIds(photoStore: PhotoStore, library: Library): string[] {
  return listPhotoIds(library).filter((photoId) => !photoStore.hasPhoto(photoId));
}

/** Downloads the photos of `library` that the phone lacks. Resolves to whether none failed. */
export function downloadPhotos(
  { services: { backupStore }, photoStore }: AppDependencies,
  library: Library,
  onProgress: ProgressListener,
): Promise<boolean> {
  async function downloadPhoto(photoId: string): Promise<void> {
    const bytes = await backupStore.downloadPhoto(photoId);
    if (bytes) await photoStore.savePhoto(photoId, bytes);
  }

  return transferPhotos(listMissingPhotoIds(photoStore, library), downloadPhoto, onProgress);
}
