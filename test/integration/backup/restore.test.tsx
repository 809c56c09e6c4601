import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import type { LocalRecordLists } from '@/domain/library/library';
import { MAX_BACKUP_FILE_BYTES } from '@/domain/limits';
import { getPhotoLocation } from '@/storage/photoFiles';

import { buildExternalCount } from '../../../dev/sampleData/recordBuilders';
import type { FakeServices } from '../../fakes/createFakeServices';
import { buildBackupText, buildHistory } from '../../fixtures/backups';
import {
  buildMemberDocuments,
  hanaShelf,
  moonBook,
  oneChild,
  ren,
  renShelf,
} from '../../fixtures/family';
import {
  createPhone,
  findAlert,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
} from '../renderApp';
import {
  addDriveBackup,
  createConnectedPhone,
  findShelfCaption,
  launchOnBackupScreen,
  openBackupScreen,
  PHOTO_BYTES,
  PHOTO_ID,
  PHOTO_RECORDS,
} from './backupActions';

const REN_RECORDS = { child: [ren], shelf: [renShelf] };

async function pickFile(phone: FakeServices, text: string) {
  phone.documentPicker.setDocument('backup.json', text);
  await pressButton('Restore from a file');
}

async function confirmFile(phone: FakeServices, records: LocalRecordLists) {
  await launchOnBackupScreen(phone);
  await pickFile(phone, buildBackupText(records));
  await screen.findByRole('heading', { name: 'Restore this backup?' });
  return phone;
}

test('the user chooses among the backups', async () => {
  const phone = createConnectedPhone(oneChild);
  addDriveBackup(phone, buildHistory(2));
  addDriveBackup(phone, buildHistory(7));
  await launchOnBackupScreen(phone);

  await pressButton('Restore');
  await pressButton(/2 readings/);
  await pressButton('Restore records');

  expect(await findShelfCaption(2)).toBeOnTheScreen();
});

test('the recovery screen restores records that became unreadable', async () => {
  const history = buildHistory(5);
  const phone = createPhone(history);
  phone.storage.entries.set(`book/${moonBook.id.slice(0, 2)}`, '[{"id":');
  phone.documentPicker.setDocument('backup.json', buildBackupText(history));
  await launchApp(phone);

  await pressButton('Restore from a backup');
  await pressButton('A backup file');
  await pressButton('Restore records');

  expect(await findShelfCaption(5)).toBeOnTheScreen();
});

test('the confirmation counts readings as the Shelf does, with those from elsewhere', async () => {
  const externalCount = [buildExternalCount({ shelfId: hanaShelf.id, readingCount: 340 })];

  await confirmFile(createPhone(oneChild), { ...buildHistory(2), externalCount });

  expect(screen.getByRole('summary', { name: /^Backup.* 342 readings/ })).toBeOnTheScreen();
});

test('an invalid file gives one error and changes nothing', async () => {
  const phone = await launchOnBackupScreen(createPhone(buildHistory(3)));
  const entriesBefore = new Map(phone.storage.entries);

  await pickFile(phone, '{"schemaVersion":999}');

  expect(await findAlert(/from a newer version of Oncemore/)).toBeOnTheScreen();
  expect(phone.storage.entries).toEqual(entriesBefore);
});

