import { screen, waitFor } from '@testing-library/react-native';

import { buildReading } from '../../../dev/sampleData/recordBuilders';
import { buildMemberDocuments, moonBook, oneChild, twoChildren } from '../../fixtures/family';
import { fillField, openTab, pressButton, pressControl, renderApp, restartApp } from '../renderApp';

async function openSetting(name, records = oneChild) {
  const phone = await renderApp(records);
  await openTab('Settings');
  await pressButton(name);
  return phone;
}

describe('first launch', () => {
  test('a name is required', async () => {
    await renderApp();
    await pressButton('Start a shelf');
    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  test('a birthday shows the age in the header', async () => {
    const phone = await renderApp();
    await fillField('Child’s name', 'Hana');
    await pressButton(/^Birthday/);
    await phone.datePicker.confirmDate(new Date(2023, 3, 15));
    await pressButton('Start Hana’s shelf');
    expect(await screen.findByText('3y 2m')).toBeOnTheScreen();
  });
});

describe('children', () => {
  async function deleteChild(name, typedName) {
    await pressButton(`Edit ${name}`);
    await pressButton(`Delete ${name}’s shelf`);
    await fillField('Type the name to confirm', typedName);
    await pressButton('Delete forever');
  }

  test('a new child is selected, with an empty shelf', async () => {
    await renderApp({ ...oneChild, book: [moonBook] });
    await pressButton(/^Switch child/);
    await pressButton('Add a child');
    await fillField('Child’s name', 'Mio');
    await pressButton('Start their shelf');
    expect(await screen.findByRole('button', { name: 'Switch child, Mio' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Add your first book' })).toBeOnTheScreen();
  });

  test('a child is renamed', async () => {
    await openSetting(/^Children/);
    await pressButton('Edit Hana');
    await fillField('Child’s name', 'Hanako');
    await pressButton('Save changes');
    expect(await screen.findByRole('button', { name: 'Edit Hanako' })).toBeOnTheScreen();
  });

  test('a birthday after a reading is refused beside the field', async () => {
    const reading = [buildReading({ bookId: moonBook.id })];
    const phone = await openSetting(/^Children/, { ...oneChild, book: [moonBook], reading });
    await pressButton('Edit Hana');
    await pressButton(/^Birthday/);
    await phone.datePicker.confirmDate(new Date(2026, 2, 1));
    await pressButton('Save changes');
    expect(await screen.findByText(/first reading, on January 1, 2026/)).toBeOnTheScreen();
  });

  test('deleting needs the child’s name', async () => {
    await openSetting(/^Children/);
    await deleteChild('Hana', 'Han');
    expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
  });

  test('the typed name ignores case and outer spaces', async () => {
    await openSetting(/^Children/, twoChildren);
    await deleteChild('Ren', ' rEN ');
    await screen.findByRole('button', { name: 'Edit Hana' });
    expect(screen.queryByRole('button', { name: 'Edit Ren' })).toBeNull();
  });

  test('deleting a child removes the exported PDFs', async () => {
    const { fileStore } = await openSetting(/^Children/, twoChildren);
    const location = { directory: 'cache', name: 'exports/Ren-readings.pdf' } as const;
    await fileStore.writeText(location, 'The books we read with Ren');
    await deleteChild('Ren', 'Ren');
    await waitFor(async () => expect(await fileStore.hasFile(location)).toBe(false));
  });

  test('a shared child is only removed from a phone that is signed out', async () => {
    await renderApp(oneChild, buildMemberDocuments('owner'));
    await openTab('Settings');
    await pressButton(/^Children/);
    await pressButton('Edit Hana');
    await pressButton('Delete Hana’s shelf');
    expect(await screen.findByText(/only removed from here/)).toBeOnTheScreen();
  });

  test('deleting the last child returns to first launch', async () => {
    await openSetting(/^Children/);
    await deleteChild('Hana', 'Hana');
    const name = 'Who are you reading to?';
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });
});

describe('tags', () => {
  const records = { ...oneChild, book: [moonBook] };

  test('a tag is renamed on its books', async () => {
    await openSetting('Tags', records);
    await pressButton(/^Bedtime/);
    await fillField('Tag name', 'Night');
    await pressButton('Rename tag');
    expect(await screen.findByRole('button', { name: 'Night, 1 book' })).toBeOnTheScreen();
  });

  test('a tag is removed from its books', async () => {
    await openSetting('Tags', records);
    await pressButton(/^Bedtime/);
    await pressButton('Remove from all books');
    expect(await screen.findByRole('heading', { name: 'No tags yet' })).toBeOnTheScreen();
  });
});

test('a book is restored from Recently Deleted', async () => {
  const book = [{ ...moonBook, deleted: true, updatedAt: '2026-06-01T12:00:00.000Z' }];
  await openSetting('Recently Deleted', { ...oneChild, book });
  await pressButton('Restore Moon Slippers');
  await pressButton('Back');
  await openTab('Shelf');
  expect(await screen.findByRole('button', { name: /^Moon Slippers/ })).toBeOnTheScreen();
});

test('the appearance also applies to the system’s dialogs', async () => {
  const phone = await openSetting(/^Appearance/);
  await pressControl('radio', 'Dark');
  expect(phone.device.colorSchemeOverride).toBe('dark');
});

test('the appearance is there after a restart', async () => {
  const phone = await openSetting(/^Appearance/);
  await pressControl('radio', 'Dark');
  await restartApp(phone);
  await openTab('Settings');
  expect(await screen.findByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
});
