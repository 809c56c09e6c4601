import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  buildBook,
  buildExternalCount,
  buildReading,
} from '../../../dev/sampleData/recordBuilders';
import {
  buildMemberDocuments,
  hana,
  hanaShelf,
  moonBook,
  oneChild,
  twoChildren,
} from '../../fixtures/family';
import { setTimeZone } from '../../setup/setTimeZone';
import { fillField, openTab, pressButton, pressControl, renderApp } from '../renderApp';

const bookId = moonBook.id;
const reading = buildReading({ bookId });
const ENTRY = /^Reading: /;

async function openBook(records = {}, documents = {}) {
  const phone = await renderApp({ ...oneChild, book: [moonBook], ...records }, documents);
  await pressButton(/^Moon Slippers/);
  return phone;
}

async function chooseAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('the log sheet', () => {
  test('three taps on Save log one reading', async () => {
    await openBook();
    await pressButton('Log reading');
    const saveButton = await screen.findByRole('button', { name: 'Save reading' });
    await act(async () => [1, 2, 3].forEach(() => fireEvent.press(saveButton)));
    expect(await screen.findAllByRole('button', { name: ENTRY })).toHaveLength(1);
  });

  test('it saves last night, a mood and a comment', async () => {
    await openBook();
    await pressButton('Log reading');
    await pressControl('radio', 'Last night');
    await pressControl('radio', 'Happy');
    await fillField('Comment', 'Giggled');
    await pressButton('Save reading');
    const name = 'Reading: Yesterday, 7:30 pm, 4y 5m, Happy, Giggled';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('a future date is refused beside the field', async () => {
    const phone = await openBook();
    await pressButton('Log reading');
    await pressButton('Pick a date');
    await phone.datePicker.confirmDate(new Date(2026, 5, 15, 23, 0));
    await pressButton('Save reading');
    expect(await screen.findByText('A reading can’t be in the future.')).toBeOnTheScreen();
  });

  test('a comment over the limit is refused and kept', async () => {
    await openBook();
    await pressButton('Log reading');
    await fillField('Comment', 'a'.repeat(501));
    await pressButton('Save reading');
    expect(await screen.findByText('Use up to 500 characters.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('a'.repeat(501))).toBeOnTheScreen();
  });

  test('Also listening logs the reading for the sibling', async () => {
    await openBook(twoChildren);
    await pressButton('Log reading');
    await pressControl('checkbox', 'Ren');
    await pressButton('Save reading');
    await pressButton('Back');
    await pressButton(/^Switch child/);
    await pressControl('radio', 'Ren');
    expect(await screen.findByRole('button', { name: /^Moon Slippers, 1 time/ })).toBeOnTheScreen();
  });

  test.each(['Asia/Tokyo', 'America/Los_Angeles'])(
    'a picked date survives three saves in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      const child = [{ ...hana, birthday: '2022-04-01' }];
      const phone = await openBook({ child, reading: [reading] });
      await pressButton(ENTRY);
      await pressButton(/^Change the date/);
      await phone.datePicker.confirmDate(new Date(2026, 3, 1));
      await pressButton('Save reading');
      for (let saveCount = 0; saveCount < 2; saveCount += 1) {
        await pressButton(ENTRY);
        await pressButton('Save reading');
      }
      const name = 'Reading: Wed, Apr 1, 12:00 am, 4y 0m';
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    },
  );
});

describe('the timeline', () => {
  test('a reading that is dated 3 minutes ahead is shown', async () => {
    const readAt = new Date(2026, 5, 15, 19, 33).toISOString();
    await openBook({ reading: [{ ...reading, readAt }] });
    expect(await screen.findByText('Today, 7:33 pm')).toBeOnTheScreen();
  });

  test('a reading is deleted from its menu', async () => {
    await openBook({ reading: [reading] });
    await userEvent.longPress(await screen.findByRole('button', { name: ENTRY }));
    await pressButton('Delete');
    expect(await screen.findByText(/^No readings logged yet/)).toBeOnTheScreen();
  });

  test('Undo brings a deleted reading back', async () => {
    await openBook({ reading: [reading] });
    await pressButton(ENTRY);
    await pressButton('Delete reading');
    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: ENTRY })).toBeOnTheScreen();
  });

  test('a supporter has no control that writes', async () => {
    await openBook({ reading: [reading] }, buildMemberDocuments('supporter'));
    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
  });
});

