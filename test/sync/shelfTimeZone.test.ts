import { findRecord } from '@/domain/library/library';
import { changeSortMode } from '@/state/shelfActions';

import { setTimeZone } from '../setup/setTimeZone';
import { setUpTemporaryServer } from './support/setUpTemporaryServer';
import { createTestFamily, TestPhone } from './support/TestPhone';

const CHICAGO = 'America/Chicago';
const TOKYO = 'Asia/Tokyo';

const server = setUpTemporaryServer();

let owner: TestPhone;
let partner: TestPhone;
let shelfId: string;
let bookId: string;
let recoveryCode: string;

beforeEach(async () => {
  ({ owner, partner, shelfId, bookId, recoveryCode } = await createTestFamily(server));
});

function syncInZone(phone: TestPhone, timeZone: string) {
  setTimeZone(timeZone);
  return phone.runSync();
}

async function sendReadingInZone(phone: TestPhone, timeZone: string) {
  await phone.logReading(bookId);
  await syncInZone(phone, timeZone);
}

async function fetchShelf() {
  await partner.runSync();
  return findRecord(partner.library, 'shelf', shelfId);
}

test('an upload from the owner’s phone sets the shelf’s time zone', async () => {
  await sendReadingInZone(owner, TOKYO);

  expect(await fetchShelf()).toMatchObject({ timeZone: TOKYO });
});

test('an upload from a partner’s phone leaves the time zone', async () => {
  await sendReadingInZone(partner, TOKYO);

  expect(await fetchShelf()).toMatchObject({ timeZone: CHICAGO });
});

test('the owner’s idle phone in another zone leaves the time zone', async () => {
  const idlePhone = new TestPhone(server);
  await idlePhone.sync.signIn({ recoveryCode, uploadedShelfIds: [] });
  await sendReadingInZone(owner, TOKYO);

  await syncInZone(idlePhone, CHICAGO);
  await syncInZone(idlePhone, CHICAGO);

  expect(await fetchShelf()).toMatchObject({ timeZone: TOKYO });
});

describe('a partner’s sort mode that the owner has not received', () => {
  beforeEach(async () => {
    partner.advanceClock(60_000);
    await changeSortMode(partner.store, shelfId, 'title');
    await partner.runSync();
    owner.advanceClock(120_000);
    await sendReadingInZone(owner, TOKYO);
  });

  test('is not overwritten', async () => {
    expect(await fetchShelf()).toMatchObject({ sortMode: 'title' });
  });

  test('gains the time zone with the owner’s next upload', async () => {
    await sendReadingInZone(owner, TOKYO);

    expect(await fetchShelf()).toMatchObject({ sortMode: 'title', timeZone: TOKYO });
  });
});
