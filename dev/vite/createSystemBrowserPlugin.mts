import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import type { Connect, Plugin } from 'vite';

import {
  type LoadedPage,
  type PageRequest,
  SYSTEM_BROWSER_PATH,
} from '../systemBrowserProtocol.mts';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const MAX_REDIRECT_COUNT = 10;
const TIMEOUT_MS = 10_000;

/** Loads pages for the system browser stand-in. A web page cannot observe a redirect to `oncemore://`. */
export function createSystemBrowserPlugin(): Plugin {
  function addMiddleware({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(SYSTEM_BROWSER_PATH, (request, response) => {
      handleRequest(request, response).catch((error: unknown) => {
        response.writeHead(502, { 'Content-Type': 'text/plain' }).end(String(error));
      });
    });
  }
  return {
    name: 'system-browser',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (request.headers['sec-fetch-site'] !== 'same-origin') {
    response.writeHead(403).end();
    return;
  }
  const page = await loadPage((await json(request)) as PageRequest, 0);
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(page));
}

async function loadPage(
  { url, formBody }: PageRequest,
  redirectCount: number,
): Promise<LoadedPage> {
  const { protocol, hostname } = new URL(url);
  if (protocol !== 'http:' || !LOOPBACK_HOSTNAMES.includes(hostname)) return { url, html: null };
  if (redirectCount > MAX_REDIRECT_COUNT) throw new Error(`Too many redirects at ${url}.`);

  const response = await fetch(url, {
    method: formBody === undefined ? 'GET' : 'POST',
    body: formBody === undefined ? undefined : new URLSearchParams(formBody),
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const html = await response.text();
  const location = response.headers.get('Location');
  if (location === null) return { url, html };
  return loadPage({ url: new URL(location, url).href }, redirectCount + 1);
}