test('a file over the limit is refused before it is read', async () => {
  const phone = await launchOnBackupScreen(createPhone(oneChild));
  const readText = jest.fn();
  const byteCount = MAX_BACKUP_FILE_BYTES + 1;
  phone.documentPicker.result = { name: 'video.json', byteCount, readText, readBytes: jest.fn() };

  await pressButton('Restore from a file');

  expect(await findAlert(/up to 150 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test('the confirmation on a shared shelf says that the family’s changes still apply', async () => {
  await confirmFile(createPhone(oneChild, buildMemberDocuments('partner')), buildHistory(2));

  expect(screen.getByText(/family’s newer changes and deletions still apply/)).toBeOnTheScreen();
});

test('the confirmation on a shared shelf says that undo leaves it out', async () => {
  await confirmFile(createPhone(oneChild, buildMemberDocuments('partner')), buildHistory(2));

  expect(screen.getByText(/undo this for 30 days, except on shared shelves/)).toBeOnTheScreen();
});

test('undo says that a shared shelf stays', async () => {
  await confirmFile(createPhone(oneChild, buildMemberDocuments('partner')), buildHistory(2));
  await pressButton('Restore records');
  await findShelfCaption(2);

  await pressButton('Undo');

  expect(await screen.findByText(/^Undone, except on shared shelves/)).toBeOnTheScreen();
});

describe('when the phone has records that the backup lacks', () => {
  function confirmSmallerBackup() {
    return confirmFile(createPhone(buildHistory(5)), buildHistory(2));
  }

  test('the confirmation shows both sets of counts and the backup’s date', async () => {
    await confirmSmallerBackup();

    expect(screen.getAllByRole('summary').map(({ props }) => props['aria-label'])).toEqual([
      'Backup · Hana: 1 child · 1 book · 2 readings',
      'On this phone now: 1 child · 1 book · 5 readings',
    ]);
    expect(screen.getByText('Yesterday, 7:30 pm')).toBeOnTheScreen();
  });

  test('closing the confirmation changes nothing', async () => {
    const phone = await confirmSmallerBackup();

    await pressButton('Close');

    await restartApp(phone);
    expect(await findShelfCaption(5)).toBeOnTheScreen();
  });

  test('the phone’s records can be kept too', async () => {
    await confirmSmallerBackup();

    await pressControl('checkbox', /^Keep this phone’s records too/);
    await pressButton('Restore records');

    expect(await findShelfCaption(7)).toBeOnTheScreen();
  });

  test('the restore can be undone at once', async () => {
    await confirmSmallerBackup();
    await pressButton('Replace my records');
    await findShelfCaption(2);

    await pressButton('Undo');

    expect(await findShelfCaption(5)).toBeOnTheScreen();
  });

  test('a double tap restores once, so Undo still returns the phone’s records', async () => {
    await confirmSmallerBackup();
    const button = screen.getByRole('button', { name: 'Replace my records' });
    fireEvent.press(button);
    fireEvent.press(button);
    await findShelfCaption(2);

    await pressButton('Undo');

    expect(await findShelfCaption(5)).toBeOnTheScreen();
  });

  test('the restore can be undone after a restart', async () => {
    const phone = await confirmSmallerBackup();
    await pressButton('Replace my records');
    await findShelfCaption(2);
    await restartApp(phone);

    await openBackupScreen();
    await pressButton(/5 readings/);
    await pressButton('Replace my records');

    expect(await findShelfCaption(5)).toBeOnTheScreen();
  });

  test('the undo file is deleted after 30 days', async () => {
    const phone = await confirmSmallerBackup();
    await pressButton('Replace my records');
    await findShelfCaption(2);
    phone.clock.now = addDays(phone.clock.now, 30);

    await restartApp(phone);

    expect(await phone.fileStore.listFileNames({ directory: 'documents', name: 'undo' })).toEqual(
      [],
    );
  });

  test('a failed write is shown and the records stay', async () => {
    const phone = await confirmSmallerBackup();
    phone.storage.isWriteFailing = true;

    await pressButton('Replace my records');

    await findAlert(/couldn’t save the records/);
    await restartApp(phone);
    expect(await findShelfCaption(5)).toBeOnTheScreen();
  });
});

test('undo returns a cover photo that was erased with its book', async () => {
  const phone = createPhone(PHOTO_RECORDS);
  await phone.fileStore.writeBytes(getPhotoLocation(PHOTO_ID), PHOTO_BYTES);
  await confirmFile(phone, REN_RECORDS);
  await pressButton('Replace my records');
  await screen.findByRole('button', { name: 'Switch child, Ren' });
  await phone.fileStore.removeFile(getPhotoLocation(PHOTO_ID));
  await restartApp(phone);

  await openBackupScreen();
  await pressButton(/1 book/);
  await pressButton('Replace my records');

  await screen.findByText(/^Restored 1 book/);
  expect(await phone.fileStore.readBytes(getPhotoLocation(PHOTO_ID))).toEqual(PHOTO_BYTES);
});
