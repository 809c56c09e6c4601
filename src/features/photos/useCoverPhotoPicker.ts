import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';

import { getPhotoId, isJpeg } from '@/domain/photos';
import type { Book } from '@/domain/records';
import type { PhotoSource } from '@/services/PhotoPicker';
import { useApp } from '@/state/AppContext';

export type PhotoProblem =
  'cameraDenied' | 'libraryDenied' | 'cameraUnavailable' | 'invalidImage' | 'writeFailed';

export interface CoverPhotoPicker {
  photoId: string | null;
  /** Whether `photoId` was picked in this form. */
  isPhotoNew: boolean;
  isPicking: boolean;
  problem: PhotoProblem | null;
  pickPhoto: (source: PhotoSource) => void;
  removePhoto: () => void;
}

/** Edits `coverPhotoId` of the enclosing `FormProvider`. A failure keeps the previous photo. */
export function useCoverPhotoPicker(initialPhotoId: string | null): CoverPhotoPicker {
  const { photoStore, services } = useApp();
  const { field } = useController<Pick<Book, 'coverPhotoId'>>({ name: 'coverPhotoId' });
  const photoId = field.value;
  const [isPicking, setIsPicking] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  /** Releases the photos that the form has held. Null after the field has unmounted. */
  const releases = useRef<(() => void)[] | null>(null);

  // No book uses a picked photo until the form is saved, and sync may replace the initial one.
  useEffect(() => {
    releases.current = initialPhotoId === null ? [] : [photoStore.retainPhoto(initialPhotoId)];
    return () => {
      releases.current?.forEach((release) => release());
      releases.current = null;
    };
  }, [photoStore, initialPhotoId]);

  async function storePhoto(bytes: Uint8Array): Promise<PhotoProblem | null> {
    if (!isJpeg(bytes)) return 'invalidImage';
    const pickedId = getPhotoId(bytes);
    releases.current?.push(photoStore.retainPhoto(pickedId));
    try {
      await photoStore.savePhoto(pickedId, bytes);
    } catch {
      return 'writeFailed';
    }
    // Add Book keeps its form for the next book, which must not receive this photo.
    if (releases.current !== null) field.onChange(pickedId);
    return null;
  }

  async function pickAndStorePhoto(source: PhotoSource): Promise<PhotoProblem | null> {
    const result = await services.photoPicker.pickPhoto(source).catch(() => null);
    if (result === null) return 'invalidImage';
    switch (result.status) {
      case 'picked':
        return storePhoto(result.bytes);
      case 'permissionDenied':
        return source === 'camera' ? 'cameraDenied' : 'libraryDenied';
      case 'cameraUnavailable':
        return 'cameraUnavailable';
      case 'canceled':
        return null;
    }
  }

  return {
    photoId,
    isPhotoNew: photoId !== null && photoId !== initialPhotoId,
    isPicking,
    problem,
    pickPhoto(source) {
      setProblem(null);
      setIsPicking(true);
      void pickAndStorePhoto(source)
        .then(setProblem)
        .finally(() => setIsPicking(false));
    },
    removePhoto() {
      setProblem(null);
      field.onChange(null);
    },
  };
}
