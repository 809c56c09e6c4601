import { act, screen } from '@testing-library/react-native';

import { buildReading } from '../../../dev/sampleData/recordBuilders';
import { createErrorReply } from '../../../dev/standIns/httpAdapters';
import { moonBook, oneChild, renShelf, twoChildren } from '../../fixtures/family';
import { emitAppState } from '../emitAppState';
import {
  createPhone,
  fillField,
  findHeading,
  launchApp,
  openTab,
  pressButton,
  pressControl,
} from '../renderApp';

const NOT_FOUND_MESSAGE = "Couldn't find it — enter manually";
const UNKNOWN_ISBN = '9791234567896';
const sampleBook = {
  isbn: '9784000000001',
  title: 'Sample Book',
  author: 'A. Writer',
  publisher: 'Pub Co',
  coverUrl: null,
};
const secondBook = { ...sampleBook, isbn: '9798888904503', title: 'Second Book' };

function replyFromCatalog({ params }) {
  const books = [sampleBook, secondBook];
  if (params.q) return { status: 200, data: books.filter(({ title }) => title.includes(params.q)) };
  const book = books.find(({ isbn }) => isbn === params.isbn);
  return book ? { status: 200, data: book } : createErrorReply(404, 'book_not_found');
}

async function openAddBook(records = oneChild, cameraPermission = 'granted') {
  const phone = createPhone(records);
  phone.http.setHandler(replyFromCatalog);
  phone.barcodeScanner.permission = cameraPermission;
  await launchApp(phone);
  await pressButton('Add a book');
  return phone;
}

describe('scanning', () => {
  test('Save and log a reading gives a count of 1', async () => {
    const phone = await openAddBook();
    await phone.barcodeScanner.scanCode(sampleBook.isbn);
    await pressButton('Save and log a reading');
    expect(await screen.findByRole('button', { name: /^Sample Book, 1 time/ })).toBeOnTheScreen();
  });

  test('the reports A, A, A, B, B make two lookups', async () => {
    const phone = await openAddBook();
    for (const { isbn } of [sampleBook, sampleBook, sampleBook, secondBook, secondBook]) {
      await phone.barcodeScanner.scanCode(isbn);
    }
    await findHeading('Second Book');
    expect(phone.http.requests).toHaveLength(2);
  });

  test.each(['0078073003501', '1920093005804'])('the price code %s gives a hint', async (code) => {
    const phone = await openAddBook();
    await phone.barcodeScanner.scanCode(code);
    expect(screen.getByText(/starts with 978, also inside the cover/)).toBeOnTheScreen();
    expect(phone.barcodeScanner.viewProps.isActive).toBe(true);
  });

  test.each(['read', 'want'])('a book on the %s list opens with a toast', async (list) => {
    const phone = await openAddBook({ ...oneChild, book: [{ ...moonBook, list }] });
    await phone.barcodeScanner.scanCode(moonBook.isbn);
    expect(await findHeading('Moon Slippers')).toBeOnTheScreen();
    expect(screen.getByText(/^Already on Hana’s/)).toBeOnTheScreen();
  });

  test('Back from an existing book stays on the scanner while the book is in view', async () => {
    const phone = await openAddBook({ ...oneChild, book: [moonBook] });
    await phone.barcodeScanner.scanCode(moonBook.isbn);
    phone.clock.now = new Date(phone.clock.now.getTime() + 60_000);
    await pressButton('Back');
    await phone.barcodeScanner.scanCode(moonBook.isbn);
    expect(await findHeading('Add a book')).toBeOnTheScreen();
  });

  test('a book on a sibling’s shelf is filled in offline', async () => {
    const phone = await openAddBook({
      ...twoChildren,
      book: [{ ...moonBook, shelfId: renShelf.id }],
    });
    act(() => phone.network.setOnline(false));
    await phone.barcodeScanner.scanCode(moonBook.isbn);
    expect(await findHeading('Moon Slippers')).toBeOnTheScreen();
  });

  test('Save and scan another saves two books in a row', async () => {
    const phone = await openAddBook();
    await phone.barcodeScanner.scanCode(sampleBook.isbn);
    await pressButton('Save and scan another');
    await phone.barcodeScanner.scanCode(secondBook.isbn);
    await findHeading('Second Book');
    await pressButton('Save to Hana’s shelf');
    expect(await screen.findByText(/^2 books/)).toBeOnTheScreen();
  });

  describe('a deleted book', () => {
    const records = {
      ...oneChild,
      book: [{ ...moonBook, deleted: true }],
      reading: [buildReading({ bookId: moonBook.id })],
    };

    test('can be restored with its readings', async () => {
      const phone = await openAddBook(records);
      await phone.barcodeScanner.scanCode(moonBook.isbn);
      await pressButton('Restore with 1 reading');
      expect(await screen.findByRole('button', { name: /^Reading: / })).toBeOnTheScreen();
    });

    test('can be added as new', async () => {
      const phone = await openAddBook(records);
      await phone.barcodeScanner.scanCode(moonBook.isbn);
      await pressButton('Add as new');
      await pressButton('Save to Hana’s shelf');
      expect(
        await screen.findByRole('button', { name: 'Moon Slippers, 0 times' }),
      ).toBeOnTheScreen();
    });
  });
});

