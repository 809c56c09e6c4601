import { useSyncExternalStore } from 'react';

import { useApp } from '@/state/AppContext';

/** Null until the phone has the photo. The caller renders again only when this URI changes. */
export function usePhotoUri(photoId: string | null): string | null {
  const { photoStore } = useApp();
  return useSyncExternalStore(photoStore.subscribe, () =>
    photoId === null ? null : photoStore.getPhotoUri(photoId),
  );
}
