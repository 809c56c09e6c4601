import {
  createErrorReply,
  createReplyAdapter,
  rejectAsOffline,
} from '../../../dev/standIns/httpAdapters';
import type { Interceptor } from './TestPhone';

/** The server handles the request, and the phone sees a network failure. */
export const loseResponse: Interceptor = async (request, forward) => {
  await forward(request).catch(() => undefined);
  return rejectAsOffline(request);
};

/** Runs `action` after the server has answered and before the phone receives the response. */
export function runInFlight(action: () => Promise<unknown>): Interceptor {
  return (request, forward) => forward(request).finally(action);
}

/** Answers with this API's error body. The server never sees the request. */
export function replyWithError(status: number, code: string): Interceptor {
  return createReplyAdapter(() => createErrorReply(status, code));
}
