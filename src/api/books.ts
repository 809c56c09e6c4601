import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { hasErrorCode } from './errors';
import { parseResponse } from './httpClient';
import type { components } from './schema.generated';

export type BookLookupResult = components['schemas']['BookLookupResult'];

const lookupResultSchema: z.ZodType<BookLookupResult> = z.object({
  isbn: z.string(),
  title: z.string(),
  author: z.string().nullable(),
  publisher: z.string().nullable(),
  coverUrl: z.string().nullable(),
});

/** Resolves to null if the catalog does not have `isbn`. */
export async function lookUpIsbn(
  httpClient: AxiosInstance,
  isbn: string,
  signal: AbortSignal,
): Promise<BookLookupResult | null> {
  try {
    const response = await httpClient.get('/books/lookup', { params: { isbn }, signal });
    return parseResponse(response, lookupResultSchema);
  } catch (error) {
    if (hasErrorCode(error, 'book_not_found')) return null;
    throw error;
  }
}

export async function searchCatalog(
  httpClient: AxiosInstance,
  keywords: string,
  signal: AbortSignal,
): Promise<BookLookupResult[]> {
  const response = await httpClient.get('/books/lookup', { params: { q: keywords }, signal });
  return parseResponse(response, z.array(lookupResultSchema));
}
