import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildReading } from '../../../dev/sampleData/recordBuilders';
import { buildMemberDocuments, hanaShelf, moonBook } from '../../fixtures/family';
import { findAlert, findHeading, launchApp, pressButton, restartApp } from '../renderApp';
import { createFamily, createRefusal, openSharing, setOnline, sharedRecords } from './createFamily';

let family: ReturnType<typeof createFamily>;

beforeEach(() => {
  family = createFamily();
});

/** Logs a reading as Dad while offline, runs `changeServer`, and reconnects. */
async function logOfflineWhile(changeServer: () => void) {
  const phone = await family.launchAs('partner');
  await setOnline(phone, false);
  await pressButton('Log a reading of Moon Slippers');
  changeServer();
  await setOnline(phone, true);
  return phone;
}

function findMoonBook(count: string) {
  return screen.findByRole('button', { name: new RegExp(`^Moon Slippers, ${count}`) });
}

function pullToRefresh() {
  return act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

describe('a partner who became a supporter', () => {
  const demotePartner = () => family.setRole(family.users.partner, 'supporter');

  test('is told how many readings were dropped', async () => {
    await logOfflineWhile(demotePartner);
    expect(await findAlert(/1 reading you logged didn’t reach the family/)).toBeOnTheScreen();
  });

  test('can share the dropped readings as text', async () => {
    const phone = await logOfflineWhile(demotePartner);
    await pressButton('Share as text');
    expect(phone.shareSheet.sharedTexts).toEqual([
      'Readings with Hana\nJun 15, 2026, 7:30 pm · Moon Slippers',
    ]);
  });

  test('confirms before the only copy of them is dismissed', async () => {
    await logOfflineWhile(demotePartner);
    await pressButton('Dismiss');
    await pressButton('Discard');
    expect(screen.queryByRole('button', { name: 'Share as text' })).toBeNull();
  });
});

test('a removed member sees the notice on first launch, also after a restart', async () => {
  const phone = await logOfflineWhile(() => family.removeMember(family.users.partner));
  await findHeading('Who are you reading to?');
  await restartApp(phone);
  expect(await findAlert(/^You were removed from Hana’s shelf/)).toBeOnTheScreen();
});

test('a member is told when the owner deleted the shelf', async () => {
  await logOfflineWhile(() => {
    family.server.routes['POST /sync'] = createRefusal(403, 'shelf_deleted');
  });
  expect(await findAlert(/^Hana’s shelf was deleted/)).toBeOnTheScreen();
});

test('after a 401, the saved recovery code signs in and the waiting reading is sent', async () => {
  await logOfflineWhile(() => family.server.database.usersByToken.clear());
  await findAlert(/^You were signed out of sharing/);
  await pressButton('Sign in');
  await pressButton('Use the code saved on this phone');
  await pressButton('Sign in');
  await screen.findByText('Signed in as Dad');
  expect(family.shelf.log.at(-1).recordType).toBe('reading');
});

test('an outdated app asks for an update and keeps the reading', async () => {
  await logOfflineWhile(() => {
    family.server.routes['POST /sync'] = createRefusal(426, 'update_required');
  });
  expect(await findAlert(/^Update Oncemore to keep sharing/)).toBeOnTheScreen();
  expect(await findMoonBook('1 time')).toBeOnTheScreen();
});

test('a rejected reading leads to its editor', async () => {
  await logOfflineWhile(() => {
    family.server.routes['POST /sync'] = ({ body: { cursor, changes } }) => {
      const rejections = changes.map(({ recordType, record: { id } }) => ({
        recordType,
        id,
        code: 'invalid_record',
        message: 'readAt: out of range',
      }));
      return {
        status: 200,
        data: { cursor, revision: 3, changes: [], rejections, hasMore: false },
      };
    };
  });
  await pressButton('Review');
  await pressButton(/^A reading of Moon Slippers/);
  expect(await findHeading('Edit reading')).toBeOnTheScreen();
});

describe('a shelf of another account', () => {
  async function openPausedOptions() {
    const user = family.server.database.createUser('Auntie');
    const documents = buildMemberDocuments('owner');
    await launchApp(await family.createSignedInPhone(user, sharedRecords, documents));
    await findAlert(/^Sharing is paused for Hana/);
    await pressButton('Choose what to do');
  }

  test('offers signing in, with a warning about the current account', async () => {
    await openPausedOptions();
    await pressButton('Sign in with a recovery code');
    expect(await findAlert(/^You’re signed in as Auntie/)).toBeOnTheScreen();
  });

  test('offers an invite', async () => {
    await openPausedOptions();
    await pressButton('Use an invite');
    expect(await findHeading('Join your family')).toBeOnTheScreen();
  });

  test('continues as a copy under a new id', async () => {
    await openPausedOptions();
    await pressButton('Continue with a copy');
    await pressButton('Make a copy');
    await findMoonBook('0 times');
    const { shelves } = family.server.database;
    await waitFor(() => expect([...shelves.keys()]).toEqual([hanaShelf.id, expect.any(String)]));
  });
});

describe('syncing', () => {
  test('pull to refresh brings a partner’s reading, with their name', async () => {
    await family.launchAs('owner');
    const createdBy = family.users.partner.userId;
    const { pending, ...record } = buildReading({ bookId: moonBook.id, createdBy });
    family.shelf.log.push({ recordType: 'reading', record });
    await pullToRefresh();
    await pressButton(/^Moon Slippers, 1 time/);
    expect(await screen.findByText(/· Dad$/)).toBeOnTheScreen();
  });

  test('pull to refresh reports a failure', async () => {
    await family.launchAs('owner');
    family.server.failure = 'unreachable';
    await pullToRefresh();
    expect(await screen.findByText(/^Couldn’t connect/)).toBeOnTheScreen();
  });

  test('Sharing counts waiting changes until the phone is online again', async () => {
    const phone = await family.launchAs('owner');
    await setOnline(phone, false);
    await pressButton('Log a reading of Moon Slippers');
    await pressButton('Log a reading of Moon Slippers');
    await openSharing();
    expect(await screen.findByText('2 changes waiting')).toBeOnTheScreen();
    await setOnline(phone, true);
    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });
});
