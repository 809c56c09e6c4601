import type { BackupCounts } from '@/domain/backup/backupCounts';
import type { Instant } from '@/domain/records';

export interface BackupSummary extends BackupCounts {
  id: string;
  createdAt: Instant;
  byteCount: number;
}

export type BackupFailureReason =
  | 'offline'
  | 'notConfigured'
  | 'consentDeclined'
  | 'consentExpired'
  | 'accessRevoked'
  | 'driveFull'
  | 'notFound'
  | 'rateLimited'
  | 'unavailable';

export class BackupStoreError extends Error {
  override readonly name = 'BackupStoreError';

  constructor(
    readonly reason: BackupFailureReason,
    options?: ErrorOptions,
  ) {
    super(`The backup request failed with reason "${reason}".`, options);
  }
}

/** Receives the transferred fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** The user's Google Drive. A failed call rejects with a `BackupStoreError`. */
export interface BackupStore {
  /** Returns the consent page to open. It ends with a link that carries a one-time code. */
  startConnection(): Promise<string>;
  /** Works after a restart of the app too. */
  finishConnection(code: string): Promise<{ emailAddress: string | null }>;
  /** Forgets this phone's access, also when offline. The files stay in Drive. */
  disconnect(): Promise<void>;

  upload(text: string, counts: BackupCounts, onProgress: ProgressListener): Promise<BackupSummary>;
  download(backup: BackupSummary, onProgress: ProgressListener): Promise<string>;
  /** The time of the newest backup from any phone, or null if there is none. */
  lastBackupAt(): Promise<Instant | null>;
  /** Newest first. */
  listBackups(): Promise<BackupSummary[]>;

  /** Records the photos that a backup uses, and returns the ids of those that need an upload. */
  declarePhotos(backupId: string, photoIds: string[]): Promise<string[]>;
  uploadPhoto(photoId: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if Drive has no such photo. */
  downloadPhoto(photoId: string): Promise<Uint8Array | null>;

  saveRecoveryCode(accountId: string, recoveryCode: string): Promise<void>;
  readRecoveryCode(accountId: string): Promise<string | null>;
}
