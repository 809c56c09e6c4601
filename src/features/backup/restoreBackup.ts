import type { AppDependencies } from '@/state/AppContext';
import { accountDocument } from '@/state/sharingDocuments';
import { readDocument } from '@/storage/snapshot';
import type { SyncService } from '@/sync/syncService';

import { type UndoPoint, updateDriveStatus } from './backupDocuments';
import { type Backup, getBackupFingerprint, type RestoreMode } from './backupSnapshot';
import { replaceRecords } from './replaceRecords';
import { restoreUndoPhotos } from './undoPoints';

export interface RestoreDependencies extends AppDependencies {
  sync: Pick<SyncService, 'runExclusively' | 'signIn'>;
}

export type RestoreSource =
  | { origin: 'drive'; backup: Backup; backupId: string }
  | { origin: 'file' | 'undo'; backup: Backup };

export interface RestoreOutcome {
  undoPoint: UndoPoint | null;
  /** True if the backup was made while signed in and this phone could not sign in again. */
  needsSignIn: boolean;
}

async function signInFromDrive(app: RestoreDependencies, accountId: string): Promise<void> {
  const recoveryCode = await app.services.backupStore.readRecoveryCode(accountId);
  // A child who is only on this phone is never uploaded without the user's choice.
  if (recoveryCode !== null) await app.sync.signIn({ recoveryCode, uploadedShelfIds: [] });
}

/** Rejects only if the records were not replaced. No later step can fail the restore. */
export async function restoreBackup(
  app: RestoreDependencies,
  source: RestoreSource,
  mode: RestoreMode,
): Promise<RestoreOutcome> {
  const { store, services } = app;
  const { backup } = source;
  const isSignInMissing = (): boolean =>
    backup.accountId !== null && readDocument(store.getState(), accountDocument) === null;

  const undoPoint = await app.sync.runExclusively(() => replaceRecords(app, backup, mode));
  await restoreUndoPhotos(app).catch(() => undefined);
  await updateDriveStatus(store, { isAutomatic: true, hasPendingPhotoDownloads: true });

  if (source.origin === 'drive') {
    const baseline = {
      backupId: source.backupId,
      fingerprint: getBackupFingerprint(backup),
      recordedAt: services.getNow().toISOString(),
    };
    await updateDriveStatus(store, { baseline });
    if (backup.accountId !== null && isSignInMissing()) {
      await signInFromDrive(app, backup.accountId).catch(() => undefined);
    }
  }
  return { undoPoint, needsSignIn: isSignInMissing() };
}
