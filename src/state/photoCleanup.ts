import { listRecords } from '@/domain/library/library';
import { listChildShelves } from '@/domain/library/queries';
import { collectUsedPhotoIds } from '@/domain/photos';
import type { Services } from '@/services/Services';
import { hasQuarantinedValues } from '@/storage/recovery';

import type { ClockStore } from './clockStore';
import type { LibraryStore } from './libraryStore';
import type { PhotoStore } from './photoStore';

export const CLEANUP_DELAY_MS = 2_000;

export interface PhotoCleanupDependencies {
  store: LibraryStore;
  photoStore: PhotoStore;
  clock: ClockStore;
  services: Pick<Services, 'storage' | 'getNow'>;
}

/**
 * At launch, a photo that no record names may belong to a lost record, which a restore can bring
 * back. That is possible after a storage recovery, and on a phone that has photos but no child.
 */
async function retainPhotosOfLostRecords(dependencies: PhotoCleanupDependencies): Promise<void> {
  const { store, photoStore, services } = dependencies;
  const { library } = store.getState();
  const namedIds = new Set(listRecords(library, 'book').map((book) => book.coverPhotoId));
  const unnamedIds = photoStore.listPhotoIds().filter((photoId) => !namedIds.has(photoId));
  if (unnamedIds.length === 0) return;
  const mayHaveLostRecords =
    listChildShelves(library).length === 0 ||
    (await hasQuarantinedValues(services.storage).catch(() => true));
  if (mayHaveLostRecords) unnamedIds.forEach((photoId) => photoStore.retainPhoto(photoId));
}

async function eraseUnusedPhotos(dependencies: PhotoCleanupDependencies): Promise<void> {
  const { store, photoStore, services } = dependencies;
  const { library } = store.getState();
  const usedIds = collectUsedPhotoIds(listRecords(library, 'book'), services.getNow());
  const unusedIds = photoStore.listPhotoIds().filter((photoId) => !usedIds.has(photoId));
  // Until the change is stored, a restart brings back the books that use these photos.
  if (unusedIds.length === 0 || !(await store.saveChanges())) return;
  for (const photoId of unusedIds) {
    // A change to the books has scheduled another run.
    if (store.getState().library.tables.book !== library.tables.book) return;
    // A file that cannot be removed is still unused at the next run.
    await photoStore.erasePhoto(photoId).catch(() => undefined);
  }
}

/** Erases each photo soon after its last use ends. Returns the function that stops it. */
export function startPhotoCleanup(dependencies: PhotoCleanupDependencies): () => void {
  const { store, photoStore, clock } = dependencies;
  let lastRun = retainPhotosOfLostRecords(dependencies);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRun(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      lastRun = lastRun.then(() => eraseUnusedPhotos(dependencies));
    }, CLEANUP_DELAY_MS);
  }

  const subscriptions = [
    photoStore.subscribe(scheduleRun),
    store.subscribe((state, previous) => {
      const haveBooksChanged = state.library.tables.book !== previous.library.tables.book;
      if (haveBooksChanged || state.hasUnsavedChanges !== previous.hasUnsavedChanges) scheduleRun();
    }),
    clock.subscribe((state, previous) => {
      if (state.today !== previous.today) scheduleRun();
    }),
  ];
  scheduleRun();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
  };
}
