import { createTaskQueue } from '@/domain/createTaskQueue';
import type { FileStore } from '@/services/FileStore';
import { getPhotoLocation, listStoredPhotoIds } from '@/storage/photoFiles';

/** The cover photo files. Their URIs are kept in memory, so a cover renders without waiting. */
export interface PhotoStore {
  /** Reads the photo directory. If that fails, covers show their fallback until the next launch. */
  loadPhotos(): Promise<void>;
  /** Null if the phone does not have the photo. */
  getPhotoUri(photoId: string): string | null;
  hasPhoto(photoId: string): boolean;
  listPhotoIds(): string[];
  readPhoto(photoId: string): Promise<Uint8Array>;
  savePhoto(photoId: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing while the photo is retained. */
  erasePhoto(photoId: string): Promise<void>;
  /** Protects a photo from `erasePhoto`. Returns the function that releases it. */
  retainPhoto(photoId: string): () => void;
  /** Calls `listener` after a photo is saved, erased or released. */
  subscribe: (listener: () => void) => () => void;
}

export function createPhotoStore(fileStore: FileStore): PhotoStore {
  const urisById = new Map<string, string>();
  const retentions = new Set<{ photoId: string }>();
  const listeners = new Set<() => void>();
  // Writes run in order, so an earlier erasure cannot remove a photo that is saved again.
  const enqueueWrite = createTaskQueue();

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  async function loadUri(photoId: string): Promise<void> {
    urisById.set(photoId, await fileStore.getUri(getPhotoLocation(photoId)));
  }

  return {
    getPhotoUri: (photoId) => urisById.get(photoId) ?? null,
    hasPhoto: (photoId) => urisById.has(photoId),
    listPhotoIds: () => [...urisById.keys()],
    readPhoto: (photoId) => fileStore.readBytes(getPhotoLocation(photoId)),

    async loadPhotos() {
      const photoIds = await listStoredPhotoIds(fileStore).catch(() => []);
      await Promise.allSettled(photoIds.map(loadUri));
    },

    savePhoto: (photoId, bytes) =>
      enqueueWrite(async () => {
        if (urisById.has(photoId)) return;
        await fileStore.writeBytes(getPhotoLocation(photoId), bytes);
        await loadUri(photoId);
        notifyListeners();
      }),

    erasePhoto: (photoId) =>
      enqueueWrite(async () => {
        if ([...retentions].some((retention) => retention.photoId === photoId)) return;
        await fileStore.removeFile(getPhotoLocation(photoId));
        urisById.delete(photoId);
        notifyListeners();
      }),

    retainPhoto(photoId) {
      const retention = { photoId };
      retentions.add(retention);
      return () => {
        retentions.delete(retention);
        notifyListeners();
      };
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
