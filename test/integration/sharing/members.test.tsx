import { screen, waitFor } from '@testing-library/react-native';

import { hanaShelf } from '../../fixtures/family';
import { findHeading, openTab, pressButton } from '../renderApp';
import { createFamily, createRefusal, openSharing, setOnline } from './createFamily';

let family: ReturnType<typeof createFamily>;

beforeEach(() => {
  family = createFamily();
});

async function openMembers(role) {
  const phone = await family.launchAs(role);
  await openSharing();
  await screen.findByText(/\(you\)$/);
  return phone;
}

async function chooseMemberAction(name, action) {
  await pressButton(`Options for ${name} on Hana’s shelf`);
  await pressButton(action);
}

test.each([
  ['owner', ['Options for Dad on Hana’s shelf', 'Options for Grandma on Hana’s shelf']],
  ['partner', ['Leave Hana’s shelf', 'Options for Grandma on Hana’s shelf']],
  ['supporter', ['Leave Hana’s shelf']],
])('the member list gives the %s only the permitted controls', async (role, expectedNames) => {
  await openMembers(role);
  const buttons = screen.getAllByRole('button', { name: /Hana’s shelf$/ });
  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expectedNames);
});

test('a supporter cannot invite', async () => {
  await openMembers('supporter');
  expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull();
});

test('the owner makes a supporter a partner', async () => {
  await openMembers('owner');
  await chooseMemberAction('Grandma', 'Change to partner');
  await pressButton('Make partner');
  await waitFor(() => expect(screen.getAllByText('Partner · can add and edit')).toHaveLength(2));
});

test('the owner makes a partner a supporter', async () => {
  await openMembers('owner');
  await chooseMemberAction('Dad', 'Change to supporter');
  await pressButton('Make supporter');
  await screen.findByText('Dad is now a supporter');
  expect(family.getRole(family.users.partner)).toBe('supporter');
});

test('the owner can leave after handing over ownership', async () => {
  family.server.routes[`PUT /shelves/${hanaShelf.id}/owner`] = () => {
    family.setRole(family.users.owner, 'partner');
    family.setRole(family.users.partner, 'owner');
    return { status: 204 };
  };
  await openMembers('owner');
  await chooseMemberAction('Dad', 'Hand over ownership');
  await pressButton('Hand over');
  expect(await screen.findByRole('button', { name: 'Leave Hana’s shelf' })).toBeOnTheScreen();
});

test('a partner removes a supporter', async () => {
  await openMembers('partner');
  await chooseMemberAction('Grandma', 'Remove from shelf');
  await pressButton('Remove');
  await screen.findByText('Grandma was removed');
  expect(family.getRole(family.users.supporter)).toBeUndefined();
});

test('a failed removal stays open for a retry', async () => {
  const phone = await openMembers('owner');
  await setOnline(phone, false);
  await chooseMemberAction('Grandma', 'Remove from shelf');
  await pressButton('Remove');
  await screen.findByRole('alert', { name: /^Couldn’t connect/ });
  await setOnline(phone, true);
  await pressButton('Remove');
  expect(await screen.findByText('Grandma was removed')).toBeOnTheScreen();
});

test('the member list offers a retry after an error', async () => {
  const { routes } = family.server;
  const listMembers = routes['GET /members'];
  routes['GET /members'] = createRefusal(500, 'internal_error');
  await family.launchAs('owner');
  await openSharing();
  await screen.findByText('Couldn’t load Hana’s family');
  routes['GET /members'] = listMembers;
  await pressButton('Retry loading Hana’s family');
  expect(await screen.findByText('Mom (you)')).toBeOnTheScreen();
});

test('the member list loads when the phone is online again', async () => {
  const phone = await family.launchAs('owner');
  await setOnline(phone, false);
  await openSharing();
  await screen.findByText('Go online to see Hana’s family.');
  await setOnline(phone, true);
  expect(await screen.findByText('Mom (you)')).toBeOnTheScreen();
});

test('a supporter leaves from the Children screen', async () => {
  await family.launchAs('supporter');
  await openTab('Settings');
  await pressButton('Children, Hana');
  await pressButton('Leave Hana’s shelf');
  await pressButton('Leave shelf');
  expect(await findHeading('Who are you reading to?')).toBeOnTheScreen();
  expect(family.getRole(family.users.supporter)).toBeUndefined();
});
