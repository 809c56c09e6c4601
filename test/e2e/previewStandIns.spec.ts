import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Page } from '@playwright/test';

import { expect, test } from '../playwright/fixtures';
import { launchApp, openUrl } from '../playwright/phoneActions';

const CONSENT_PAGE =
  '<form method="post"><button name="answer" value="allow">Allow</button></form>';

/** Redirects the submitted form's fields to a deep link, as an OAuth callback does. */
const consentServer = createServer((request, response) => {
  if (request.method === 'GET') response.end(CONSENT_PAGE);
  request.on('data', (body: Buffer) => {
    response.writeHead(302, { Location: `oncemore://consent?${body.toString()}` }).end();
  });
});

test.beforeAll(() => new Promise<void>((resolve) => consentServer.listen(0, '127.0.0.1', resolve)));
test.afterAll(() => consentServer.close());

function waitForLink(page: Page): Promise<string> {
  return page.evaluate(
    () => new Promise<string>((resolve) => window.preview.services.links.subscribe(resolve)),
  );
}

test('the system browser hands a redirect to oncemore:// to the app', async ({ openPhone }) => {
  const page = await openPhone();
  const link = waitForLink(page);

  await openUrl(page, `http://127.0.0.1:${(consentServer.address() as AddressInfo).port}/`);
  await page.getByTitle('Web page').contentFrame().getByRole('button', { name: 'Allow' }).click();

  expect(await link).toBe('oncemore://consent?answer=allow');
});

test('a launch link is not delivered again after a restart', async ({ openPhone }) => {
  const page = await openPhone({ link: 'oncemore://launch' });
  const getInitialUrl = (): Promise<string | null> =>
    page.evaluate(() => window.preview.services.links.getInitialUrl());
  expect(await getInitialUrl()).toBe('oncemore://launch');

  await launchApp(page);

  expect(await getInitialUrl()).toBeNull();
});
