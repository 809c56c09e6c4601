import { RuleError } from '@/domain/RuleError';
import { type BackupFailureReason, BackupStoreError } from '@/services/BackupStore';

/** `refused` carries the message of a `RuleError`, such as the cause of an invalid file. */
export type BackupFailure =
  { reason: BackupFailureReason } | { reason: 'refused'; message: string };

export interface FailureDescription {
  title: string;
  message: string;
  /** The action that can succeed next. */
  recovery: 'retry' | 'connect' | null;
}

const DESCRIPTIONS: Record<BackupFailureReason, FailureDescription> = {
  offline: {
    title: 'No connection',
    message: 'Nothing on this phone has changed. Try again when you’re online.',
    recovery: 'retry',
  },
  notConfigured: {
    title: 'Google Drive isn’t available',
    message: 'Oncemore can’t use Google Drive right now. Backup files still work.',
    recovery: null,
  },
  consentDeclined: {
    title: 'Google Drive wasn’t connected',
    message: 'Oncemore needs your permission to keep backups there. It can’t see your other files.',
    recovery: 'connect',
  },
  consentExpired: {
    title: 'Google Drive wasn’t connected',
    message: 'The sign-in page was open for too long. Please connect again.',
    recovery: 'connect',
  },
  accessRevoked: {
    title: 'Connect Google Drive again',
    message: 'Oncemore no longer has access to your Drive. The records on this phone are safe.',
    recovery: 'connect',
  },
  driveFull: {
    title: 'Your Google Drive is full',
    message: 'Free up some space in Drive, then try again. Earlier backups are still there.',
    recovery: 'retry',
  },
  notFound: {
    title: 'That backup is gone',
    message: 'It’s no longer in your Google Drive. Choose another one.',
    recovery: null,
  },
  rateLimited: {
    title: 'Too many tries',
    message: 'Nothing on this phone has changed. Try again in an hour.',
    recovery: 'retry',
  },
  unavailable: {
    title: 'Couldn’t reach Google Drive',
    message: 'Nothing on this phone has changed. Try again in a moment.',
    recovery: 'retry',
  },
};

export function toBackupFailure(error: unknown): BackupFailure {
  if (error instanceof RuleError) return { reason: 'refused', message: error.message };
  return { reason: error instanceof BackupStoreError ? error.reason : 'unavailable' };
}

export function describeFailure(failure: BackupFailure): FailureDescription {
  if (failure.reason !== 'refused') return DESCRIPTIONS[failure.reason];
  return { title: 'Nothing was changed', message: failure.message, recovery: null };
}
