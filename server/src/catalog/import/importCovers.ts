import { opendir } from 'node:fs/promises';
import { join, parse } from 'node:path';

import sharp from 'sharp';

import type { Queryable } from '../../database/connection.js';
import { normalizeIsbn } from '../isbn.js';
import { findBookByIsbn } from '../queries.js';
import { catalogCovers } from '../schema.js';
import { formatCount, type ImportReport } from './report.js';

const MAX_COVER_SIDE_PIXELS = 600;
const MAX_INPUT_PIXEL_COUNT = 40_000_000;

function encodeCover(path: string): Promise<Buffer> {
  return sharp(path, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true })
    .resize(MAX_COVER_SIDE_PIXELS, MAX_COVER_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** Returns the reason that the file was skipped, or null when it was stored. */
async function importCover(database: Queryable, path: string): Promise<string | null> {
  const isbn = normalizeIsbn(parse(path).name);
  if (isbn === null) return 'cover not named by ISBN';
  if (!(await findBookByIsbn(database, isbn))) return 'cover of a book not in the catalog';
  const jpeg = await encodeCover(path).catch(() => null);
  if (jpeg === null) return 'cover unreadable or over 40 megapixels';
  await database
    .insert(catalogCovers)
    .values({ isbn, jpeg })
    .onConflictDoUpdate({ target: catalogCovers.isbn, set: { jpeg } });
  return null;
}

export async function importCovers(
  database: Queryable,
  directory: string,
  report: ImportReport,
  onProgress: (message: string) => void,
): Promise<void> {
  for await (const { name } of await opendir(directory)) {
    const skipReason = await importCover(database, join(directory, name));
    if (skipReason === null) report.coverCount += 1;
    else report.addSkipped(skipReason, name);
    onProgress(`Storing covers: ${formatCount(report.coverCount)}`);
  }
}
