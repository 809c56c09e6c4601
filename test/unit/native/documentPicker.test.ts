import { documentPicker } from '@/native/documentPicker';

import { files, resetFiles } from './blobUtilMock';

const mockPick = jest.fn();
const mockKeepLocalCopy = jest.fn();

jest.mock('react-native-blob-util', () => ({
  fs: jest.requireActual<{ fs: unknown }>('./blobUtilMock').fs,
}));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: (): unknown => mockPick(),
  keepLocalCopy: (): unknown => mockKeepLocalCopy(),
}));

function selectDocument(content: string, size: number | null): void {
  mockPick.mockResolvedValue([{ uri: 'content://provider/1', name: 'books.csv', size }]);
  mockKeepLocalCopy.mockImplementation(() => {
    files.set('/cache/copy 1/document.csv', Buffer.from(content));
    return Promise.resolve([
      { status: 'success', localUri: 'file:///cache/copy%201/document.csv' },
    ]);
  });
}

beforeEach(() => {
  resetFiles();
  jest.resetAllMocks();
});

test('resolves to null when the user cancels', async () => {
  mockPick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument('csv')).toBeNull();
});

test('reports the size without copying the document', async () => {
  selectDocument('title', 5);

  const document = await documentPicker.pickDocument('csv');

  expect(document).toMatchObject({ name: 'books.csv', byteCount: 5 });
  expect(mockKeepLocalCopy).not.toHaveBeenCalled();
});

test('measures a document whose provider reports no size', async () => {
  selectDocument('ぐり', null);

  const document = await documentPicker.pickDocument('csv');

  expect(document?.byteCount).toBe(6);
});

test('reads the text without a byte order mark', async () => {
  selectDocument('\uFEFFtitle', 8);

  const document = await documentPicker.pickDocument('csv');

  expect(await document?.readText()).toBe('title');
});

test('copies the document once for several reads', async () => {
  selectDocument('title', 5);
  const document = await documentPicker.pickDocument('csv');

  await document?.readBytes();
  await document?.readText();

  expect(mockKeepLocalCopy).toHaveBeenCalledTimes(1);
});

test('rejects a read when the copy fails', async () => {
  selectDocument('title', 5);
  mockKeepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);

  const document = await documentPicker.pickDocument('csv');

  await expect(document?.readText()).rejects.toThrow('Copying the document failed: offline');
});
