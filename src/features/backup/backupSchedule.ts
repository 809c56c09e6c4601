import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { isSameDay } from 'date-fns/isSameDay';

import { countVisibleRecords } from '@/domain/commands/applyChanges';
import { listChildShelves } from '@/domain/library/queries';
import { accountDocument } from '@/state/sharingDocuments';
import { readDocument, type Snapshot } from '@/storage/snapshot';

import {
  type DriveStatus,
  driveStatusDocument,
  isBackupSuggestionClosedDocument,
} from './backupDocuments';
import { getSnapshotFingerprint } from './backupSnapshot';

const SUGGESTION_READING_COUNT = 20;
const NOTICE_FAILURE_COUNT = 3;
const NOTICE_SNOOZE_DAYS = 7;

/** At most once a day and only after changes. A failed attempt is repeated after an hour. */
export function isAutomaticBackupDue(snapshot: Snapshot, now: Date): boolean {
  const status = readDocument(snapshot, driveStatusDocument);
  if (!status?.isAutomatic || listChildShelves(snapshot.library).length === 0) return false;
  const { baseline, lastFailure, hasPendingPhotoUploads } = status;
  // `differenceInHours` is negative after the clock was set back, which must not stop backups.
  if (lastFailure && differenceInHours(now, lastFailure.failedAt) === 0) return false;
  if (!baseline) return true;
  if (isSameDay(baseline.recordedAt, now)) return false;
  return hasPendingPhotoUploads || baseline.fingerprint !== getSnapshotFingerprint(snapshot);
}

/** True after three failures in a row, or after one that only the user can resolve. */
export function isFailureNoticeDue(status: DriveStatus, now: Date): boolean {
  const { isAutomatic, lastFailure, failureNoticeDismissedAt } = status;
  if (!isAutomatic || !lastFailure) return false;
  const isSnoozed =
    failureNoticeDismissedAt !== null &&
    differenceInDays(now, failureNoticeDismissedAt) < NOTICE_SNOOZE_DAYS;
  const { reason } = lastFailure.failure;
  const needsUser = reason === 'accessRevoked' || reason === 'driveFull';
  return !isSnoozed && (needsUser || lastFailure.count >= NOTICE_FAILURE_COUNT);
}

export function isBackupSuggestionDue(snapshot: Snapshot): boolean {
  return (
    !readDocument(snapshot, isBackupSuggestionClosedDocument) &&
    readDocument(snapshot, accountDocument) === null &&
    countVisibleRecords(snapshot.library).readingCount >= SUGGESTION_READING_COUNT
  );
}
