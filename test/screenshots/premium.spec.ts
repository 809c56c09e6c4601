import type { Page } from '@playwright/test';

import { captureScreen } from '../playwright/captureScreen';
import { expect, test } from '../playwright/fixtures';
import { launchApp, updateSettings } from '../playwright/phoneActions';
import {
  buySelectedPass,
  createAccountForPass,
  expirePass,
  openPremium,
  openReports,
  runReportJob,
  setStoreBehavior,
} from '../playwright/premiumActions';
import { pressButton } from '../playwright/userActions';

async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  const element = page.getByText(text).filter({ visible: true }).first();
  // A refetch can replace the element during the scroll.
  await expect(() => element.scrollIntoViewIfNeeded()).toPass();
  await expect(element).toBeVisible();
  await captureScreen(page, `premium/${name}`);
}

/** Changes the server's JSON responses for `url`, for states that the stand-ins never reach. */
async function editResponses<Body>(page: Page, url: string, edit: (body: Body) => object) {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: edit((await response.json()) as Body) });
  });
}

test('offers', async ({ openPhone, serverUrl }) => {
  const page = await openPhone({ data: 'sample' });
  await openPremium(page);
  await captureWithText(page, 'Continue with Gold', 'offers');
  await captureWithText(page, 'Terms of use', 'offers-terms');
  await pressButton(page, 'Restore purchase');
  await captureWithText(page, 'Nothing to restore', 'nothing-to-restore');

  await setStoreBehavior(page, 'unavailable');
  await launchApp(page);
  await openPremium(page);
  await captureWithText(page, 'The store isn’t available', 'store-unavailable');
  await updateSettings(page, { network: 'offline' });
  await captureWithText(page, 'You’re offline', 'offline');

  await setStoreBehavior(page, 'normal');
  await launchApp(page, { network: 'online', server: 'unresponsive' });
  await openPremium(page);
  await captureScreen(page, 'premium/loading');

  await editResponses<object>(page, `${serverUrl}/tiers?*`, (body) => ({ ...body, tiers: [] }));
  await launchApp(page, { server: 'normal' });
  await openPremium(page);
  await captureWithText(page, /aren’t on sale/, 'not-offered');
});

test('purchase outcomes', async ({ openPhone, serverUrl }) => {
  const page = await openPhone({ data: 'sample' });
  await openPremium(page);
  await createAccountForPass(page);
  for (const [behavior, title] of [
    ['canceled', 'Purchase canceled'],
    ['failing', 'The purchase didn’t go through'],
    ['pending', 'Waiting for the payment'],
  ] as const) {
    await setStoreBehavior(page, behavior);
    await pressButton(page, /^Get Gold/);
    await captureWithText(page, title, `purchase-${behavior}`);
  }

  await setStoreBehavior(page, 'normal');
  await page.route(`${serverUrl}/purchases`, (route) => route.abort());
  await pressButton(page, /^Get Gold/);
  await captureWithText(page, 'Your purchase is safe', 'delivery-delayed');
});

test('passes', async ({ openPhone, serverUrl }) => {
  const page = await openPhone({ data: 'sample' });
  await openPremium(page);
  await createAccountForPass(page);
  await buySelectedPass(page);
  await captureWithText(page, 'Your pass', 'active');

  const otherPage = await openPhone({ data: 'sample' });
  const storeAccount = await page.evaluate(() =>
    window.preview.services.billing.account.getState(),
  );
  await otherPage.evaluate(
    (state) => window.preview.services.billing.account.setState(state),
    storeAccount,
  );
  await openPremium(otherPage);
  await createAccountForPass(otherPage);
  await captureWithText(otherPage, /on another account/, 'held-by-other-account');

  await expirePass(page, serverUrl);
  await launchApp(page);
  await openPremium(page);
  await captureWithText(page, 'Expired', 'expired');

  await launchApp(page, { data: 'sample' });
  await openPremium(page);
  await pressButton(page, 'Restore purchase');
  await captureWithText(page, 'We found your pass', 'restore-needs-account');
});

test('a child whom another pass covers', async ({ openPhone, serverUrl }) => {
  const page = await openPhone({ data: 'sample' });
  await openPremium(page);
  const upload = page.waitForRequest(`${serverUrl}/sync`);
  await createAccountForPass(page);
  const { shelfId } = (await upload).postDataJSON() as { shelfId: string };
  await editResponses<object>(page, `${serverUrl}/entitlement`, (body) => ({
    ...body,
    coveredShelves: [{ shelfId, displayName: 'Dad' }],
  }));

  await launchApp(page);
  await openPremium(page);
  await captureWithText(page, /already covers/, 'covered');
});

test('reports', async ({ openPhone, serverUrl }) => {
  const page = await openPhone({ data: 'sample' });
  await openReports(page);
  await captureWithText(page, 'See passes', 'reports-no-pass');

  await pressButton(page, 'See passes');
  await page.getByRole('radio', { name: /^Platinum/ }).click();
  await createAccountForPass(page);
  await buySelectedPass(page);
  await runReportJob(page, serverUrl);
  await pressButton(page, 'Open reports');
  await captureWithText(page, /report arrives/, 'reports');

  await page
    .getByRole('button', { name: /readings ·/ })
    .first()
    .click();
  await captureWithText(page, /^You read to Hana/, 'report');
  await captureWithText(page, /written by AI/, 'report-end');

  await expirePass(page, serverUrl);
  await launchApp(page);
  await openReports(page);
  await captureWithText(page, /need a Gold pass/, 'reports-expired');
  await updateSettings(page, { network: 'offline' });
  await captureWithText(page, /You’re offline/, 'reports-offline');
});

test('reports that are not written', async ({ openPhone, serverUrl }) => {
  const page = await openPhone({ data: 'sample' });
  await openPremium(page);
  await page.getByRole('radio', { name: /^Platinum/ }).click();
  await createAccountForPass(page);
  await buySelectedPass(page);
  await updateSettings(page, { server: 'failing' });
  await pressButton(page, 'Open reports');
  await captureWithText(page, 'Couldn’t load the reports', 'reports-error');

  // The sample family has two children, so each month has two entries.
  const statuses = ['preparing', 'preparing', 'failed', 'failed', 'empty', 'empty'];
  await editResponses<{ reports: object[] }>(page, `${serverUrl}/reports`, ({ reports }) => ({
    reports: statuses.map((status, index) => ({ ...reports[index], status })),
  }));
  await updateSettings(page, { server: 'normal' });
  await pressButton(page, 'Try again');
  await captureWithText(page, 'In preparation', 'reports-unwritten');
});
