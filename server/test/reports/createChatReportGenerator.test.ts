import express from 'express';
import { expect, it } from 'vitest';

import {
  createChatReportGenerator,
  type ChatModelOptions,
} from '../../src/reports/createChatReportGenerator.js';
import type { ReportText } from '../../src/reports/ReportGenerator.js';
import { startHttpServer } from '../support/startHttpServer.js';
import { MOON_BOOK_ID, sampleStatistics } from './sampleStatistics.js';

const validOutput = {
  summary: 'You read 71 times.',
  highlights: [{ bookTitle: 'The Moon Forgot Her Slippers', text: 'Read 16 times.' }],
  suggestions: [{ bookTitle: null, text: 'Keep the evening stories going.' }],
};

function createReply(content: string, finishReason = 'stop'): express.RequestHandler {
  return (_request, response) => {
    response.json({ choices: [{ finish_reason: finishReason, message: { content } }] });
  };
}

async function generateWithModel(
  handler: express.RequestHandler,
  options: Partial<ChatModelOptions> = {},
): Promise<ReportText> {
  const app = express().post('/v1/chat/completions', express.json(), handler);
  const generator = createChatReportGenerator({
    baseUrl: await startHttpServer(app),
    model: 'family-model',
    apiKey: undefined,
    timeoutMs: 10_000,
    ...options,
  });
  return generator.generateReport(sampleStatistics);
}

async function captureRequest(options: Partial<ChatModelOptions> = {}): Promise<unknown> {
  let captured: unknown;
  await generateWithModel((request, response, next) => {
    captured = { headers: request.headers, body: request.body as unknown };
    return createReply(JSON.stringify(validOutput))(request, response, next);
  }, options);
  return captured;
}

it('links each item to the book that its title names', async () => {
  const report = await generateWithModel(createReply(JSON.stringify(validOutput)));

  expect(report).toEqual({
    summary: 'You read 71 times.',
    highlights: [{ bookId: MOON_BOOK_ID, text: 'Read 16 times.' }],
    suggestions: [{ bookId: null, text: 'Keep the evening stories going.' }],
  });
});

it('asks the configured model for output in a nested JSON schema', async () => {
  expect(await captureRequest()).toMatchObject({
    body: {
      model: 'family-model',
      stream: false,
      response_format: {
        type: 'json_schema',
        json_schema: { schema: { required: ['summary', 'highlights', 'suggestions'] } },
      },
    },
  });
});

it('sends a schema without references, which llama.cpp may skip', async () => {
  expect(JSON.stringify(await captureRequest())).not.toContain('$ref');
});

it('sends no record ids to the model', async () => {
  expect(JSON.stringify(await captureRequest())).not.toContain(MOON_BOOK_ID);
});

it("sends no member's name to the model", async () => {
  expect(JSON.stringify(await captureRequest())).not.toContain('Mom');
});

it('sends the API key as a bearer token', async () => {
  expect(await captureRequest({ apiKey: 'secret' })).toMatchObject({
    headers: { authorization: 'Bearer secret' },
  });
});

it('fails when the model does not answer within the timeout', async () => {
  const generation = generateWithModel(() => undefined, { timeoutMs: 20 });

  await expect(generation).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('fails when the model server is overloaded', async () => {
  const generation = generateWithModel((_request, response) => response.sendStatus(503));

  await expect(generation).rejects.toThrow('status 503');
});

it('fails when the output is truncated', async () => {
  const generation = generateWithModel(createReply(JSON.stringify(validOutput), 'length'));

  await expect(generation).rejects.toThrow('truncated');
});

it.each([
  ['prose', 'Here is your report!'],
  ['an empty summary', JSON.stringify({ ...validOutput, summary: ' ' })],
  ['no highlights', JSON.stringify({ ...validOutput, highlights: [] })],
  [
    'an unknown book',
    JSON.stringify({ ...validOutput, suggestions: [{ bookTitle: 'Matilda', text: 'Try it.' }] }),
  ],
])('fails when the output has %s', async (_description, content) => {
  await expect(generateWithModel(createReply(content))).rejects.toThrow('report schema');
});