describe('external counts', () => {
  const externalCount = [buildExternalCount({ shelfId: hanaShelf.id, bookId, readingCount: 12 })];

  test('a count is added to the total', async () => {
    await openBook({ reading: [reading] });
    await chooseAction('Add readings counted elsewhere');
    await fillField('Number of readings', '12');
    await pressButton('Add readings');
    expect(await screen.findByText('1 logged here + 12 counted elsewhere')).toBeOnTheScreen();
  });

  test('its number and date can be corrected', async () => {
    const phone = await openBook({ externalCount });
    await pressButton(/12 counted elsewhere/);
    await pressButton(/^12 readings/);
    await fillField('Number of readings', '21');
    await pressButton(/^Counted on/);
    await phone.datePicker.confirmDate(new Date(2025, 2, 3));
    await pressButton('Save count');
    const name = '21 readings, Mar 3, 2025';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('Undo brings a deleted count back', async () => {
    await openBook({ externalCount });
    await pressButton(/12 counted elsewhere/);
    await pressButton(/^12 readings/);
    await pressButton('Delete count');
    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: /^12 readings/ })).toBeOnTheScreen();
  });
});

describe('the book', () => {
  test('its title can be edited', async () => {
    await openBook();
    await chooseAction('Edit book');
    await fillField('Title', 'Moon Boots');
    await pressButton('Save changes');
    expect(await screen.findByRole('heading', { name: 'Moon Boots' })).toBeOnTheScreen();
  });

  test('its last tag can be removed', async () => {
    await openBook();
    await chooseAction('Edit book');
    await pressControl('checkbox', 'Bedtime');
    await pressButton('Save changes');
    await screen.findByRole('heading', { name: 'Moon Slippers' });
    expect(screen.queryByText('Bedtime')).toBeNull();
  });

  test('another book’s ISBN is refused with that book’s title', async () => {
    const otherBook = buildBook({ shelfId: hanaShelf.id, title: 'Other', isbn: '9784000000001' });
    await openBook({ book: [moonBook, otherBook] });
    await chooseAction('Edit book');
    await fillField('ISBN', otherBook.isbn);
    await pressButton('Save changes');
    expect(await screen.findByText(/^“Other” on this shelf already has/)).toBeOnTheScreen();
  });

  test('entering a tag suggests the existing ones', async () => {
    const otherBook = buildBook({ shelfId: hanaShelf.id, title: 'Other', tags: ['Animals'] });
    await openBook({ book: [moonBook, otherBook] });
    await chooseAction('Edit book');
    await pressButton('Add a tag');
    await fillField('Tag', 'ani');
    expect(screen.getByRole('button', { name: 'Animals' })).toBeOnTheScreen();
  });

  test('it moves to Want to Read', async () => {
    await openBook();
    await chooseAction('Move to Want to Read');
    await pressButton('Back');
    await openTab('Want to Read');
    const name = 'Mark as read: Moon Slippers';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('deleting names the number of readings', async () => {
    await openBook({ reading: [reading, buildReading({ bookId })] });
    await chooseAction('Delete book');
    expect(screen.getByText(/^2 readings go with it/)).toBeOnTheScreen();
  });

  test('Undo brings it back with its readings', async () => {
    await openBook({ reading: [reading] });
    await chooseAction('Delete book');
    await pressButton('Delete');
    await screen.findByRole('heading', { name: 'Add your first book' });
    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: /^Moon Slippers, 1 time/ })).toBeOnTheScreen();
  });
});
