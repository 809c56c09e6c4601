import { act, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import type { FakeServices } from '../../fakes/createFakeServices';
import { buildHistory } from '../../fixtures/backups';
import { account } from '../../fixtures/family';
import { emitAppState } from '../emitAppState';
import {
  createPhone,
  findAlert,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../renderApp';
import { backUpNow, createConnectedPhone, launchOnBackupScreen } from './backupActions';

const LOG_READING = 'Log a reading of Moon Slippers';
const FAILURE_NOTICE = /Automatic backup isn’t working/;
const SUGGESTION = { name: 'Set up backup' };

async function reopenApp(phone: FakeServices, elapsedHours: number) {
  await emitAppState('background');
  phone.clock.now = addHours(phone.clock.now, elapsedHours);
  await emitAppState('active');
}

/** Ends on the Shelf, at 19:30, with one backup in Drive. */
async function launchAfterFirstBackup() {
  const phone = await launchOnBackupScreen(createConnectedPhone(buildHistory(3)));
  await backUpNow();
  return restartApp(phone);
}

function listReadingCounts(phone: FakeServices): number[] {
  return phone.backupStore.drive.backups.map(({ summary }) => summary.readingCount);
}

test('nothing is automatic before the first manual backup', async () => {
  const phone = await launchApp(createConnectedPhone(buildHistory(3)));

  await reopenApp(phone, 24);

  expect(listReadingCounts(phone)).toEqual([]);
});

test('a change is backed up when the app opens on the next day', async () => {
  const phone = await launchAfterFirstBackup();
  await pressButton(LOG_READING);

  await reopenApp(phone, 12);

  expect(listReadingCounts(phone)).toEqual([4, 3]);
});

test('there is no second backup on the same day', async () => {
  const phone = await launchAfterFirstBackup();
  await pressButton(LOG_READING);

  await reopenApp(phone, 3);

  expect(listReadingCounts(phone)).toEqual([3]);
});

test('Drive is not contacted without a change', async () => {
  const phone = await launchAfterFirstBackup();
  const listBackups = jest.spyOn(phone.backupStore, 'listBackups');

  await reopenApp(phone, 48);

  expect(listBackups).not.toHaveBeenCalled();
});

test('a backup that is due runs when the phone comes back online', async () => {
  const phone = createConnectedPhone(buildHistory(3), { isAutomatic: true });
  phone.network.setOnline(false);
  await launchApp(phone);

  await act(async () => phone.network.setOnline(true));

  expect(listReadingCounts(phone)).toEqual([3]);
});

describe('when it fails', () => {
  function launchFailingPhone(reason: 'unavailable' | 'accessRevoked') {
    const phone = createConnectedPhone(buildHistory(3), { isAutomatic: true });
    phone.backupStore.failures.upload = reason;
    return launchApp(phone);
  }

  test('the Shelf says so after the third failure and not before', async () => {
    const phone = await launchFailingPhone('unavailable');
    await reopenApp(phone, 1);
    expect(screen.queryByRole('alert')).toBeNull();

    await reopenApp(phone, 1);

    expect(await findAlert(FAILURE_NOTICE)).toBeOnTheScreen();
  });

  test('the notice of revoked access appears at once and leads to reconnecting', async () => {
    await launchFailingPhone('accessRevoked');

    await pressButton('See why');

    expect(await screen.findByRole('button', { name: 'Connect again' })).toBeOnTheScreen();
  });

  test('a dismissed notice returns after a week', async () => {
    const phone = await launchFailingPhone('accessRevoked');
    await pressButton('Dismiss');
    await reopenApp(phone, 24);
    expect(screen.queryByRole('alert')).toBeNull();

    await reopenApp(phone, 7 * 24);

    expect(await findAlert(FAILURE_NOTICE)).toBeOnTheScreen();
  });

  test('the notice goes away after a success', async () => {
    const phone = await launchFailingPhone('accessRevoked');
    await findAlert(FAILURE_NOTICE);
    phone.backupStore.failures = {};

    await reopenApp(phone, 1);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the suggestion to back up', () => {
  test('appears on the first visit to the Shelf after the 20th reading', async () => {
    await renderApp(buildHistory(19));
    await pressButton(LOG_READING);
    expect(screen.queryByRole('button', SUGGESTION)).toBeNull();

    await openTab('Settings');
    await openTab('Shelf');

    expect(await screen.findByRole('button', SUGGESTION)).toBeOnTheScreen();
  });

  test('is made once', async () => {
    const phone = await renderApp(buildHistory(20));
    await pressButton('Dismiss');

    await restartApp(phone);

    expect(screen.queryByRole('button', SUGGESTION)).toBeNull();
  });

  test('is not made while sharing', async () => {
    const phone = createPhone(buildHistory(20), { account });
    await phone.tokenStore.setToken('session', 'session-token');

    await launchApp(phone);

    expect(screen.queryByRole('button', SUGGESTION)).toBeNull();
  });
});
