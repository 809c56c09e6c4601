import { fileStore } from '@/native/fileStore';
import type { FileLocation } from '@/services/FileStore';

import { files, fs, resetFiles } from './blobUtilMock';

jest.mock('react-native-blob-util', () => ({
  fs: jest.requireActual<{ fs: unknown }>('./blobUtilMock').fs,
}));

const location: FileLocation = { directory: 'documents', name: 'backups/undo.json' };

beforeEach(resetFiles);
afterEach(() => jest.restoreAllMocks());

test('reads back text with emoji and Japanese', async () => {
  await fileStore.writeText(location, '"Hi", 🐛 ぐり\\');

  expect(await fileStore.readText(location)).toBe('"Hi", 🐛 ぐり\\');
});

test('reads back every byte value', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

  await fileStore.writeBytes(location, bytes);

  expect(await fileStore.readBytes(location)).toEqual(bytes);
});

test('writes a leading byte order mark', async () => {
  await fileStore.writeText(location, '\uFEFFa');

  expect(await fileStore.readBytes(location)).toEqual(Uint8Array.of(0xef, 0xbb, 0xbf, 0x61));
});

test('replaces an existing file', async () => {
  await fileStore.writeText(location, 'first');
  await fileStore.writeText(location, 'second');

  expect(await fileStore.readText(location)).toBe('second');
});

test('keeps only the previous content when a write fails halfway', async () => {
  await fileStore.writeText(location, 'first');
  jest.spyOn(fs, 'writeFile').mockImplementationOnce((path) => {
    files.set(path, Buffer.from('sec'));
    return Promise.reject(new Error('No space left on device'));
  });

  await expect(fileStore.writeText(location, 'second')).rejects.toThrow('No space left');

  expect([...files.values()].map(String)).toEqual(['first']);
});

test('lists no files in a missing directory', async () => {
  expect(await fileStore.listFileNames({ directory: 'documents', name: 'photos' })).toEqual([]);
});

test('does not list the temporary file of an interrupted write', async () => {
  files.set('/documents/photos/a.jpg', Buffer.from('a'));
  files.set('/documents/photos/b.partial', Buffer.from('b'));

  const names = await fileStore.listFileNames({ directory: 'documents', name: 'photos' });

  expect(names).toEqual(['a.jpg']);
});

test('refuses a name that leaves the directory', async () => {
  await expect(fileStore.readText({ directory: 'cache', name: '../secret' })).rejects.toThrow(
    'name must be a path inside the cache directory',
  );
});
