import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import { getAbsolutePath, getByteCount, readBinaryFile, removePath } from './fileSystem';

const { fs } = ReactNativeBlobUtil;

/**
 * The bytes per read and the UTF-16 code units per write. On Android, a call holds about four copies
 * of its content on the Java heap, which a whole backup file can exhaust.
 */
export const CHUNK_LENGTH = 8_000_000;

const MAX_UTF8_SEQUENCE_LENGTH = 4;
const LOW_SURROGATE_PATTERN = /[\uDC00-\uDFFF]/;
const BYTE_ORDER_MARK = '\uFEFF';
const BYTE_ORDER_MARK_BASE64 = '77u/';

async function readUtf8File(path: string): Promise<string> {
  const text: unknown = await fs.readFile(path, 'utf8');
  // iOS resolves to no value for invalid UTF-8. Android substitutes U+FFFD.
  if (typeof text !== 'string') throw new Error(`The file at ${path} is not valid UTF-8.`);
  return text;
}

/** The library reads only whole files, so the bytes from `start` to `end` are copied to one. */
async function readByteRange<Content>(
  path: string,
  start: number,
  end: number,
  readFile: (path: string) => Promise<Content>,
): Promise<Content> {
  const slicePath = getAbsolutePath({ directory: 'cache', name: createUuid() });
  try {
    await fs.slice(path, slicePath, start, end);
    return await readFile(slicePath);
  } finally {
    await removePath(slicePath);
  }
}

function isContinuationByte(byte: number): boolean {
  return byte >> 6 === 0b10;
}

/** Returns the offset of the first UTF-8 sequence that starts at or after `offset`. */
async function findCharacterStart(path: string, offset: number): Promise<number> {
  const end = offset + MAX_UTF8_SEQUENCE_LENGTH;
  const bytes = await readByteRange(path, offset, end, readBinaryFile);
  const index = bytes.findIndex((byte) => !isContinuationByte(byte));
  if (index === -1) throw new Error(`The file at ${path} is not valid UTF-8 at offset ${offset}.`);
  return offset + index;
}

/** Does not use the library's streams, which can split a character. Drops a byte order mark. */
export async function readTextFile(path: string): Promise<string> {
  const byteCount = await getByteCount(path);
  let text = '';
  let start = 0;
  while (start < byteCount) {
    const isLastChunk = byteCount - start < CHUNK_LENGTH + MAX_UTF8_SEQUENCE_LENGTH;
    const end = isLastChunk ? byteCount : await findCharacterStart(path, start + CHUNK_LENGTH);
    text += await readByteRange(path, start, end, readUtf8File);
    start = end;
  }
  return text.startsWith(BYTE_ORDER_MARK) ? text.slice(BYTE_ORDER_MARK.length) : text;
}

export async function writeTextFile(path: string, text: string): Promise<void> {
  await fs.writeFile(path, '', 'utf8');
  let start = 0;
  // NSString drops a leading byte order mark, which Excel needs to detect UTF-8 in a CSV file.
  if (text.startsWith(BYTE_ORDER_MARK)) {
    await fs.appendFile(path, BYTE_ORDER_MARK_BASE64, 'base64');
    start = BYTE_ORDER_MARK.length;
  }
  while (start < text.length) {
    let end = start + CHUNK_LENGTH;
    if (LOW_SURROGATE_PATTERN.test(text.charAt(end))) end += 1;
    await fs.appendFile(path, text.slice(start, end), 'utf8');
    start = end;
  }
}
