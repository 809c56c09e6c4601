import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { getBackupCounts, isMuchLarger } from '@/domain/backup/backupCounts';
import { parseBackup } from '@/domain/backup/parseBackup';
import type { BackupSummary } from '@/services/BackupStore';
import type { AppDependencies } from '@/state/AppContext';
import { accountDocument } from '@/state/sharingDocuments';
import { readDocument, type Snapshot } from '@/storage/snapshot';

import {
  driveStatusDocument,
  isBackupSuggestionClosedDocument,
  updateDriveStatus,
} from './backupDocuments';
import { toBackupFailure } from './backupFailure';
import { exportBackup, getSnapshotFingerprint } from './backupSnapshot';
import { uploadPhotos } from './drivePhotos';

export type DriveStep = 'uploadingRecords' | 'uploadingPhotos' | 'downloadingPhotos';
export type StepListener = (step: DriveStep, fraction: number) => void;

export type BackupOutcome =
  | { status: 'uploaded' | 'unchanged' | 'failed' }
  | { status: 'needsConfirmation'; largerBackup: BackupSummary };

export interface BackupOptions {
  /** Stops before the upload if the newest backup in Drive is much larger than the phone's data. */
  shouldConfirmShrinking: boolean;
  onProgress: StepListener;
}

/** Stores the signed-in account's recovery code unless this phone has already stored that code. */
export async function saveChangedRecoveryCode({ store, services }: AppDependencies): Promise<void> {
  const account = readDocument(store.getState(), accountDocument);
  const recoveryCode = await services.tokenStore.getToken('recoveryCode');
  if (!account || recoveryCode === null) return;
  const recoveryCodeDigest = bytesToHex(sha256(utf8ToBytes(recoveryCode)));
  const status = readDocument(store.getState(), driveStatusDocument);
  if (recoveryCodeDigest === status?.recoveryCodeDigest) return;
  await services.backupStore.saveRecoveryCode(account.userId, recoveryCode);
  await updateDriveStatus(store, { recoveryCodeDigest });
}

function uploadRecords(
  { services }: AppDependencies,
  snapshot: Snapshot,
  onProgress: StepListener,
): Promise<BackupSummary> {
  const text = exportBackup(snapshot, services.getNow());
  // A file that a restore would refuse must not displace a valid backup.
  parseBackup(text);
  return services.backupStore.upload(text, getBackupCounts(snapshot.library), (fraction) =>
    onProgress('uploadingRecords', fraction),
  );
}

async function runBackup(
  app: AppDependencies,
  { shouldConfirmShrinking, onProgress }: BackupOptions,
): Promise<BackupOutcome> {
  const { store, services } = app;
  onProgress('uploadingRecords', 0);
  const [newestBackup] = await services.backupStore.listBackups();
  const snapshot = store.getState();
  const counts = getBackupCounts(snapshot.library);
  if (shouldConfirmShrinking && newestBackup && isMuchLarger(newestBackup, counts)) {
    return { status: 'needsConfirmation', largerBackup: newestBackup };
  }

  // Another copy of the newest backup would only displace an older one.
  const fingerprint = getSnapshotFingerprint(snapshot);
  const baseline = readDocument(snapshot, driveStatusDocument)?.baseline;
  const isUnchanged =
    baseline?.fingerprint === fingerprint && baseline.backupId === newestBackup?.id;
  const backup = isUnchanged ? newestBackup : await uploadRecords(app, snapshot, onProgress);
  await store.writeDocument(isBackupSuggestionClosedDocument, () => true);
  await updateDriveStatus(store, {
    lastBackupAt: backup.createdAt,
    isAutomatic: true,
    baseline: { backupId: backup.id, fingerprint, recordedAt: services.getNow().toISOString() },
    lastFailure: null,
    failureNoticeDismissedAt: null,
    hasPendingPhotoUploads: true,
    // The user can delete the app's data in Drive, so each backup stores the code again.
    recoveryCodeDigest: null,
  });

  // The records are safe at this point. A failed code is stored when the app next opens.
  await saveChangedRecoveryCode(app).catch(() => undefined);
  const isComplete = await uploadPhotos(
    app,
    { id: backup.id, library: snapshot.library },
    (fraction) => onProgress('uploadingPhotos', fraction),
  );
  await updateDriveStatus(store, { hasPendingPhotoUploads: !isComplete });
  return { status: isUnchanged ? 'unchanged' : 'uploaded' };
}

/** Never rejects. A failure is stored in the Drive status, where the screens show it. */
export async function backUpToDrive(
  app: AppDependencies,
  options: BackupOptions,
): Promise<BackupOutcome> {
  try {
    return await runBackup(app, options);
  } catch (error) {
    const status = readDocument(app.store.getState(), driveStatusDocument);
    const lastFailure = {
      failure: toBackupFailure(error),
      count: (status?.lastFailure?.count ?? 0) + 1,
      failedAt: app.services.getNow().toISOString(),
    };
    await updateDriveStatus(app.store, { lastFailure });
    return { status: 'failed' };
  }
}
