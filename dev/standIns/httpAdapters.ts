import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export interface HttpReply {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

export type RequestHandler = (
  request: InternalAxiosRequestConfig,
) => HttpReply | Promise<HttpReply>;

/** A reply with the API's error body. */
export function createErrorReply(status: number, code: string): HttpReply {
  return { status, data: { error: { code, message: code } } };
}

/** Rejects `request` as axios does when the phone has no connection. */
export async function rejectAsOffline(request: InternalAxiosRequestConfig): Promise<never> {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

/** Answers each request with the reply of `handleRequest`, and rejects error statuses as axios does. */
export function createReplyAdapter(handleRequest: RequestHandler): AxiosAdapter {
  return async (request) => {
    const { status, data = '', headers = {} } = await handleRequest(request);
    const response: AxiosResponse = { status, statusText: '', data, headers, config: request };
    if (request.validateStatus?.(status) ?? true) return response;
    const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
    throw new AxiosError(
      `Request failed with status code ${status}`,
      code,
      request,
      null,
      response,
    );
  };
}
