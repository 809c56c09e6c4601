import { screen, waitFor } from '@testing-library/react-native';

import { moonBook, oneChild } from '../../fixtures/family';
import { createPhone, launchApp, pressButton, renderApp, restartApp } from '../renderApp';

const records = { ...oneChild, book: [moonBook] };
const UNSAVED_TITLE = 'Your latest changes aren’t saved yet';
const CORRUPT_VALUE = '[{"id":"00';

describe('a failed write', () => {
  async function logWithFailingStorage() {
    const phone = await renderApp(records);
    phone.storage.isWriteFailing = true;
    await pressButton('Log a reading of Moon Slippers');
    await screen.findByText(UNSAVED_TITLE);
    return phone;
  }

  test('is not reported as logged', async () => {
    await logWithFailingStorage();
    expect(screen.queryByText('First reading logged')).toBeNull();
  });

  test('is stored by a retry', async () => {
    const phone = await logWithFailingStorage();
    phone.storage.isWriteFailing = false;
    await pressButton('Try saving again');
    await restartApp(phone);
    expect(screen.getByRole('button', { name: /^Moon Slippers, 1 time/ })).toBeOnTheScreen();
  });

  test('is retried without a tap', async () => {
    const phone = await logWithFailingStorage();
    phone.storage.isWriteFailing = false;
    await waitFor(() => expect(screen.queryByText(UNSAVED_TITLE)).toBeNull(), { timeout: 30_000 });
  });
});

describe('a corrupt value', () => {
  function launchWithCorruptValue() {
    const phone = createPhone(records);
    phone.storage.entries.set('reading/00', CORRUPT_VALUE);
    return launchApp(phone);
  }

  test('opens the recovery screen and writes nothing', async () => {
    const phone = await launchWithCorruptValue();
    expect(screen.getByRole('heading', { name: 'Some records can’t be read' })).toBeOnTheScreen();
    expect(phone.storage.writes).toEqual([]);
  });

  test('can be saved as raw data', async () => {
    const phone = await launchWithCorruptValue();
    await pressButton('Save a copy for repair');
    await waitFor(() => expect(phone.shareSheet.sharedFiles).toHaveLength(1));
    expect(JSON.parse(phone.shareSheet.sharedFiles[0].text)['reading/00']).toBe(CORRUPT_VALUE);
  });

  test('leaves the readable records usable', async () => {
    await launchWithCorruptValue();
    await pressButton('Continue with what can be read');
    expect(await screen.findByRole('button', { name: /^Moon Slippers/ })).toBeOnTheScreen();
  });
});

test('a failed read can be retried', async () => {
  const phone = createPhone(records);
  phone.storage.isReadFailing = true;
  await launchApp(phone);
  phone.storage.isReadFailing = false;
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: /^Moon Slippers/ })).toBeOnTheScreen();
});
