import { act, screen } from '@testing-library/react-native';

import { getBackupCounts } from '@/domain/backup/backupCounts';
import type { LocalRecordLists } from '@/domain/library/library';
import { createDriveStatus, type DriveStatus } from '@/features/backup/backupDocuments';

import { buildSnapshot } from '../../../dev/sampleData/recordBuilders';
import type { FakeServices } from '../../fakes/createFakeServices';
import { BACKUP_TIME, buildBackupText } from '../../fixtures/backups';
import { moonBook, oneChild } from '../../fixtures/family';
import { createPhone, launchApp, openTab, pressButton } from '../renderApp';

export const CONSENT_LINK = 'oncemore://backup/callback?code=one-time-code';
export const PHOTO_ID = 'a'.repeat(64);
export const PHOTO_BYTES = new Uint8Array([1, 2, 3]);
export const PHOTO_RECORDS = { ...oneChild, book: [{ ...moonBook, coverPhotoId: PHOTO_ID }] };

export function createConnectedPhone(
  records: LocalRecordLists,
  status: Partial<DriveStatus> = {},
  documents = {},
) {
  const driveStatus = { ...createDriveStatus('parent@example.com'), ...status };
  return createPhone(records, { ...documents, driveStatus });
}

/** Makes a backup of `records`, dated yesterday, the newest one in the phone's Drive. */
export function addDriveBackup(phone: FakeServices, records: LocalRecordLists, documents = {}) {
  const { backups } = phone.backupStore.drive;
  const text = buildBackupText(records, documents);
  const summary = {
    ...getBackupCounts(buildSnapshot(records).library),
    id: `earlier-${backups.length}`,
    createdAt: BACKUP_TIME.toISOString(),
    byteCount: text.length,
  };
  backups.unshift({ summary, text });
}

export async function openBackupScreen() {
  await openTab('Settings');
  await pressButton(/^Backup/);
}

export async function launchOnBackupScreen(phone: FakeServices) {
  await launchApp(phone);
  await openBackupScreen();
  return phone;
}

export function deliverLink(phone: FakeServices, url: string) {
  return act(async () => phone.links.deliverUrl(url));
}

export async function backUpNow() {
  await pressButton('Back up now');
  await screen.findByText('Backed up to Google Drive');
}

export function findShelfCaption(readingCount: number) {
  return screen.findByText(`1 book · ${readingCount} readings`);
}
