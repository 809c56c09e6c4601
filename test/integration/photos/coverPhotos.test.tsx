import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import * as bookCover from '@/features/books/BookCover';
import { CLEANUP_DELAY_MS } from '@/state/photoCleanup';
import { listStoredPhotoIds } from '@/storage/photoFiles';

import { buildBook } from '../../../dev/sampleData/recordBuilders';
import { createFakePhotoServer } from '../../fakes/createFakePhotoServer';
import {
  account,
  hanaShelf,
  moonBook,
  oneChild,
  renShelf,
  twoChildren,
} from '../../fixtures/family';
import { foxPhoto, moonPhoto } from '../../fixtures/photos';
import { createPhoneWithPhotos } from '../../unit/photos/launchPhotoApp';
import { fillField, launchApp, pressButton, restartApp } from '../renderApp';

const CATALOG_URI = 'https://oncemore.test/books/9782253002697/cover';
const photoBook = {
  ...moonBook,
  coverPhotoId: moonPhoto.id,
  coverUrl: '/books/9782253002697/cover',
};

async function launchPhone(books = [], photos = [], documents = {}) {
  return launchApp(await createPhoneWithPhotos({ ...oneChild, book: books }, photos, documents));
}

/** Covers are decorative, so they have no role. */
function listCoverUris() {
  return [...new Set(screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri))];
}

async function choosePhoto(phone, { bytes }) {
  phone.photoPicker.result = { status: 'picked', bytes };
  await pressButton(/cover photo$/);
  await pressButton('Choose a photo');
}

function findCard(title: string) {
  return screen.findByRole('button', { name: new RegExp(`^${title}, `) });
}

async function openEditBook() {
  await pressButton(/^Moon Slippers, /);
  await pressButton('More actions');
  await pressButton('Edit book');
}

async function openManualEntry(documents = {}) {
  const phone = await launchPhone([], [], documents);
  await pressButton('Add a book');
  await pressButton('Enter manually');
  return phone;
}

function waitUntilStoredPhotos(phone, expectedIds: string[]) {
  return waitFor(async () =>
    expect(await listStoredPhotoIds(phone.fileStore)).toEqual(expectedIds),
  );
}

describe('showing a cover', () => {
  test('a stored photo is in the first render, and the cover renders once', async () => {
    const coverSpy = jest.spyOn(bookCover, 'BookCover');
    await launchPhone([photoBook], [moonPhoto]);
    await findCard('Moon Slippers');
    expect(coverSpy.mock.results.map(({ value }) => value.props.imageUri)).toEqual([moonPhoto.uri]);
    coverSpy.mockRestore();
  });

  test('a photo that is not on the phone falls back to the catalog cover', async () => {
    await launchPhone([photoBook]);
    await findCard('Moon Slippers');
    expect(listCoverUris()).toEqual([CATALOG_URI]);
  });

  test('an undecodable photo falls back to the catalog cover, then the illustration', async () => {
    await launchPhone([photoBook], [moonPhoto]);
    await findCard('Moon Slippers');
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
    expect(listCoverUris()).toEqual([CATALOG_URI]);
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
    expect(listCoverUris()).toEqual([]);
  });
});

describe('entering a book manually', () => {
  test('its photo is on the shelf after a restart', async () => {
    const phone = await openManualEntry();
    await fillField('Title', 'Fox Hill');
    await choosePhoto(phone, foxPhoto);
    await pressButton('Save to Hana’s shelf');
    await findCard('Fox Hill');
    await restartApp(phone);
    await findCard('Fox Hill');
    expect(listCoverUris()).toEqual([foxPhoto.uri]);
  });

  test('Take a photo opens the camera', async () => {
    const phone = await openManualEntry();
    await pressButton('Add a cover photo');
    await pressButton('Take a photo');
    expect(phone.photoPicker.requestedSources).toEqual(['camera']);
  });

  test('an open form keeps its photo', async () => {
    const phone = await openManualEntry();
    await choosePhoto(phone, foxPhoto);
    await act(() => new Promise((resolve) => setTimeout(resolve, CLEANUP_DELAY_MS + 100)));
    expect(await listStoredPhotoIds(phone.fileStore)).toEqual([foxPhoto.id]);
  });

  test('discarding the form erases its photo', async () => {
    const phone = await openManualEntry();
    await choosePhoto(phone, foxPhoto);
    await pressButton('Back');
    await pressButton('Discard');
    await waitUntilStoredPhotos(phone, []);
  });
});

