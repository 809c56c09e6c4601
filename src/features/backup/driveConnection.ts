import { BackupStoreError } from '@/services/BackupStore';
import type { AppDependencies } from '@/state/AppContext';

import {
  consentRouteDocument,
  type ConsentRouteName,
  createDriveStatus,
  driveStatusDocument,
} from './backupDocuments';
import { listMissingPhotoIds } from './drivePhotos';

const CALLBACK_URL_PATTERN = /^oncemore:\/\/backup\/callback\?(code|error)=([\w-]+)/;

export type ConsentResult = { code: string } | { error: string };

/** Returns null for any link other than the one that ends the consent page. */
export function parseCallbackUrl(url: string): ConsentResult | null {
  const [, name, value] = CALLBACK_URL_PATTERN.exec(url) ?? [];
  if (value === undefined) return null;
  return name === 'code' ? { code: value } : { error: value };
}

export async function openConsentPage(
  { store, services }: AppDependencies,
  routeName: ConsentRouteName,
): Promise<void> {
  const url = await services.backupStore.startConnection();
  await store.writeDocument(consentRouteDocument, () => routeName);
  await services.links.openUrl(url);
}

function createConsentError(error: string): BackupStoreError {
  if (error === 'declined') return new BackupStoreError('consentDeclined');
  return new BackupStoreError(error === 'expired' ? 'consentExpired' : 'unavailable');
}

export async function finishConsent(
  { store, services, photoStore }: AppDependencies,
  result: ConsentResult,
): Promise<void> {
  await store.writeDocument(consentRouteDocument, () => null);
  if ('error' in result) throw createConsentError(result.error);

  const { emailAddress } = await services.backupStore.finishConnection(result.code);
  // Records that were restored from a file have no photos yet.
  const hasPendingPhotoDownloads =
    listMissingPhotoIds(photoStore, store.getState().library).length > 0;
  // Automatic backup resumes only on the same Google account.
  await store.writeDocument(driveStatusDocument, (status) =>
    emailAddress !== null && status?.emailAddress === emailAddress
      ? { ...status, lastFailure: null, hasPendingPhotoDownloads }
      : { ...createDriveStatus(emailAddress), hasPendingPhotoDownloads },
  );
}

export async function disconnectDrive({ store, services }: AppDependencies): Promise<void> {
  await services.backupStore.disconnect();
  await store.writeDocument(driveStatusDocument, () => null);
}
