import { createPhotoStore } from '@/state/photoStore';

import { moonPhoto } from '../../fixtures/photos';
import { createPhoneWithPhotos } from './launchPhotoApp';

async function createStore(photos = []) {
  const { fileStore } = await createPhoneWithPhotos({}, photos);
  return { fileStore, photoStore: createPhotoStore(fileStore) };
}

test('a photo is saved by a path relative to the documents directory', async () => {
  const { fileStore, photoStore } = await createStore();
  await photoStore.savePhoto(moonPhoto.id, moonPhoto.bytes);
  const location = { directory: 'documents', name: `photos/${moonPhoto.id}.jpg` };
  expect(await fileStore.readBytes(location)).toEqual(moonPhoto.bytes);
});

test('after loading, a URI is available synchronously', async () => {
  const { photoStore } = await createStore([moonPhoto]);
  await photoStore.loadPhotos();
  expect(photoStore.getPhotoUri(moonPhoto.id)).toBe(moonPhoto.uri);
});

test('loading ignores a file that is not named by a photo id', async () => {
  const { fileStore, photoStore } = await createStore();
  await fileStore.writeText({ directory: 'documents', name: 'photos/.DS_Store' }, '');
  await photoStore.loadPhotos();
  expect(photoStore.listPhotoIds()).toEqual([]);
});

test('an unreadable directory does not fail the launch', async () => {
  const { fileStore, photoStore } = await createStore([moonPhoto]);
  jest.spyOn(fileStore, 'listFileNames').mockRejectedValue(new Error('EIO'));
  await expect(photoStore.loadPhotos()).resolves.toBeUndefined();
});

test('a failed write does not block the next one', async () => {
  const { fileStore, photoStore } = await createStore();
  jest.spyOn(fileStore, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(photoStore.savePhoto(moonPhoto.id, moonPhoto.bytes)).rejects.toThrow('ENOSPC');
  await photoStore.savePhoto(moonPhoto.id, moonPhoto.bytes);
  expect(photoStore.hasPhoto(moonPhoto.id)).toBe(true);
});

test('a photo that is saved again during its erasure stays', async () => {
  const { photoStore } = await createStore([moonPhoto]);
  await photoStore.loadPhotos();
  await Promise.all([
    photoStore.erasePhoto(moonPhoto.id),
    photoStore.savePhoto(moonPhoto.id, moonPhoto.bytes),
  ]);
  expect(await photoStore.readPhoto(moonPhoto.id)).toEqual(moonPhoto.bytes);
});

test('a photo stays retained until its last release', async () => {
  const { photoStore } = await createStore([moonPhoto]);
  await photoStore.loadPhotos();
  photoStore.retainPhoto(moonPhoto.id);
  const releasePhoto = photoStore.retainPhoto(moonPhoto.id);
  releasePhoto();
  await photoStore.erasePhoto(moonPhoto.id);
  expect(photoStore.hasPhoto(moonPhoto.id)).toBe(true);
});
