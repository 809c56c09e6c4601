import { setTimeout } from 'node:timers/promises';

import { z } from 'zod';

import { GoogleError, type GoogleErrorKind, isGoogleError } from './GoogleError.js';

const DEFAULT_TIMEOUT_MS = 10_000;
const RETRY_DELAYS_MS = [200, 800];
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

/** OAuth endpoints name the reason in `error`; Drive names it in `error.errors[].reason`. */
const errorReasonsSchema = z.union([
  z.object({ error: z.string() }).transform((body) => [body.error]),
  z
    .object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
    .transform((body) => body.error.errors.map((entry) => entry.reason)),
]);

function classifyFailure(status: number, reasons: string[]): GoogleErrorKind {
  if (reasons.includes('invalid_grant')) return 'invalidGrant';
  if (reasons.includes('invalid_client')) return 'rejected';
  if (reasons.includes('storageQuotaExceeded')) return 'storageFull';
  if (reasons.some((reason) => RATE_LIMIT_REASONS.includes(reason))) return 'transient';
  if (status === 429 || status >= 500) return 'transient';
  if (status === 401) return 'unauthorized';
  if (status === 404) return 'notFound';
  return 'rejected';
}

/** Sends one request. Rejects with a `GoogleError` unless the status is 2xx. */
export async function requestGoogle(
  url: URL,
  init: RequestInit,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Response> {
  // The query is omitted because an upload session's URL is a credential.
  const description = `${init.method ?? 'GET'} ${url.pathname}`;
  let response: Response;
  try {
    response = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
  } catch (cause) {
    throw new GoogleError('transient', `${description} received no response.`, { cause });
  }
  if (response.ok) return response;

  const body: unknown = await response.json().catch(() => null);
  const reasons = errorReasonsSchema.safeParse(body).data ?? [];
  throw new GoogleError(
    classifyFailure(response.status, reasons),
    `${description} failed with status ${response.status} and reasons [${reasons.join(', ')}].`,
  );
}

/** Repeats `sendRequest` with backoff and jitter while it fails with a transient error. */
export async function retryTransientFailures<T>(sendRequest: () => Promise<T>): Promise<T> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isGoogleError(error, 'transient')) throw error;
      await setTimeout(delayMs * (1 + Math.random() / 2));
    }
  }
  return sendRequest();
}

export async function parseGoogleResponse<T>(response: Response, schema: z.ZodType<T>): Promise<T> {
  try {
    return schema.parse(await response.json());
  } catch (cause) {
    throw new GoogleError('transient', 'The response body is incomplete or malformed.', { cause });
  }
}
