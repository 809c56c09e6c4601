import type { LocalRecordLists } from '@/domain/library/library';
import { createAppDependencies } from '@/state/AppContext';
import { getPhotoLocation } from '@/storage/photoFiles';

import { buildStorageEntries } from '../../../dev/sampleData/recordBuilders';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { loadStoredSnapshot } from '../createTestStore';

export async function createPhoneWithPhotos(records: LocalRecordLists, photos, documents = {}) {
  const services = createFakeServices({ storageEntries: buildStorageEntries(records, documents) });
  for (const { id, bytes } of photos) {
    await services.fileStore.writeBytes(getPhotoLocation(id), bytes);
  }
  return services;
}

/** Loads the app's stores without React. A second call with the same services is a restart. */
export async function launchPhotoApp(services: FakeServices) {
  const app = createAppDependencies(services, await loadStoredSnapshot(services.storage));
  await app.photoStore.loadPhotos();
  return { ...app, services };
}
