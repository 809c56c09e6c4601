import { ApiError } from '../http/errors.js';
import { photoManifestSchema } from './apiSchemas.js';
import type { DriveClient, FileContent } from './google/DriveClient.js';
import { readJsonFile, replaceJsonFile } from './jsonFiles.js';

/** Bounds the duration of one request. The next backup deletes more. */
const MAX_DELETED_PHOTO_COUNT = 50;

function getPhotoFileName(photoId: string): string {
  return `photo-${photoId}.jpg`;
}

function getManifestFileName(backupId: string): string {
  return `photos-${backupId}.json`;
}

/**
 * Records which photos a backup uses, since the server never parses the backup itself.
 * Returns the ids in `photoIds` that have no file yet.
 */
export async function savePhotoManifest(
  drive: DriveClient,
  backupId: string,
  photoIds: string[],
): Promise<string[]> {
  const manifestFile = { kind: 'photoManifest', name: getManifestFileName(backupId) } as const;
  await replaceJsonFile(drive, manifestFile, { photoIds });
  const storedNames = new Set((await drive.listFiles('photo')).map(({ name }) => name));
  return photoIds.filter((photoId) => !storedNames.has(getPhotoFileName(photoId)));
}

/** Stores the photo unless a file for `photoId` exists. */
export async function createPhoto(
  drive: DriveClient,
  photoId: string,
  content: FileContent,
): Promise<void> {
  const name = getPhotoFileName(photoId);
  if ((await drive.listFiles('photo', name)).length > 0) return;
  await drive.createFile({ kind: 'photo', name, mimeType: 'image/jpeg', content });
}

export async function downloadPhoto(drive: DriveClient, photoId: string): Promise<FileContent> {
  const [file] = await drive.listFiles('photo', getPhotoFileName(photoId));
  if (file === undefined) throw new ApiError(404, 'photo_not_found', 'photoId is unknown.');
  return drive.downloadFile(file);
}

/**
 * Deletes the manifests of deleted backups and the photos that no backup uses. No photo is deleted
 * while a backup lacks its manifest, because that backup may use any of them.
 */
export async function deleteUnusedPhotos(drive: DriveClient): Promise<void> {
  // Listed in reverse order of creation, so that a concurrent backup's files never look unused.
  const photos = await drive.listFiles('photo');
  const manifests = await drive.listFiles('photoManifest');
  const backups = await drive.listFiles('backup');

  const expectedNames = new Set(backups.map(({ id }) => getManifestFileName(id)));
  for (const manifest of manifests) {
    if (!expectedNames.has(manifest.name)) await drive.deleteFile(manifest.id);
  }
  if (photos.length === 0) return;

  const usedNames = new Set<string>();
  for (const expectedName of expectedNames) {
    const manifest = manifests.find(({ name }) => name === expectedName);
    if (manifest === undefined) return;
    const { photoIds } = await readJsonFile(drive, manifest, photoManifestSchema);
    for (const photoId of photoIds) usedNames.add(getPhotoFileName(photoId));
  }

  const unusedPhotos = photos.filter(({ name }) => !usedNames.has(name));
  for (const photo of unusedPhotos.slice(0, MAX_DELETED_PHOTO_COUNT)) {
    await drive.deleteFile(photo.id);
  }
}