describe('editing a book', () => {
  test('a replaced photo shows everywhere, and the old file is erased', async () => {
    const phone = await launchPhone([photoBook], [moonPhoto]);
    await openEditBook();
    await choosePhoto(phone, foxPhoto);
    await pressButton('Save changes');
    await pressButton('Back');
    expect(listCoverUris()).toEqual([foxPhoto.uri]);
    await waitUntilStoredPhotos(phone, [foxPhoto.id]);
  });

  test('removing the photo brings back the catalog cover', async () => {
    await launchPhone([photoBook], [moonPhoto]);
    await openEditBook();
    await pressButton('Change cover photo');
    await pressButton('Remove photo');
    await pressButton('Save changes');
    await pressButton('Back');
    expect(listCoverUris()).toEqual([CATALOG_URI]);
  });

  test('a failed write gives a message and keeps the previous photo', async () => {
    const phone = await launchPhone([photoBook], [moonPhoto]);
    await openEditBook();
    jest.spyOn(phone.fileStore, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
    await choosePhoto(phone, foxPhoto);
    expect(await screen.findByRole('alert')).toHaveTextContent(/Free up some space/);
    expect(listCoverUris()).toEqual([moonPhoto.uri]);
  });

  test('a photo that the server could not decode asks to be replaced', async () => {
    await launchPhone([photoBook], [moonPhoto], { rejectedPhotoIds: [moonPhoto.id] });
    await openEditBook();
    expect(await screen.findByRole('alert')).toHaveTextContent(/This photo is damaged/);
  });
});

describe('a scanned book', () => {
  const renBooks = [
    { ...photoBook, shelfId: renShelf.id, coverUrl: null },
    buildBook({ shelfId: renShelf.id, title: 'Fox Hill', isbn: '9784000000001' }),
  ];

  async function scanBook(isbn: string) {
    const records = { ...twoChildren, book: renBooks };
    const phone = await launchApp(await createPhoneWithPhotos(records, [moonPhoto]));
    await pressButton('Add a book');
    await phone.barcodeScanner.scanCode(isbn);
    return phone;
  }

  async function saveBook(title: string) {
    await pressButton('Save to Hana’s shelf');
    await findCard(title);
  }

  test('is saved with the chosen photo', async () => {
    await choosePhoto(await scanBook('9784000000001'), foxPhoto);
    await saveBook('Fox Hill');
    expect(listCoverUris()).toEqual([foxPhoto.uri]);
  });

  test('takes the photo of a sibling’s copy', async () => {
    await scanBook(photoBook.isbn);
    await saveBook('Moon Slippers');
    expect(listCoverUris()).toEqual([moonPhoto.uri]);
  });

  test('can be saved without the photo of a sibling’s copy', async () => {
    await scanBook(photoBook.isbn);
    await pressButton('Change cover photo');
    await pressButton('Remove photo');
    await saveBook('Moon Slippers');
    expect(listCoverUris()).toEqual([]);
  });

  test('does not take the photo of the previous scan', async () => {
    const phone = await scanBook(photoBook.isbn);
    await choosePhoto(phone, foxPhoto);
    await pressButton('Not this book');
    await phone.barcodeScanner.scanCode('9784000000001');
    await saveBook('Fox Hill');
    expect(listCoverUris()).toEqual([]);
  });

  test('keeps its photo when the user corrects its details', async () => {
    await choosePhoto(await scanBook('9784000000001'), foxPhoto);
    await pressButton('Enter manually');
    await saveBook('Fox Hill');
    expect(listCoverUris()).toEqual([foxPhoto.uri]);
  });
});

describe('a pick that fails', () => {
  async function pickWithResult(itemName: string, pickPhoto) {
    const phone = await openManualEntry();
    phone.photoPicker.pickPhoto = pickPhoto;
    await pressButton('Add a cover photo');
    await pressButton(itemName);
    return phone;
  }

  test.each([
    ['Take a photo', { status: 'permissionDenied' }, /isn’t allowed to use the camera/],
    ['Choose a photo', { status: 'permissionDenied' }, /isn’t allowed to see your photos/],
    ['Take a photo', { status: 'cameraUnavailable' }, /The camera isn’t available/],
    ['Choose a photo', { status: 'picked', bytes: Uint8Array.of(1) }, /isn’t an image/],
  ])('%s with %j gives its own message', async (itemName, result, expectedMessage) => {
    await pickWithResult(itemName, async () => result);
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a file that the picker cannot decode gives a message', async () => {
    await pickWithResult('Choose a photo', () => Promise.reject(new Error('Cannot decode.')));
    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t an image/);
  });

  test('a denied permission links to Settings', async () => {
    const phone = await pickWithResult('Take a photo', async () => ({
      status: 'permissionDenied',
    }));
    await pressButton('Open Settings');
    expect(phone.links.settingsOpenCount).toBe(1);
  });

  test('canceling gives no message', async () => {
    await pickWithResult('Take a photo', async () => ({ status: 'canceled' }));
    await screen.findByRole('button', { name: 'Add a cover photo', disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('while sharing', () => {
  const summary = { shelfId: hanaShelf.id, role: 'owner', revision: 1, cursor: 'cursor-1' };

  /** The phone's records are in sync. `beforePhotoReply` can delay the photo routes. */
  async function launchSyncedPhone(books, photos, server, beforePhotoReply = async () => {}) {
    const markSynced = (records) => records.map((record) => ({ ...record, pending: false }));
    const phone = await createPhoneWithPhotos(
      {
        child: markSynced(oneChild.child),
        shelf: markSynced(oneChild.shelf),
        book: markSynced(books),
      },
      photos,
      { account, shelfConnections: { [hanaShelf.id]: { ...summary, accountId: account.userId } } },
    );
    await phone.tokenStore.setToken('session', 'token-1');
    phone.http.setHandler(async (request) => {
      if (request.url === '/shelves') return { status: 200, data: { shelves: [summary] } };
      if (request.url === '/members') {
        return { status: 200, data: { members: [], formerMembers: [] } };
      }
      if (!request.url.includes('/photos')) return { status: 503 };
      await beforePhotoReply();
      return server.handleRequest(request);
    });
    return launchApp(phone);
  }

  function launchPhoneOverLimit() {
    const server = createFakePhotoServer();
    server.photoLimit = 0;
    return launchSyncedPhone([photoBook], [moonPhoto], server);
  }

  test('a downloaded photo renders only its own cover again', async () => {
    const server = createFakePhotoServer();
    server.photos.set(`${hanaShelf.id}/${moonPhoto.id}`, moonPhoto.bytes);
    const foxBook = buildBook({ shelfId: hanaShelf.id, title: 'Fox Hill' });
    let releaseReplies;
    const replyGate = new Promise((resolve) => (releaseReplies = resolve));
    const coverSpy = jest.spyOn(bookCover, 'BookCover');
    await launchSyncedPhone([photoBook, foxBook], [], server, () => replyGate);
    await findCard('Fox Hill');
    coverSpy.mockClear();
    releaseReplies();
    await waitFor(() => expect(listCoverUris()).toEqual([moonPhoto.uri]));
    expect(coverSpy.mock.calls.map(([props]) => props.book.title)).toEqual(['Moon Slippers']);
    coverSpy.mockRestore();
  });

  test('a reading syncs while a photo request hangs', async () => {
    const server = createFakePhotoServer();
    const phone = await launchSyncedPhone([photoBook], [], server, () => new Promise(() => {}));
    const listUrls = () => phone.http.requests.map(({ url }) => url);
    await waitFor(() => expect(listUrls()).toContain(`/shelves/${hanaShelf.id}/photos`));
    await pressButton('Log a reading of Moon Slippers');
    await waitFor(() => expect(listUrls()).toContain('/sync'));
  });

  test('past the limit, the shelf names the limit and still shows the photo', async () => {
    await launchPhoneOverLimit();
    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 500 cover photos/);
    expect(listCoverUris()).toEqual([moonPhoto.uri]);
  });

  test('a dismissed limit notice stays dismissed after a restart', async () => {
    const phone = await launchPhoneOverLimit();
    await pressButton('Dismiss');
    await restartApp(phone);
    await waitFor(() => {
      expect(phone.http.requests.filter(({ method }) => method === 'put')).toHaveLength(2);
    });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('past the limit, a new photo says that it stays on this phone', async () => {
    const phone = await launchPhoneOverLimit();
    await pressButton('Dismiss');
    await openEditBook();
    await choosePhoto(phone, foxPhoto);
    expect(await screen.findByRole('alert')).toHaveTextContent(/this one stays on this phone/);
  });
});
