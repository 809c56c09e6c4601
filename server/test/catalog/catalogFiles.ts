import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

/** Creates a directory that is removed after the test file. */
export function createInputDirectory() {
  const path = mkdtempSync(join(tmpdir(), 'oncemore-test-'));
  afterAll(() => rm(path, { recursive: true }));
  return {
    path,
    async writeFile(name: string, content: string | Buffer): Promise<string> {
      await writeFile(join(path, name), content);
      return join(path, name);
    },
  };
}

export function createIsbn(index: number): string {
  return String(9780000000000 + index);
}

function formatDumpLine(type: string, key: string, fields: object, year = 2020): string {
  return `/type/${type}\t${key}\t1\t${year}-01-01T00:00:00\t${JSON.stringify(fields)}\n`;
}

export function formatEdition(index: number, fields: object, year?: number): string {
  const edition = { isbn_13: [createIsbn(index)], ...fields };
  return formatDumpLine('edition', `/books/OL${index}M`, edition, year);
}

export function formatWork(index: number, fields: object): string {
  return formatDumpLine('work', `/works/OL${index}W`, fields);
}

export function formatAuthor(index: number, name: string): string {
  return formatDumpLine('author', `/authors/OL${index}A`, { name });
}
