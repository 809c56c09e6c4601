import type { BackupCounts } from '@/domain/backup/backupCounts';
import type { Instant } from '@/domain/records';
import type { LibraryStore } from '@/state/libraryStore';
import type { StoredDocument } from '@/storage/snapshot';

import type { BackupFailure } from './backupFailure';

export interface DriveStatus {
  emailAddress: string | null;
  /** The time of the newest backup in Drive, from any phone. */
  lastBackupAt: Instant | null;
  /** Set by this phone's first manual backup or restore. Until then no backup is automatic. */
  isAutomatic: boolean;
  /** The Drive backup that this phone last uploaded or restored. */
  baseline: { backupId: string; fingerprint: string; recordedAt: Instant } | null;
  /** The last of `count` consecutive failed backups. */
  lastFailure: { failure: BackupFailure; count: number; failedAt: Instant } | null;
  failureNoticeDismissedAt: Instant | null;
  hasPendingPhotoUploads: boolean;
  hasPendingPhotoDownloads: boolean;
  /** The SHA-256 digest of the recovery code that this phone last stored in Drive. */
  recoveryCodeDigest: string | null;
}

export function createDriveStatus(emailAddress: string | null): DriveStatus {
  return {
    emailAddress,
    lastBackupAt: null,
    isAutomatic: false,
    baseline: null,
    lastFailure: null,
    failureNoticeDismissedAt: null,
    hasPendingPhotoUploads: false,
    hasPendingPhotoDownloads: false,
    recoveryCodeDigest: null,
  };
}

/** Null while Google Drive is not connected. */
export const driveStatusDocument: StoredDocument<DriveStatus | null> = {
  name: 'driveStatus',
  defaultValue: null,
};

/** Does nothing if Drive was disconnected in the meantime. */
export function updateDriveStatus(
  store: LibraryStore,
  fields: Partial<DriveStatus>,
): Promise<boolean> {
  return store.writeDocument(driveStatusDocument, (status) => status && { ...status, ...fields });
}

export type ConsentRouteName = 'Backup' | 'DriveBackups';

/** The screen that opened the consent page. The system can end the app while the page is open. */
export const consentRouteDocument: StoredDocument<ConsentRouteName | null> = {
  name: 'driveConsentRoute',
  defaultValue: null,
};

/** The phone's records as they were just before a restore. */
export interface UndoPoint extends BackupCounts {
  id: string;
  createdAt: Instant;
}

/** Newest first. */
export const undoPointsDocument: StoredDocument<readonly UndoPoint[]> = {
  name: 'restoreUndoPoints',
  defaultValue: [],
};

/** Set once the user has answered the suggestion, or has made or restored a backup. */
export const isBackupSuggestionClosedDocument: StoredDocument<boolean> = {
  name: 'isBackupSuggestionClosed',
  defaultValue: false,
};
