import { screen, waitFor } from '@testing-library/react-native';

import { formatCode } from '@/domain/codes';

import { buildChild, buildShelf } from '../../../dev/sampleData/recordBuilders';
import { hanaShelf, ren, renShelf } from '../../fixtures/family';
import { fillField, findHeading, launchApp, pressButton, pressControl } from '../renderApp';
import { createFamily, openSharing, setOnline } from './createFamily';

const mio = buildChild({ name: 'Mio' });
const mioShelf = buildShelf({ childId: mio.id });

let family: ReturnType<typeof createFamily>;

beforeEach(() => {
  family = createFamily();
});

async function launchSignedOut() {
  const records = { child: [mio, ren], shelf: [mioShelf, renShelf] };
  const phone = await launchApp(family.createConnectedPhone(records));
  await openSharing();
  return phone;
}

async function fillTurnOnForm() {
  const phone = await launchSignedOut();
  await pressButton('Turn on sharing');
  await fillField('Your name', 'Auntie');
  return phone;
}

function findNewUser() {
  return family.server.database.users.find(({ displayName }) => displayName === 'Auntie');
}

describe('turning on sharing', () => {
  test('says that records are stored on the server before sending anything', async () => {
    const phone = await fillTurnOnForm();
    expect(screen.getByText(/are stored on the Oncemore server/)).toBeOnTheScreen();
    expect(phone.http.requests).toEqual([]);
  });

  test('requires a name', async () => {
    await fillTurnOnForm();
    await fillField('Your name', '  ');
    await pressButton('Agree and turn on');
    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  test('shows the recovery code to copy', async () => {
    const phone = await fillTurnOnForm();
    await pressButton('Agree and turn on');
    await pressButton('Copy');
    expect(phone.device.clipboardText).toBe(findNewUser().recoveryCode);
  });

  test('keeps the typed name for a retry after a failure', async () => {
    const phone = await fillTurnOnForm();
    await setOnline(phone, false);
    await pressButton('Agree and turn on');
    expect(await screen.findByRole('alert', { name: /Couldn’t connect/ })).toBeOnTheScreen();
    await setOnline(phone, true);
    await pressButton('Agree and turn on');
    await findHeading('Save your recovery code');
    expect(findNewUser()).toBeDefined();
  });

  test('uploads an unchecked child only when asked later', async () => {
    const { shelves } = family.server.database;
    await fillTurnOnForm();
    await pressControl('checkbox', 'Ren');
    await pressButton('Agree and turn on');
    await pressButton('I’ve saved it');
    await screen.findByText('Auntie (you)');
    expect([...shelves.keys()]).toEqual([hanaShelf.id, mioShelf.id]);

    await pressButton('Upload Ren’s shelf');
    await pressButton('Upload shelf');
    await waitFor(() => expect(shelves.has(renShelf.id)).toBe(true));
  });
});

describe('signing in', () => {
  async function submitRecoveryCode(code) {
    await launchSignedOut();
    await pressButton('Use a recovery code');
    await fillField('Recovery code', code);
    await pressButton('Sign in');
  }

  test('brings the account’s shelves', async () => {
    await submitRecoveryCode(formatCode(family.users.owner.recoveryCode).toLowerCase());
    expect(await findHeading('Who sees Hana’s shelf')).toBeOnTheScreen();
  });

  test('names the length of an incomplete code', async () => {
    await submitRecoveryCode('7KQ4-M2XD');
    expect(
      await screen.findByText('A recovery code has 24 letters and numbers.'),
    ).toBeOnTheScreen();
  });

  test('explains an unknown code', async () => {
    await submitRecoveryCode('Z'.repeat(24));
    expect(await screen.findByText(/^No account has this recovery code/)).toBeOnTheScreen();
  });
});

describe('the account', () => {
  test('replacing the recovery code shows the new one', async () => {
    const recoveryCode = 'AAAA-BBBB-CCCC-DDDD-EEEE-FFFF';
    family.server.routes['POST /accounts/current/recovery-code'] = () => ({
      status: 200,
      data: { recoveryCode },
    });
    await family.launchAs('owner');
    await openSharing();
    await pressButton('Recovery code');
    await screen.findByText(family.users.owner.recoveryCode);
    await pressButton('Replace code');
    await pressButton('Replace');
    expect(await screen.findByText('AAAA-BBBB-CCCC DDDD-EEEE-FFFF')).toBeOnTheScreen();
  });

  test('a new name shows in the member list', async () => {
    family.server.routes['PATCH /accounts/current'] = ({ user, body }) => ({
      status: 200,
      data: Object.assign(user, body),
    });
    await family.launchAs('owner');
    await openSharing();
    await pressButton('Name, Mom');
    await fillField('Your name', 'Mama');
    await pressButton('Save name');
    expect(await screen.findByText('Mama (you)')).toBeOnTheScreen();
  });

  test('signing out warns about unsent changes', async () => {
    const phone = await family.launchAs('owner');
    await setOnline(phone, false);
    await pressButton('Log a reading of Moon Slippers');
    await openSharing();
    await pressButton('Sign out');
    expect(await screen.findByRole('alert', { name: /^1 change won’t reach/ })).toBeOnTheScreen();
  });

  test('after signing out, turning on sharing points to the earlier account', async () => {
    await family.launchAs('owner');
    await openSharing();
    await pressButton('Sign out');
    await pressButton('Sign out now');
    await pressButton('Turn on sharing');
    await pressButton('Sign in instead');
    expect(await findHeading('Welcome back')).toBeOnTheScreen();
  });

  test('signing out keeps the shelf', async () => {
    await family.launchAs('owner');
    await openSharing();
    await pressButton('Sign out');
    await pressButton('Sign out now');
    await findHeading('One shelf for everyone');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Children, Hana' })).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function openDeletion(role) {
    family.server.routes['DELETE /accounts/current'] = () => ({ status: 204 });
    const phone = await family.launchAs(role);
    await openSharing();
    await pressButton('Delete account');
    return phone;
  }

  test('hands the shelf to the partner by default', async () => {
    const transferOwnership = jest.fn(() => ({ status: 204 }));
    family.server.routes[`PUT /shelves/${hanaShelf.id}/owner`] = transferOwnership;
    await openDeletion('owner');
    await pressButton('Delete my account');
    await pressButton('Delete forever');
    await screen.findByRole('button', { name: 'Sharing, Off' });
    const body = { userId: family.users.partner.userId };
    expect(transferOwnership).toHaveBeenCalledWith(expect.objectContaining({ body }));
  });

  test('names who loses access without a handover', async () => {
    await openDeletion('owner');
    await pressControl('radio', 'Stop sharing it');
    expect(screen.getByRole('alert', { name: /^Dad and Grandma will lose/ })).toBeOnTheScreen();
  });

  test('returns a member without a shelf of their own to first launch', async () => {
    await openDeletion('supporter');
    await screen.findByText(/^You leave Hana’s shelf/);
    await pressButton('Delete my account');
    await pressButton('Delete forever');
    expect(await findHeading('Who are you reading to?')).toBeOnTheScreen();
  });

  test('offers a retry when the shelves cannot be loaded', async () => {
    await family.launchAs('owner');
    await openSharing();
    family.server.failure = 'serverError';
    await pressButton('Delete account');
    await findHeading('Couldn’t load your shelves');
    family.server.failure = null;
    await pressButton('Try again');
    expect(await screen.findByRole('radio', { name: 'Hand it to Dad' })).toBeChecked();
  });
});
