import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { defineRoute } from '../../src/http/defineRoute.js';
import { createTextSchema } from '../../src/http/textSchema.js';
import { createTestApp } from '../support/createTestApp.js';

const documentation = { operationId: 'test', summary: 'Test' };
const emptyResponse = { status: 204, description: 'Empty' };
const nameSchema = z.object({ name: createTextSchema({ minLength: 1, maxLength: 3 }) });

const routes = [
  defineRoute({
    ...documentation,
    method: 'post',
    path: '/names',
    body: nameSchema,
    bodyLimitBytes: 100,
    response: { status: 201, description: 'The name', schema: nameSchema },
    handler: ({ body }) => body,
  }),
  defineRoute({
    ...documentation,
    method: 'put',
    path: '/bytes',
    rawBodyContentType: 'application/octet-stream',
    bodyLimitBytes: 10,
    response: { status: 200, description: 'The body', contentType: 'application/octet-stream' },
    handler: async ({ bodyChunks, response }) => {
      response.send(await buffer(bodyChunks));
    },
  }),
  defineRoute({
    ...documentation,
    method: 'get',
    path: '/failures/:code',
    params: z.object({ code: z.string() }),
    response: emptyResponse,
    handler: async ({ dependencies, params }) => {
      await dependencies.database.execute(sql`select ${params.code} from missing_table`);
    },
  }),
  ...(['required', 'optional'] as const).map((authentication) =>
    defineRoute({
      ...documentation,
      method: 'get',
      path: `/${authentication}`,
      authentication,
      response: emptyResponse,
      handler: () => undefined,
    }),
  ),
];

const app = await createTestApp({ routes });
afterAll(app.close);

describe('a JSON body', () => {
  it('counts text length in code points', async () => {
    const response = await app.request.post('/names').send({ name: '🐛🐛🐛' }).expect(201);

    expect(response.body).toEqual({ name: '🐛🐛🐛' });
  });

  it.each([
    ['', 'must have at least 1 character'],
    ['🐛🐛🐛🐛', 'must have at most 3 characters'],
    ['a\0', 'must not contain U+0000 or a lone surrogate'],
    ['a\uD800', 'must not contain U+0000 or a lone surrogate'],
  ])('refuses the text %j and names the field', async (name, problem) => {
    const response = await app.request.post('/names').send({ name }).expect(400);

    expect(response.body.error).toEqual({
      code: 'invalid_request',
      message: `body.name: ${problem}`,
    });
  });

  it.each([
    ['malformed', 'json', '{"name":', 400],
    ['missing', 'json', '', 400],
    ['over the limit', 'json', JSON.stringify({ name: 'a'.repeat(100) }), 413],
    ['of another media type', 'form', 'name=a', 415],
  ])('is refused when %s', async (_, type, body, expectedStatus) => {
    const response = await app.request.post('/names').type(type).send(body);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('a raw body', () => {
  it('reaches the handler unchanged', async () => {
    const response = await app.request.put('/bytes').send(Buffer.from([0, 255]));

    expect(response.body).toEqual(Buffer.from([0, 255]));
  });

  it('is refused past the limit when it has no Content-Length', async () => {
    const body = Readable.from([Buffer.alloc(8), Buffer.alloc(8)]);

    const response = await fetch(`${app.url}/bytes`, { method: 'PUT', body, duplex: 'half' });

    expect(await response.json()).toEqual({
      error: { code: 'payload_too_large', message: 'The request body exceeds 10 bytes.' },
    });
  });
});

it.each([
  ['/required', {}, 401],
  ['/required', { Authorization: 'Bearer unknown' }, 401],
  ['/optional', {}, 204],
  ['/optional', { Authorization: 'Bearer unknown' }, 401],
])('answers %s with the headers %j with %i', async (path, headers, expectedStatus) => {
  const response = await app.request.get(path).set(headers);

  expect(response.status).toBe(expectedStatus);
});

it.each([
  ['/unknown', 404, 'route_not_found'],
  ['/failures/%E0', 400, 'invalid_request'],
  ['/failures/1', 500, 'internal_error'],
])('answers %s with %i in the error format', async (path, status, code) => {
  const response = await app.request.get(path).expect(status);

  expect(response.body).toEqual({ error: { code, message: expect.any(String) } });
});

it('logs a failure without its path, query, token or SQL parameters', async () => {
  app.logLines.length = 0;

  await app.request.get('/failures/secret?code=secret').auth('secret', { type: 'bearer' });

  await vi.waitFor(() => expect(app.logLines.join()).toContain('"route":"/failures/:code"'));
  expect(app.logLines.join()).toContain('missing_table');
  expect(app.logLines.join()).not.toContain('secret');
});

it('sends security headers', async () => {
  const response = await app.request.get('/optional');

  expect(response.headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});
