/** A response with this API's error body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterMs: number | null,
  ) {
    super(message);
  }
}

/** A timeout, a connection failure, or a response from something else, such as a captive portal. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';

  constructor(
    message: string,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}

export class TimeoutError extends NetworkError {}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getRetryAfterMs(error: unknown): number | null {
  return error instanceof ApiError || error instanceof NetworkError ? error.retryAfterMs : null;
}
