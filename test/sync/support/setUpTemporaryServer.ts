import { startTemporaryServer } from '../../support/serverProcesses';

/** Runs the real server during the tests of the calling file. `url` is set once it has started. */
export function setUpTemporaryServer(): { url: string } {
  const server = { url: '' };
  let stop: (() => Promise<void>) | undefined;
  beforeAll(async () => {
    ({ url: server.url, stop } = await startTemporaryServer());
  });
  afterAll(() => stop?.());
  return server;
}
