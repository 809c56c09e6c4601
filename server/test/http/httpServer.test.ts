import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { expect, it } from 'vitest';

import { closeHttpServer, openHttpServer } from '../../src/http/httpServer.js';

it('completes a request that is in progress when the server closes', async () => {
  const server = await openHttpServer('127.0.0.1', 0);
  const clientResponse = fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  const [, serverResponse] = await once(server, 'request');

  const closing = closeHttpServer(server);
  serverResponse.end('complete');
  await closing;

  expect(await (await clientResponse).text()).toBe('complete');
});

it('names the settings to change when the port is in use', async () => {
  const server = await openHttpServer('127.0.0.1', 0);

  const opening = openHttpServer('127.0.0.1', (server.address() as AddressInfo).port);

  await expect(opening).rejects.toThrow('Check HOST and PORT.');
  await closeHttpServer(server);
});
