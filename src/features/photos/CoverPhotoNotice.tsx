import type { ReactElement } from 'react';

import type { Action } from '@/components/action';
import { Banner } from '@/components/Banner';
import { useApp } from '@/state/AppContext';
import { useDocument, useLibraryState } from '@/state/hooks';
import { findPhotoLimitNotice, rejectedPhotoIdsDocument } from '@/sync/photos/photoDocuments';

import type { CoverPhotoPicker, PhotoProblem } from './useCoverPhotoPicker';

const PROBLEM_MESSAGES: Record<PhotoProblem, string> = {
  cameraDenied: 'Oncemore isn’t allowed to use the camera. Turn it on in Settings to take a photo.',
  libraryDenied: 'Oncemore isn’t allowed to see your photos. Turn that on in Settings.',
  cameraUnavailable: 'The camera isn’t available. You can choose a photo you already have.',
  invalidImage: 'That file isn’t an image Oncemore can open. Try another photo.',
  writeFailed: 'The photo couldn’t be saved. Free up some space on this phone and try again.',
};

/** Why the last pick failed, or why the photo may not reach the family. */
export function CoverPhotoNotice({ picker }: { picker: CoverPhotoPicker }): ReactElement | null {
  const { links } = useApp().services;
  const isOverLimit = useLibraryState(findPhotoLimitNotice) !== null;
  const rejectedIds = useDocument(rejectedPhotoIdsDocument);
  const { problem, photoId } = picker;

  const openSettings = { label: 'Open Settings', onPress: () => void links.openAppSettings() };
  const choosePhoto = { label: 'Choose a photo', onPress: () => picker.pickPhoto('library') };
  const actions: Partial<Record<PhotoProblem, Action>> = {
    cameraDenied: openSettings,
    libraryDenied: openSettings,
    cameraUnavailable: choosePhoto,
    invalidImage: choosePhoto,
  };

  if (problem !== null) {
    return <Banner tone="danger" message={PROBLEM_MESSAGES[problem]} action={actions[problem]} />;
  }
  if (photoId !== null && rejectedIds.includes(photoId)) {
    return (
      <Banner
        tone="warning"
        message="This photo is damaged, so it stays on this phone. Replace it to share a cover."
      />
    );
  }
  if (picker.isPhotoNew && isOverLimit) {
    return (
      <Banner
        tone="warning"
        message="You’ve reached the limit for shared cover photos, so this one stays on this phone."
      />
    );
  }
  return null;
}
