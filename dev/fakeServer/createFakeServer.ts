import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import {
  createErrorReply,
  createReplyAdapter,
  type HttpReply,
  rejectAsOffline,
} from '../standIns/httpAdapters';
import { createFakeRoutes, type FakeRoutes } from './createFakeRoutes';
import { FakeApiError, FakeDatabase } from './FakeDatabase';

/** An in-memory server for the core calls of the API. Several phones can share one. */
export interface FakeServer {
  adapter: AxiosAdapter;
  /** A delay past the request's timeout makes the request time out. */
  delayMs: number;
  /** `forbidden` answers each upload of changes with 403 `read_only`. */
  failure: 'unreachable' | 'serverError' | 'forbidden' | null;
  database: FakeDatabase;
  /** A test can add or replace a route. */
  routes: FakeRoutes;
}

export function createFakeServer(getNow: () => Date = () => new Date()): FakeServer {
  const database = new FakeDatabase();

  function routeRequest(request: InternalAxiosRequestConfig): HttpReply {
    const route = server.routes[`${request.method?.toUpperCase()} ${request.url}`];
    if (server.failure === 'serverError') throw new FakeApiError(500, 'internal_error');
    if (!route) throw new FakeApiError(404, 'route_not_found');

    const token = request.headers.Authorization?.toString().replace('Bearer ', '');
    const user = token === undefined ? undefined : database.usersByToken.get(token);
    const isPublic = /^\/(books|accounts$|sessions$)/.test(request.url ?? '');
    if (token !== undefined && !user && !isPublic) throw new FakeApiError(401, 'unauthorized');

    const body = typeof request.data === 'string' ? JSON.parse(request.data) : undefined;
    if (server.failure === 'forbidden' && body?.changes?.length > 0) {
      throw new FakeApiError(403, 'read_only');
    }
    return route({ body, query: request.params ?? {}, user });
  }

  async function handleRequest(request: InternalAxiosRequestConfig): Promise<HttpReply> {
    if (server.failure === 'unreachable') return rejectAsOffline(request);
    if (server.delayMs > 0) {
      const waitMs = Math.min(server.delayMs, request.timeout || Infinity);
      await new Promise((resolve) => setTimeout(resolve, waitMs));
      if (waitMs < server.delayMs) {
        throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, request);
      }
    }
    try {
      return routeRequest(request);
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return createErrorReply(error.status, error.code);
    }
  }

  const server: FakeServer = {
    adapter: createReplyAdapter(handleRequest),
    delayMs: 0,
    failure: null,
    database,
    routes: createFakeRoutes(database, getNow),
  };
  return server;
}
