import express, { type Request, type Response } from 'express';

import { ApiError } from './errors.js';

function createTooLargeError(limitBytes: number): ApiError {
  return new ApiError(413, 'payload_too_large', `The request body exceeds ${limitBytes} bytes.`);
}

export async function readJsonBody(
  request: Request,
  response: Response,
  limitBytes: number,
): Promise<unknown> {
  if (request.is('json') === false) {
    throw new ApiError(415, 'unsupported_media_type', 'Content-Type must be application/json.');
  }
  const parseJson = express.json({ limit: limitBytes });
  const error = await new Promise<unknown>((resolve) => parseJson(request, response, resolve));
  if (error === undefined) return request.body;
  if (error instanceof Error && 'status' in error && error.status === 413) {
    throw createTooLargeError(limitBytes);
  }
  throw new ApiError(400, 'invalid_request', 'The request body is not valid UTF-8 JSON.');
}

/** Yields the unparsed body, and throws a 413 `ApiError` once it exceeds `limitBytes`. */
export async function* readBodyChunks(request: Request, limitBytes: number): AsyncIterable<Buffer> {
  if (Number(request.get('Content-Length')) > limitBytes) throw createTooLargeError(limitBytes);
  let byteCount = 0;
  // The socket must stay open for the error response.
  const chunks: AsyncIterable<Buffer> = request.iterator({ destroyOnReturn: false });
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > limitBytes) throw createTooLargeError(limitBytes);
    yield chunk;
  }
}
