import {
  type BackupFailureReason,
  type BackupStore,
  BackupStoreError,
  type BackupSummary,
} from '@/services/BackupStore';
import type { Services } from '@/services/Services';

/** One Google account's files. */
export interface FakeDrive {
  emailAddress: string;
  /** Newest first. */
  backups: { summary: BackupSummary; text: string }[];
  photos: Map<string, Uint8Array>;
  recoveryCodes: Map<string, string>;
}

export interface FakeBackupStore extends BackupStore {
  drive: FakeDrive;
  /** A call of a listed method rejects with that reason. */
  failures: Partial<Record<keyof BackupStore, BackupFailureReason>>;
}

export const FAKE_CONSENT_URL = 'https://accounts.google.test/consent';

function createFakeDrive(): FakeDrive {
  const emailAddress = 'parent@example.com';
  return { emailAddress, backups: [], photos: new Map(), recoveryCodes: new Map() };
}

export function createFakeBackupStore({
  network,
  getNow,
}: Pick<Services, 'network' | 'getNow'>): FakeBackupStore {
  function openDrive(method: keyof BackupStore): FakeDrive {
    const reason = network.isOnline() ? store.failures[method] : 'offline';
    if (reason) throw new BackupStoreError(reason);
    return store.drive;
  }

  const store: FakeBackupStore = {
    drive: createFakeDrive(),
    failures: {},
    async startConnection() {
      openDrive('startConnection');
      return FAKE_CONSENT_URL;
    },
    finishConnection: async () => ({ emailAddress: openDrive('finishConnection').emailAddress }),
    disconnect: async () => undefined,
    async upload(text, counts) {
      const { backups } = openDrive('upload');
      const id = `backup-${backups.length + 1}`;
      const summary = { ...counts, id, createdAt: getNow().toISOString(), byteCount: text.length };
      backups.unshift({ summary, text });
      return summary;
    },
    async download({ id }) {
      const backup = openDrive('download').backups.find(({ summary }) => summary.id === id);
      if (!backup) throw new BackupStoreError('notFound');
      return backup.text;
    },
    lastBackupAt: async () => openDrive('lastBackupAt').backups[0]?.summary.createdAt ?? null,
    listBackups: async () => openDrive('listBackups').backups.map(({ summary }) => summary),
    async declarePhotos(_backupId, photoIds) {
      const { photos } = openDrive('declarePhotos');
      return photoIds.filter((photoId) => !photos.has(photoId));
    },
    async uploadPhoto(photoId, bytes) {
      openDrive('uploadPhoto').photos.set(photoId, bytes);
    },
    downloadPhoto: async (photoId) => openDrive('downloadPhoto').photos.get(photoId) ?? null,
    async saveRecoveryCode(accountId, recoveryCode) {
      openDrive('saveRecoveryCode').recoveryCodes.set(accountId, recoveryCode);
    },
    readRecoveryCode: async (accountId) =>
      openDrive('readRecoveryCode').recoveryCodes.get(accountId) ?? null,
  };
  return store;
}
