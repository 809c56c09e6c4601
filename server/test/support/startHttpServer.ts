import type { AddressInfo } from 'node:net';

import type { Express } from 'express';
import { onTestFinished } from 'vitest';

import { openHttpServer } from '../../src/http/httpServer.js';

/** Serves `app` on a free loopback port until the current test ends, and returns its URL. */
export async function startHttpServer(app: Express): Promise<string> {
  const server = await openHttpServer('127.0.0.1', 0);
  server.on('request', app);
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
