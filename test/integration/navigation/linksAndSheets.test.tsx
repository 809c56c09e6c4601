import { act, screen } from '@testing-library/react-native';

import { moonBook, oneChild } from '../../fixtures/family';
import { fillField, pressButton, renderApp } from '../renderApp';

let phone;

function deliverInviteLink() {
  act(() => phone.links.deliverUrl('oncemore://invite/7KQ4M2XD'));
}

/** An open sheet hides the screen beneath it from this query. */
function findAcceptButton() {
  return screen.findByRole('button', { name: 'Agree and accept invite' });
}

async function openReadingSheet() {
  await pressButton(/^Moon Slippers/);
  await pressButton('Log reading');
}

beforeEach(async () => {
  phone = await renderApp({ ...oneChild, book: [moonBook] });
});

test('a link closes a screen’s sheet', async () => {
  await pressButton(/^Sort/);

  deliverInviteLink();

  expect(await findAcceptButton()).toBeOnTheScreen();
});

test('a link closes the reading sheet', async () => {
  await openReadingSheet();

  deliverInviteLink();

  expect(await findAcceptButton()).toBeOnTheScreen();
});

test('a sheet with typed text stays open above the linked screen', async () => {
  await openReadingSheet();
  await fillField('Comment', 'Giggled');

  deliverInviteLink();

  expect(screen.getByDisplayValue('Giggled')).toBeOnTheScreen();
  await pressButton('Save reading');
  expect(await findAcceptButton()).toBeOnTheScreen();
});
