import type { FileLocation, FileStore } from '@/services/FileStore';

const PHOTO_DIRECTORY: FileLocation = { directory: 'documents', name: 'photos' };
const PHOTO_FILE_NAME = /^([0-9a-f]{64})\.jpg$/;

export function getPhotoLocation(photoId: string): FileLocation {
  return { ...PHOTO_DIRECTORY, name: `${PHOTO_DIRECTORY.name}/${photoId}.jpg` };
}

export async function listStoredPhotoIds(fileStore: FileStore): Promise<string[]> {
  const fileNames = await fileStore.listFileNames(PHOTO_DIRECTORY);
  return fileNames.flatMap((fileName) => PHOTO_FILE_NAME.exec(fileName)?.[1] ?? []);
}
