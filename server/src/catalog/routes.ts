import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import { ApiError } from '../http/errors.js';
import { createTextSchema } from '../http/textSchema.js';
import { normalizeIsbn } from './isbn.js';
import { type CatalogBook, findBookByIsbn, findCover } from './queries.js';
import { MAX_RESULT_COUNT, searchBooks } from './searchBooks.js';

const bookLookupResultSchema = z
  .object({
    isbn: z.string(),
    title: z.string(),
    author: z.string().nullable(),
    publisher: z.string().nullable(),
    coverUrl: z.string().nullable().meta({ description: 'A path on this server.' }),
  })
  .meta({ id: 'BookLookupResult' });

function convertToLookupResult(book: CatalogBook): z.output<typeof bookLookupResultSchema> {
  const { isbn, title, author, publisher, hasCover } = book;
  return { isbn, title, author, publisher, coverUrl: hasCover ? `/books/${isbn}/cover` : null };
}

function parseIsbn(text: string): string {
  const isbn = normalizeIsbn(text);
  if (isbn !== null) return isbn;
  throw new ApiError(
    400,
    'invalid_request',
    'isbn must be an ISBN-10, or 13 digits that start with 978 or 979.',
  );
}

export const lookUpBooksRoute = defineRoute({
  method: 'get',
  path: '/books/lookup',
  operationId: 'lookUpBooks',
  summary: 'Find one book by ISBN, or search by title and author',
  rateLimit: { name: 'bookLookup', maxRequestCount: 300, windowSeconds: 60 },
  query: z.object({
    isbn: z.string().optional(),
    q: createTextSchema({ minLength: 2, maxLength: 300 }).optional(),
  }),
  response: {
    status: 200,
    description: 'One book for `isbn`; an array, best match first, for `q`.',
    schema: z.union([
      bookLookupResultSchema,
      z.array(bookLookupResultSchema).max(MAX_RESULT_COUNT),
    ]),
  },
  errors: { 404: '`book_not_found`, for `isbn` only' },
  handler: async ({ dependencies: { database }, query: { isbn, q } }) => {
    if (q !== undefined && isbn === undefined) {
      return (await searchBooks(database, q)).map(convertToLookupResult);
    }
    if (isbn !== undefined && q === undefined) {
      const book = await findBookByIsbn(database, parseIsbn(isbn));
      if (!book) throw new ApiError(404, 'book_not_found', 'No book in the catalog has this ISBN.');
      return convertToLookupResult(book);
    }
    throw new ApiError(400, 'invalid_request', 'The query needs exactly one of isbn and q.');
  },
});

export const getCoverRoute = defineRoute({
  method: 'get',
  path: '/books/:isbn/cover',
  operationId: 'getBookCover',
  summary: "Download a catalog book's cover",
  params: z.object({ isbn: z.string() }),
  response: { status: 200, description: 'The cover.', contentType: 'image/jpeg' },
  errors: { 404: '`cover_not_found`' },
  handler: async ({ dependencies, params, response }) => {
    const jpeg = await findCover(dependencies.database, parseIsbn(params.isbn));
    if (!jpeg) {
      throw new ApiError(404, 'cover_not_found', 'The catalog has no cover for this ISBN.');
    }
    response.set('Cache-Control', 'public, max-age=604800');
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    response.type('jpeg').send(jpeg);
  },
});
