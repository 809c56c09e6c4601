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