describe('the camera', () => {
  test('without permission it offers the phone’s settings', async () => {
    const phone = await openAddBook(oneChild, 'denied');
    await pressButton('Open Settings');
    expect(phone.links.settingsOpenCount).toBe(1);
  });

  test('without permission it offers keyword search', async () => {
    await openAddBook(oneChild, 'denied');
    await pressButton('Search by keyword');
    expect(screen.getByRole('searchbox', { name: 'Search for a book' })).toBeOnTheScreen();
  });

  test('it starts after the permission is granted in the phone’s settings', async () => {
    const phone = await openAddBook(oneChild, 'denied');
    await emitAppState('background');
    phone.barcodeScanner.permission = 'granted';
    await emitAppState('active');
    expect(phone.barcodeScanner.viewProps.isActive).toBe(true);
  });

  test('it stops when another screen covers it', async () => {
    const phone = await openAddBook();
    await pressButton('Enter manually');
    expect(phone.barcodeScanner.viewProps.isActive).toBe(false);
  });

  test('it stops behind a sheet', async () => {
    const phone = await openAddBook();
    await pressButton('Type ISBN');
    expect(phone.barcodeScanner.viewProps.isActive).toBe(false);
  });

  test('it stops while a note for the scanned book is unsaved', async () => {
    const phone = await openAddBook();
    await phone.barcodeScanner.scanCode(sampleBook.isbn);
    await pressControl('radio', 'Want to Read');
    await fillField('Where you heard of it', 'Grandma');
    expect(phone.barcodeScanner.viewProps.isActive).toBe(false);
  });

  test('the flashlight button turns on the torch', async () => {
    const phone = await openAddBook();
    await pressButton('Turn on the flashlight');
    expect(phone.barcodeScanner.viewProps.isTorchOn).toBe(true);
  });

  test('a failure is explained', async () => {
    const phone = await openAddBook();
    await phone.barcodeScanner.failCamera();
    expect(await findHeading('The camera isn’t available')).toBeOnTheScreen();
  });
});

describe('a typed ISBN', () => {
  async function typeIsbn(text) {
    await pressButton('Type ISBN');
    await fillField('ISBN', text);
  }

  test('an ISBN-10 finds the book that was scanned as an ISBN-13', async () => {
    await openAddBook({ ...oneChild, book: [moonBook] });
    await typeIsbn('2253002690');
    await pressButton('Look it up');
    expect(await findHeading('Moon Slippers')).toBeOnTheScreen();
  });

  test('a wrong check digit gives a hint and is still looked up', async () => {
    await openAddBook();
    await typeIsbn(sampleBook.isbn);
    expect(screen.getByText(/may have a typo/)).toBeOnTheScreen();
    await pressButton('Look it up');
    expect(await findHeading('Sample Book')).toBeOnTheScreen();
  });

  test('other text is refused beside the field', async () => {
    await openAddBook();
    await typeIsbn('12345');
    await pressButton('Look it up');
    expect(await screen.findByText(/An ISBN has 10 digits/)).toBeOnTheScreen();
  });
});

