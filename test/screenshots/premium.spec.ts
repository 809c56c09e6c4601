import type { Page } from '@playwright/test';

import { captureScreen, captureText } from '../playwright/captureScreen';
import { test } from '../playwright/fixtures';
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
  await captureText(page, 'Continue with Gold', 'premium/offers');
  await captureText(page, 'Terms of use', 'premium/offers-terms');
  await pressButton(page, 'Restore purchase');
  await captureText(page, 'Nothing to restore', 'premium/nothing-to-restore');

  await setStoreBehavior(page, 'unavailable');
  await launchApp(page);
  await openPremium(page);
  await captureText(page, 'The store isn’t available', 'premium/store-unavailable');
  await updateSettings(page, { network: 'offline' });
  await captureText(page, 'You’re offline', 'premium/offline');

  await setStoreBehavior(page, 'normal');
  await launchApp(page, { network: 'online', server: 'unresponsive' });
  await openPremium(page);
  await captureScreen(page, 'premium/loading');

  await editResponses<object>(page, `${serverUrl}/tiers?*`, (body) => ({ ...body, tiers: [] }));
  await launchApp(page, { server: 'normal' });
  await openPremium(page);
  await captureText(page, /aren’t on sale/, 'premium/not-offered');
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
    await captureText(page, title, `premium/purchase-${behavior}`);
  }

  await setStoreBehavior(page, 'normal');
  await page.route(`${serverUrl}/purchases`, (route) => route.abort());
  await pressButton(page, /^Get Gold/);
  await captureText(page, 'Your purchase is safe', 'premium/delivery-delayed');
});

test('passes', async ({ openPhone, serverUrl }) => {
  const page = await openPhone({ data: 'sample' });
  await openPremium(page);
  await createAccountForPass(page);
  await buySelectedPass(page);
  await captureText(page, 'Your pass', 'premium/active');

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
  await captureText(otherPage, /on another account/, 'premium/held-by-other-account');

  await expirePass(page, serverUrl);
  await launchApp(page);
  await openPremium(page);
  await captureText(page, 'Expired', 'premium/expired');

  await launchApp(page, { data: 'sample' });
  await openPremium(page);
  await pressButton(page, 'Restore purchase');
  await captureText(page, 'We found your pass', 'premium/restore-needs-account');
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
  await captureText(page, /already covers/, 'premium/covered');
});

test('a child who is not synced', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openPremium(page);
  await pressButton(page, /^Continue with/);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mom');
  await page.getByRole('checkbox', { name: 'Ren' }).click();
  await pressButton(page, 'Agree and turn on');
  await pressButton(page, 'I’ve saved it');
  await captureText(page, /^Reports need a shelf/, 'premium/unsynced-child');
  await buySelectedPass(page);
  await pressButton(page, 'Open reports');
  await page.getByRole('radio', { name: 'Ren' }).click();
  await captureText(page, 'This shelf isn’t syncing', 'premium/reports-unsynced');
});

test('reports', async ({ openPhone, serverUrl }) => {
  const page = await openPhone({ data: 'sample' });
  await openReports(page);
  await captureText(page, 'See passes', 'premium/reports-no-pass');

  await pressButton(page, 'See passes');
  await page.getByRole('radio', { name: /^Platinum/ }).click();
  await createAccountForPass(page);
  await buySelectedPass(page);
  await runReportJob(page, serverUrl);
  await pressButton(page, 'Open reports');
  await captureText(page, /report arrives/, 'premium/reports');

  await page
    .getByRole('button', { name: /readings ·/ })
    .first()
    .click();
  await captureText(page, /^You read to Hana/, 'premium/report');
  await captureText(page, /written by AI/, 'premium/report-end');

  await expirePass(page, serverUrl);
  await launchApp(page);
  await openReports(page);
  await captureText(page, /need a Gold pass/, 'premium/reports-expired');
  await updateSettings(page, { network: 'offline' });
  await captureText(page, /You’re offline/, 'premium/reports-offline');
});

test('reports that are not written', async ({ openPhone, serverUrl }) => {
  const page = await openPhone({ data: 'sample' });
  await openPremium(page);
  await page.getByRole('radio', { name: /^Platinum/ }).click();
  await createAccountForPass(page);
  await buySelectedPass(page);
  await updateSettings(page, { server: 'failing' });
  await pressButton(page, 'Open reports');
  await captureText(page, 'Couldn’t load the reports', 'premium/reports-error');

  // The sample family has two children, so each month has two entries.
  const statuses = ['preparing', 'preparing', 'failed', 'failed', 'empty', 'empty'];
  await editResponses<{ reports: object[] }>(page, `${serverUrl}/reports`, ({ reports }) => ({
    reports: statuses.map((status, index) => ({ ...reports[index], status })),
  }));
  await updateSettings(page, { server: 'normal' });
  await pressButton(page, 'Try again');
  await captureText(page, 'In preparation', 'premium/reports-unwritten');
});
