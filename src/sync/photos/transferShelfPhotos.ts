import type { AxiosInstance } from 'axios';

import { hasErrorCode } from '@/api/errors';
import { downloadPhoto, fetchPhotoIds, uploadPhoto } from '@/api/photos';
import type { LibraryStore } from '@/state/libraryStore';
import type { PhotoStore } from '@/state/photoStore';
import { canEditShelf } from '@/state/sharingDocuments';
import { readDocument } from '@/storage/snapshot';

import { rejectedPhotoIdsDocument } from './photoDocuments';

const INVALID_PHOTO_CODES = ['invalid_image', 'image_too_large', 'payload_too_large'];

export interface ShelfPhotoRun {
  store: LibraryStore;
  photoStore: PhotoStore;
  httpClient: AxiosInstance;
  shelfId: string;
  /** The photos that the shelf's books use. */
  photoIds: ReadonlySet<string>;
  /** Photos that the server has for other shelves, which do not count toward the limit again. */
  countedPhotoIds: ReadonlySet<string>;
  /** False once the shelf no longer syncs under the account that started the run. */
  isActive: () => boolean;
}

export interface ShelfPhotoResult {
  /** The photos that the server has for the shelf. */
  serverPhotoIds: ReadonlySet<string>;
  /** Whether nothing is left to upload or download. */
  isComplete: boolean;
  isOverLimit: boolean;
}

function listPhotosToUpload(run: ShelfPhotoRun, serverPhotoIds: ReadonlySet<string>): string[] {
  const { store, photoStore, shelfId, countedPhotoIds } = run;
  if (!canEditShelf(store.getState(), shelfId)) return [];
  const rejectedIds = new Set(readDocument(store.getState(), rejectedPhotoIdsDocument));
  return [...run.photoIds]
    .filter((id) => photoStore.hasPhoto(id) && !serverPhotoIds.has(id) && !rejectedIds.has(id))
    .sort((a, b) => Number(countedPhotoIds.has(b)) - Number(countedPhotoIds.has(a)));
}

async function markPhotoRejected(run: ShelfPhotoRun, photoId: string): Promise<void> {
  await run.store.writeDocument(rejectedPhotoIdsDocument, (photoIds) => [
    ...photoIds.filter((id) => run.photoStore.hasPhoto(id)),
    photoId,
  ]);
}

/** Adds each uploaded photo to `serverPhotoIds`. Stops at the account's limit. */
async function uploadPhotos(
  run: ShelfPhotoRun,
  serverPhotoIds: Set<string>,
): Promise<{ isOverLimit: boolean }> {
  const { photoStore, httpClient, shelfId } = run;
  for (const photoId of listPhotosToUpload(run, serverPhotoIds)) {
    const bytes = await photoStore.readPhoto(photoId).catch(() => null);
    if (!run.isActive()) break;
    if (bytes === null) continue;
    try {
      await uploadPhoto(httpClient, { shelfId, photoId }, bytes);
      serverPhotoIds.add(photoId);
    } catch (error) {
      if (hasErrorCode(error, 'photo_limit')) return { isOverLimit: true };
      if (!INVALID_PHOTO_CODES.some((code) => hasErrorCode(error, code))) throw error;
      await markPhotoRejected(run, photoId);
    }
  }
  return { isOverLimit: false };
}

async function downloadPhotos(run: ShelfPhotoRun, serverPhotoIds: Set<string>): Promise<void> {
  const { photoStore, httpClient, shelfId } = run;
  for (const photoId of run.photoIds) {
    if (photoStore.hasPhoto(photoId) || !serverPhotoIds.has(photoId)) continue;
    if (!run.isActive()) break;
    const bytes = await downloadPhoto(httpClient, { shelfId, photoId });
    if (bytes) await photoStore.savePhoto(photoId, bytes);
  }
}

/** Uploads the photos that the server lacks, and downloads those that the phone lacks. */
export async function transferShelfPhotos(run: ShelfPhotoRun): Promise<ShelfPhotoResult> {
  const { httpClient, photoStore, shelfId, photoIds } = run;
  const serverPhotoIds = new Set(photoIds.size > 0 ? await fetchPhotoIds(httpClient, shelfId) : []);
  // A failure in one direction, such as a full disk, does not stop the other.
  const [upload, download] = await Promise.allSettled([
    uploadPhotos(run, serverPhotoIds),
    downloadPhotos(run, serverPhotoIds),
  ]);
  if (upload.status === 'rejected') throw upload.reason;

  const isComplete =
    download.status === 'fulfilled' &&
    listPhotosToUpload(run, serverPhotoIds).length === 0 &&
    [...photoIds].every((photoId) => photoStore.hasPhoto(photoId));
  return { serverPhotoIds, isComplete, isOverLimit: upload.value.isOverLimit };
}
