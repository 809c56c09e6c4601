import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

export const errorResponseSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

/** An expected failure. Its code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

function convertToApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  // Express throws this for a path parameter with malformed percent-encoding.
  if (error instanceof URIError) {
    return new ApiError(400, 'invalid_request', 'The path is not valid percent-encoded UTF-8.');
  }
  return null;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (error: unknown, request, response, _next) => {
    const apiError = convertToApiError(error);
    if (apiError === null) logger.error({ err: error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, code, message, headers } =
      apiError ?? new ApiError(500, 'internal_error', 'The server could not complete the request.');
    // Discards any unread body, so that a client that is still uploading receives the response.
    request.resume();
    response.status(status).set(headers).set('Cache-Control', 'no-store').type('json');
    response.json({ error: { code, message } });
  };
}
