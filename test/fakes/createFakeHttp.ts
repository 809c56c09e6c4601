import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { NetworkMonitor } from '@/services/NetworkMonitor';

import {
  createReplyAdapter,
  rejectAsOffline,
  type RequestHandler,
} from '../../dev/standIns/httpAdapters';

export interface FakeHttp {
  /** Receives each request while the network is online. Initially the server is unreachable. */
  serverAdapter: AxiosAdapter;
  /** Replaces `serverAdapter` with one that answers with the replies of `handleRequest`. */
  setHandler(handleRequest: RequestHandler): void;
  requests: InternalAxiosRequestConfig[];
  /** The adapter that the app uses. */
  sendRequest: AxiosAdapter;
}

export function createFakeHttp(network: NetworkMonitor): FakeHttp {
  const http: FakeHttp = {
    serverAdapter: rejectAsOffline,
    requests: [],
    setHandler(handleRequest) {
      http.serverAdapter = createReplyAdapter(handleRequest);
    },
    sendRequest(request) {
      http.requests.push(request);
      return network.isOnline() ? http.serverAdapter(request) : rejectAsOffline(request);
    },
  };
  return http;
}
