import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { ConfigurationError } from '../../config.js';
import { detectCsvLayout, readCsv } from './csvFile.js';
import { readDump } from './openLibraryDump.js';
import type { ParsedLine } from './records.js';

const GZIP_CHUNK_BYTES = 64 * 1024;

export interface SourceFile {
  path: string;
  readLines(): AsyncIterable<ParsedLine>;
}

function openStream(path: string): Readable {
  const file = createReadStream(path);
  if (!path.toLowerCase().endsWith('.gz')) return file;
  const gunzip = createGunzip({ chunkSize: GZIP_CHUNK_BYTES });
  gunzip.on('close', () => file.destroy());
  return file.on('error', (error) => gunzip.destroy(error)).pipe(gunzip);
}

async function readFirstChunk(path: string): Promise<Buffer> {
  for await (const chunk of openStream(path) as AsyncIterable<Buffer>) return chunk;
  throw new Error('the file is empty');
}

async function selectReader(
  path: string,
): Promise<(stream: Readable) => AsyncIterable<ParsedLine>> {
  const head = await readFirstChunk(path);
  if (/^\s*\/type\/\w+\t/m.test(head.toString())) return readDump;
  const layout = detectCsvLayout(head);
  if (layout !== null) return (stream) => readCsv(stream, layout);
  throw new Error('expected an Open Library dump, or a CSV file with isbn and title in its header');
}

export function createReadError(path: string, error: unknown): ConfigurationError {
  const reason = error instanceof Error ? error.message : String(error);
  return new ConfigurationError(`Cannot import ${path}: ${reason}.`);
}

/** Detects the file's format from its first bytes. A name that ends in .gz is decompressed. */
export async function openSourceFile(path: string): Promise<SourceFile> {
  const readStream = await selectReader(path).catch((error: unknown) => {
    throw createReadError(path, error);
  });
  return {
    path,
    async *readLines() {
      const stream = openStream(path);
      try {
        yield* readStream(stream);
      } catch (error) {
        throw createReadError(path, error);
      } finally {
        stream.destroy();
      }
    },
  };
}
