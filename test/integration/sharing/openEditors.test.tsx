import { screen, waitFor } from '@testing-library/react-native';

import {
  buildExternalCount,
  buildGoal,
  buildReading,
} from '../../../dev/sampleData/recordBuilders';
import { hanaShelf, moonBook } from '../../fixtures/family';
import { fillField, openTab, pressButton, pressControl } from '../renderApp';
import { createFamily, setOnline } from './createFamily';

const EDITED_AT = '2026-06-15T12:00:00.000Z';
const shelfId = hanaShelf.id;
const reading = buildReading({ bookId: moonBook.id });

let family: ReturnType<typeof createFamily>;

beforeEach(() => {
  family = createFamily();
});

function storeOnServer(recordType, { pending, ...record }) {
  family.shelf.log.push({ recordType, record });
}

async function receiveEdit(phone, recordType, record) {
  storeOnServer(recordType, { ...record, updatedAt: EDITED_AT });
  await setOnline(phone, false);
  await setOnline(phone, true);
  await waitFor(() => expect([...phone.storage.entries.values()].join()).toContain(EDITED_AT));
}

async function openReading() {
  storeOnServer('reading', reading);
  const phone = await family.launchAs('owner');
  await pressButton(/^Moon Slippers, 1 time/);
  await pressButton(/^Reading: /);
  return phone;
}

describe('an edit that arrives while the record’s sheet is open', () => {
  test('stays on a reading', async () => {
    const phone = await openReading();
    await receiveEdit(phone, 'reading', { ...reading, comment: 'Giggled' });

    await pressControl('radio', 'Happy');
    await pressButton('Save reading');

    expect(await screen.findByRole('button', { name: /Happy, Giggled$/ })).toBeOnTheScreen();
  });

  test('stays on a goal', async () => {
    const goal = buildGoal({ shelfId, target: 5, startDate: '2026-06-01', deadline: '2026-06-30' });
    storeOnServer('goal', goal);
    const phone = await family.launchAs('owner');
    await openTab('Goals');
    await pressButton(/^Hana’s goal/);
    await receiveEdit(phone, 'goal', { ...goal, deadline: '2026-07-31' });

    await fillField('Number of readings', '50');
    await pressButton('Save goal');

    expect(await screen.findByRole('button', { name: /of 50 by July 31/ })).toBeOnTheScreen();
  });

  test('stays on an external count', async () => {
    const entry = buildExternalCount({ shelfId, readingCount: 12 });
    storeOnServer('externalCount', entry);
    const phone = await family.launchAs('owner');
    await openTab('Goals');
    await pressButton(/^12 readings/);
    await receiveEdit(phone, 'externalCount', { ...entry, readingCount: 40 });

    await pressButton(/^Counted on/);
    await phone.datePicker.confirmDate(new Date(2026, 2, 1));
    await pressButton('Save count');

    expect(await screen.findByRole('button', { name: /^40 readings, Mar 1/ })).toBeOnTheScreen();
  });
});

test('saving an unedited reading keeps a comment that has not arrived yet', async () => {
  const phone = await openReading();
  await setOnline(phone, false);
  storeOnServer('reading', { ...reading, comment: 'Giggled', updatedAt: EDITED_AT });

  await pressButton('Save reading');
  await setOnline(phone, true);

  expect(await screen.findByRole('button', { name: /Giggled$/ })).toBeOnTheScreen();
});
