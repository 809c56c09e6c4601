import { act, screen, waitFor } from '@testing-library/react-native';

import { formatCode } from '@/domain/codes';

import {
  buildBook,
  buildChild,
  buildReading,
  buildShelf,
} from '../../../dev/sampleData/recordBuilders';
import { buildMemberDocuments, hanaShelf, moonBook, ren, renShelf } from '../../fixtures/family';
import {
  fillField,
  findHeading,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
} from '../renderApp';
import { createFamily, createRefusal, openSharing, sharedRecords } from './createFamily';

let family: ReturnType<typeof createFamily>;

beforeEach(() => {
  family = createFamily();
});

async function submitInviteCode(code) {
  await pressButton('I have an invite');
  await fillField('Invite code', code);
  await fillField('Your name', 'Auntie');
  await pressButton('Agree and accept invite');
}

describe('creating an invite', () => {
  async function openInviteSheet() {
    const records = { child: [ren], shelf: [renShelf] };
    const phone = await launchApp(await family.createSignedInPhone(family.users.owner, records));
    await openSharing();
    await findHeading('Who sees Hana’s shelf');
    await pressButton('Invite someone');
    return phone;
  }

  function listInvites() {
    return [...family.server.database.invitesByCode];
  }

  test('sends the chosen role and children', async () => {
    await openInviteSheet();
    await pressControl('radio', 'Partner');
    await pressControl('checkbox', 'Ren');
    await pressButton('Create invite');
    await findHeading('Partner invite · Hana and Ren');
    const [[, invite]] = listInvites();
    expect(invite).toMatchObject({ role: 'partner', shelfIds: [hanaShelf.id, renShelf.id] });
  });

  test('requires a child', async () => {
    await openInviteSheet();
    await pressControl('checkbox', 'Hana');
    await pressButton('Create invite');
    expect(await screen.findByText('Choose at least one child.')).toBeOnTheScreen();
  });

  test('Send link shares the link, the code and the last day', async () => {
    const phone = await openInviteSheet();
    await pressButton('Create invite');
    await pressButton('Send link');
    const [[code]] = listInvites();
    expect(phone.shareSheet.sharedTexts).toEqual([
      `Join Hana’s shelf on Oncemore: https://oncemore.test/invite/${code}\n\n` +
        `Or choose “I have an invite” in the app and enter ${formatCode(code)}. It works once, until June 22.`,
    ]);
  });

  test('Show QR opens the QR code', async () => {
    await openInviteSheet();
    await pressButton('Create invite');
    await pressButton('Show QR');
    expect(await screen.findByRole('img', { name: /^QR code/ })).toBeOnTheScreen();
  });
});

test('a revoked invite leaves the list', async () => {
  const { routes } = family.server;
  let invites = [
    {
      inviteId: 'invite-1',
      role: 'supporter',
      shelfIds: [hanaShelf.id],
      createdBy: family.users.partner.userId,
      createdByName: 'Dad',
      expiresAt: '2026-06-22T12:00:00.000Z',
    },
  ];
  routes['GET /invites'] = () => ({ status: 200, data: { invites } });
  routes['DELETE /invites/invite-1'] = () => {
    invites = [];
    return { status: 204 };
  };
  await family.launchAs('owner');
  await openSharing();
  await screen.findByText('From Dad · until June 22');
  await pressButton('Revoke Supporter invite · Hana');
  await pressButton('Revoke invite');
  await screen.findByText('Invite revoked');
  await waitFor(() => expect(screen.queryByText('From Dad · until June 22')).toBeNull());
});

