import { AxiosError, type AxiosResponse, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import { usePreviewSettings } from '../previewSettings';
import { createReplyAdapter, rejectAsOffline } from '../standIns/httpAdapters';

const SLOW_SERVER_DELAY_MS = 3000;

const sendToServer = getAdapter('xhr');
const replyWithServerError = createReplyAdapter(() => ({ status: 503 }));

/** The preview's axios adapter. It applies the `network` and `server` settings. */
export async function sendPreviewRequest(
  request: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const { network, server } = usePreviewSettings.getState();
  if (network === 'offline') return rejectAsOffline(request);
  switch (server) {
    case 'normal':
      return sendToServer(request);
    case 'slow':
      await waitFor(SLOW_SERVER_DELAY_MS);
      return sendToServer(request);
    case 'unresponsive':
      await waitFor(request.timeout ?? 0);
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, request);
    case 'failing':
      return replyWithServerError(request);
  }
}

function waitFor(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
