import { CHUNK_LENGTH, readTextFile, writeTextFile } from '@/native/textFiles';

import { files, fs, resetFiles } from './blobUtilMock';

jest.mock('react-native-blob-util', () => ({
  fs: jest.requireActual<{ fs: unknown }>('./blobUtilMock').fs,
}));

const PATH = '/documents/backup.json';

/** Shortens each run of "a" to its length, which keeps a failure's diff readable. */
function abbreviateText(text: string) {
  return text.replace(/a+/g, (run) => `<${run.length}>`);
}

beforeEach(resetFiles);
afterEach(() => jest.restoreAllMocks());

test('reads a large file one chunk at a time', async () => {
  files.set(PATH, Buffer.alloc(CHUNK_LENGTH * 2.5, 'a'));
  const readFile = jest.spyOn(fs, 'readFile');

  const text = await readTextFile(PATH);

  expect(text.length).toBe(CHUNK_LENGTH * 2.5);
  expect(readFile.mock.calls.filter(([, encoding]) => encoding === 'utf8')).toHaveLength(3);
});

test('writes a large text one chunk at a time', async () => {
  const appendFile = jest.spyOn(fs, 'appendFile');

  await writeTextFile(PATH, 'a'.repeat(CHUNK_LENGTH + 5));

  expect(appendFile.mock.calls.map(([, chunk]) => chunk.length)).toEqual([CHUNK_LENGTH, 5]);
});

describe.each(['🐛', '🐛ぐり'])('a file that ends with %s', (suffix) => {
  test.each([0, 1, 2, 3, 4])('is read whole if a chunk ends after byte %i of it', async (count) => {
    const text = 'a'.repeat(CHUNK_LENGTH - count) + suffix;
    files.set(PATH, Buffer.from(text));

    expect(abbreviateText(await readTextFile(PATH))).toBe(abbreviateText(text));
  });
});

test('does not split a surrogate pair between two writes', async () => {
  const text = `${'a'.repeat(CHUNK_LENGTH - 1)}🐛ぐり`;

  await writeTextFile(PATH, text);

  expect(abbreviateText(String(files.get(PATH)))).toBe(abbreviateText(text));
});

test('drops a byte order mark when reading', async () => {
  files.set(PATH, Buffer.from('\uFEFF{}'));

  expect(await readTextFile(PATH)).toBe('{}');
});

test('leaves no temporary file after a failed read', async () => {
  files.set(PATH, Buffer.from('{}'));
  jest.spyOn(fs, 'readFile').mockRejectedValue(new Error('Input/output error'));

  await expect(readTextFile(PATH)).rejects.toThrow('Input/output error');

  expect([...files.keys()]).toEqual([PATH]);
});