describe('a lookup without a result', () => {
  test('keeps the ISBN for manual entry', async () => {
    const phone = await openAddBook();
    await phone.barcodeScanner.scanCode(UNKNOWN_ISBN);
    await screen.findByText(NOT_FOUND_MESSAGE);
    await pressButton('Enter its details');
    expect(await screen.findByDisplayValue(UNKNOWN_ISBN)).toBeOnTheScreen();
  });

  test('keeps the typed title for manual entry', async () => {
    await openAddBook();
    await pressControl('radio', 'Keyword');
    await fillField('Search for a book', 'Homemade');
    await pressButton('Enter its details');
    await pressButton('Save to Hana’s shelf');
    expect(await screen.findByRole('button', { name: 'Homemade, 0 times' })).toBeOnTheScreen();
  });

  test('keeps an ISBN that was typed as a keyword', async () => {
    await openAddBook();
    await pressControl('radio', 'Keyword');
    await fillField('Search for a book', UNKNOWN_ISBN);
    await pressButton('Enter its details');
    expect(await screen.findByLabelText('ISBN')).toHaveDisplayValue(UNKNOWN_ISBN);
  });

  test('can be retried after a failure', async () => {
    const phone = await openAddBook();
    phone.http.setHandler(() => ({ status: 503, data: '' }));
    await phone.barcodeScanner.scanCode(sampleBook.isbn);
    await screen.findByText(NOT_FOUND_MESSAGE);
    phone.http.setHandler(replyFromCatalog);
    await pressButton('Try again');
    expect(await findHeading('Sample Book')).toBeOnTheScreen();
  });
});

describe('keyword search', () => {
  async function chooseResult(keywords) {
    await pressControl('radio', 'Keyword');
    await fillField('Search for a book', keywords);
    await pressButton(new RegExp(keywords));
  }

  test('a slow response for an earlier keyword is ignored', async () => {
    const phone = await openAddBook();
    let sendSlowReply;
    phone.http.setHandler((request) =>
      request.params.q === 'Sample'
        ? new Promise((resolve) => (sendSlowReply = () => resolve(replyFromCatalog(request))))
        : replyFromCatalog(request),
    );
    await pressControl('radio', 'Keyword');
    await fillField('Search for a book', 'Sample');
    await screen.findByLabelText('Looking it up');
    await fillField('Search for a book', 'Second');
    await screen.findByText('Second Book');
    await act(async () => sendSlowReply());
    expect(screen.queryByText('Sample Book')).toBeNull();
  });

  test('a book is saved to Want to Read with its source note', async () => {
    await openAddBook();
    await chooseResult('Sample');
    await pressControl('radio', 'Want to Read');
    await fillField('Where you heard of it', 'Recommended by Grandma');
    await pressButton('Save to Want to Read');
    await screen.findByRole('button', { name: 'Mark as read: Sample Book' });
    expect(screen.getByText('Recommended by Grandma')).toBeOnTheScreen();
  });

  test('the next book starts with the same list, tags and children', async () => {
    await openAddBook(twoChildren);
    await chooseResult('Sample');
    await pressControl('radio', 'Want to Read');
    await pressControl('checkbox', 'Ren');
    await pressButton('Add a tag');
    await fillField('Tag', 'Library');
    await pressButton('Add tag');
    await pressButton('Save to Want to Read');
    await openTab('Shelf');
    await pressButton('Add a book');
    await chooseResult('Second');
    expect(screen.getByRole('radio', { name: 'Want to Read' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Library' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Ren' })).toBeChecked();
  });
});

describe('manual entry', () => {
  test('the title is required', async () => {
    await openAddBook();
    await pressButton('Enter manually');
    await pressButton('Save to Hana’s shelf');
    expect(await screen.findByText('Enter the book’s title.')).toBeOnTheScreen();
  });

  test('it keeps the choices made for a scanned book', async () => {
    const phone = await openAddBook(twoChildren);
    await phone.barcodeScanner.scanCode(sampleBook.isbn);
    await pressControl('checkbox', 'Ren');
    await pressButton('Enter manually');
    expect(await screen.findByRole('checkbox', { name: 'Ren' })).toBeChecked();
  });

  test('the next scanned book starts with its choices', async () => {
    const phone = await openAddBook();
    await pressButton('Enter manually');
    await fillField('Title', 'Homemade');
    await pressControl('radio', 'Want to Read');
    await pressButton('Save and add another');
    await findHeading('Add a book');
    await phone.barcodeScanner.scanCode(sampleBook.isbn);
    expect(await screen.findByRole('radio', { name: 'Want to Read' })).toBeChecked();
  });

  test('a remembered tag that no book has any more is not offered', async () => {
    const addBookPreferences = { list: 'read', tags: ['Libary'], shelfIds: [] };
    await launchApp(createPhone(oneChild, { addBookPreferences }));
    await pressButton('Add a book');
    await pressButton('Enter manually');
    expect(screen.queryByRole('checkbox', { name: 'Libary' })).toBeNull();
  });

  test('leaving with typed text asks first', async () => {
    await openAddBook();
    await pressButton('Enter manually');
    await fillField('Title', 'Homemade');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('Homemade')).toBeOnTheScreen();
  });
});
