import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  isAxiosError,
  isCancel,
} from 'axios';
import { z } from 'zod';

import type { Services } from '@/services/Services';

import { ApiError, NetworkError, TimeoutError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** `Retry-After` holds seconds or a date. A date is measured against the server's own clock. */
function getRetryAfterMs(response: AxiosResponse | undefined): number | null {
  const value = String(response?.headers['retry-after']);
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(String(response?.headers.date));
  return delayMs >= 0 ? delayMs : null;
}

function convertError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  if (error.code === AxiosError.ECONNABORTED) return new TimeoutError(error.message);
  const { response } = error;
  const body = errorBodySchema.safeParse(response?.data);
  if (!response || !body.success) return new NetworkError(error.message, getRetryAfterMs(response));
  const { code, message } = body.data.error;
  return new ApiError(response.status, code, message, getRetryAfterMs(response));
}

/**
 * Creates the client for the Oncemore server. It sends the session token unless a request has its
 * own `Authorization` header, and rejects with `ApiError` or `NetworkError`.
 */
export function createHttpClient(
  services: Pick<Services, 'serverUrl' | 'httpAdapter' | 'tokenStore'>,
): AxiosInstance {
  const client = axios.create({
    baseURL: services.serverUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // An absolute URL is appended to `baseURL`, so the token cannot reach another host.
    allowAbsoluteUrls: false,
  });
  client.interceptors.request.use(async (request) => {
    if (request.headers.has('Authorization')) return request;
    const token = await services.tokenStore.getToken('session');
    if (token !== null) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw convertError(error);
  });
  return client;
}

/** A body that does not match `schema` did not come from this API, so it is a `NetworkError`. */
export function parseResponse<Body>(response: AxiosResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(response.data);
  if (result.success) return result.data;
  throw new NetworkError(
    `Invalid response body from ${response.config.url}: ${z.prettifyError(result.error)}`,
  );
}

/** A captive portal answers any request with 200, which must not pass for this API's 204. */
export function assertNoContent(response: AxiosResponse): void {
  if (response.status === 204) return;
  throw new NetworkError(
    `Expected status 204 from ${response.config.url}, got ${response.status}.`,
  );
}
