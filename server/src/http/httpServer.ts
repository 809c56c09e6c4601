import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import { ConfigurationError } from '../config.js';

// Longer than a proxy's usual 60 s, so that the proxy never reuses a socket as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Returns a listening server. The caller attaches the 'request' listener. */
export async function openHttpServer(host: string, port: number): Promise<Server> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }).listen(port, host);
  await once(server, 'listening').catch((error: Error) => {
    throw new ConfigurationError(`Cannot listen (${error.message}). Check HOST and PORT.`);
  });
  return server;
}

/** Stops accepting connections and waits for requests in progress, up to a timeout. */
export async function closeHttpServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle at the time of the call.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