describe('accepting an invite', () => {
  test('from first launch shows the recovery code and then the shelf', async () => {
    await launchApp(family.createConnectedPhone());
    await submitInviteCode(family.addInvite());
    await findHeading('Save your recovery code');
    await pressButton('I’ve saved it');
    expect(await screen.findByRole('button', { name: /^Moon Slippers, / })).toBeOnTheScreen();
  });

  test('selects the shared child on a phone that has its own', async () => {
    const earlierChild = { ...ren, createdAt: '2025-01-01T12:00:00.000Z' };
    await launchApp(family.createConnectedPhone({ child: [earlierChild], shelf: [renShelf] }));
    await openSharing();
    await submitInviteCode(family.addInvite());
    await pressButton('I’ve saved it');
    expect(await screen.findByRole('button', { name: 'Switch child, Hana' })).toBeOnTheScreen();
    expect(family.server.database.shelves.has(renShelf.id)).toBe(false);
  });

  test('asks a signed-in user for nothing but the code', async () => {
    const user = family.server.database.createUser('Auntie');
    const phone = await launchApp(await family.createSignedInPhone(user));
    act(() => phone.links.deliverUrl(`oncemore://invite/${family.addInvite()}`));
    await pressButton('Accept invite');
    await screen.findByText('You’re on Hana’s shelf');
    expect(family.getRole(user)).toBe('supporter');
  });

  test.each([
    ['an expired', { expiresAt: '2026-06-01T12:00:00.000Z' }, /^This invite has expired/],
    ['a used', { isUsed: true }, /^This invite has already been used.*remove the extra person/],
  ])('explains %s code', async (_, fields, message) => {
    await launchApp(family.createConnectedPhone());
    await submitInviteCode(family.addInvite(fields));
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test.each([
    [404, 'invite_unknown', /^We can’t find this invite/],
    [409, 'member_limit', /^This shelf is full/],
    [429, 'rate_limited', /^Too many tries/],
  ])('explains the refusal %i %s', async (status, code, message) => {
    family.server.routes['POST /invites/accept'] = createRefusal(status, code);
    await launchApp(family.createConnectedPhone());
    await submitInviteCode('7KQ4-M2XD');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('retries a failed first download', async () => {
    const { routes } = family.server;
    const syncShelf = routes['POST /sync'];
    routes['POST /sync'] = createRefusal(500, 'internal_error');
    await launchApp(family.createConnectedPhone());
    await submitInviteCode(family.addInvite());
    await pressButton('I’ve saved it');
    await findHeading('The books haven’t arrived yet');
    routes['POST /sync'] = syncShelf;
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: /^Moon Slippers, / })).toBeOnTheScreen();
  });

  test('shows the progress of the first download', async () => {
    const { routes } = family.server;
    const { log } = family.shelf;
    routes['POST /sync'] = () => {
      routes['POST /sync'] = () => new Promise(() => undefined);
      const page = { cursor: '2', revision: 2, changes: log.slice(0, 2) };
      return { status: 200, data: { ...page, rejections: [], hasMore: true } };
    };
    await launchApp(family.createConnectedPhone());
    await submitInviteCode(family.addInvite());
    await pressButton('I’ve saved it');
    expect(await screen.findByText('67%')).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  test('that starts the app fills in the code without using it', async () => {
    const phone = family.createConnectedPhone();
    phone.links.initialUrl = 'oncemore://invite/7kq4m2xd';
    await launchApp(phone);
    expect(await screen.findByDisplayValue('7KQ4-M2XD')).toBeOnTheScreen();
    expect(phone.http.requests).toEqual([]);
  });

  test('is kept while a signed-out member signs in first', async () => {
    const phone = family.createConnectedPhone(sharedRecords, buildMemberDocuments('owner'));
    phone.links.initialUrl = 'oncemore://invite/7KQ4M2XD';
    await launchApp(phone);
    await pressButton('Sign in instead');
    await fillField('Recovery code', family.users.owner.recoveryCode);
    await pressButton('Sign in');
    await screen.findByRole('button', { name: 'Accept invite' });
    expect(screen.getByDisplayValue('7KQ4-M2XD')).toBeOnTheScreen();
  });

  test('replaces the code of an earlier link', async () => {
    const phone = await launchApp(family.createConnectedPhone());
    act(() => phone.links.deliverUrl('oncemore://invite/AAAABBBB'));
    await screen.findByDisplayValue('AAAA-BBBB');
    act(() => phone.links.deliverUrl('oncemore://invite/7KQ4M2XD'));
    expect(await screen.findByDisplayValue('7KQ4-M2XD')).toBeOnTheScreen();
  });
});

describe('"Same child?"', () => {
  async function joinWithOwnHana(role) {
    const child = buildChild({ name: ' hana' });
    const shelf = buildShelf({ childId: child.id });
    const book = buildBook({ shelfId: shelf.id, title: 'Moon Slippers', isbn: moonBook.isbn });
    const reading = buildReading({ bookId: book.id });
    const records = { child: [child], shelf: [shelf], book: [book], reading: [reading] };
    const phone = await launchApp(family.createConnectedPhone(records));
    await openSharing();
    await submitInviteCode(family.addInvite({ role }));
    await pressButton('I’ve saved it');
    await screen.findByText('You’re on Hana’s shelf');
    return phone;
  }

  test('yes moves the partner’s readings to the shared shelf', async () => {
    await joinWithOwnHana('partner');
    await pressButton('Yes, join the shelves');
    await waitFor(() =>
      expect(family.shelf.log.at(-1)).toMatchObject({ record: { bookId: moonBook.id } }),
    );
  });

  test('no is remembered after a restart', async () => {
    const phone = await joinWithOwnHana('partner');
    await pressButton('No, keep both');
    await restartApp(phone);
    await findHeading('Shelf');
    expect(screen.queryByRole('heading', { name: 'Same child?' })).toBeNull();
  });

  test('is asked again after a restart if it was only closed', async () => {
    const phone = await joinWithOwnHana('partner');
    await pressButton('Close');
    await restartApp(phone);
    expect(await findHeading('Same child?')).toBeOnTheScreen();
  });

  test('is not asked of a supporter', async () => {
    await joinWithOwnHana('supporter');
    await findHeading('Shelf');
    expect(screen.queryByRole('heading', { name: 'Same child?' })).toBeNull();
  });
});
