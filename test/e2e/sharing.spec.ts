import { buildBook } from '../../dev/sampleData/recordBuilders';
import { expect, test } from '../playwright/fixtures';
import { launchApp, openUrl, scanBarcode, updateSettings } from '../playwright/phoneActions';
import {
  acceptInviteAs,
  createInvite,
  enterInviteCode,
  openSharing,
  turnOnSharing,
} from '../playwright/sharingActions';
import { openTab, pressButton, startShelf } from '../playwright/userActions';

const WRITE_CONTROL_NAMES =
  /^(Add|Edit|Delete|Log|Mark|Move|Set|Start|New|Scan|Arrange|Rename|Import|Invite|Tags|Recently)\b/;
/** Longer than the 15 s between two syncs. */
const SYNC_TIMEOUT = { timeout: 30_000 };

/** A phone with Hana's shelf and one reading of Sample Book. */
async function openPhoneWithReading(openPhone) {
  const page = await openPhone();
  await startShelf(page);
  await pressButton(page, 'Scan a barcode');
  await scanBarcode(page, '9784000000001');
  await pressButton(page, 'Save to Hana’s shelf');
  await pressButton(page, 'Log a reading of Sample Book');
  return page;
}

async function openOwnerPhone(openPhone) {
  const page = await openPhoneWithReading(openPhone);
  const recoveryCode = await turnOnSharing(page, 'Mom');
  return { owner: page, recoveryCode };
}

async function openInvitedPhone(openPhone, inviter, role, displayName) {
  const code = await createInvite(inviter, role);
  const page = await openPhone();
  await enterInviteCode(page, code);
  await acceptInviteAs(page, displayName);
  return page;
}

function findSampleBook(page, count: string) {
  return page.getByRole('button', { name: new RegExp(`^Sample Book, ${count}`) });
}

function expectNoWriteControl(page) {
  return expect(page.getByRole('button', { name: WRITE_CONTROL_NAMES })).toHaveCount(0);
}

/** Uploads a new book with the phone's own token, as a modified app could. */
async function sendBookDirectly(page, serverUrl) {
  const token = await page.evaluate(() => window.preview.services.tokenStore.getToken('session'));
  const headers = { Authorization: `Bearer ${token}` };
  const { shelves } = await (await page.request.get(`${serverUrl}/shelves`, { headers })).json();
  const [{ shelfId, cursor }] = shelves;
  const { pending, ...record } = buildBook({ shelfId, title: 'Not Allowed' });
  const data = { shelfId, cursor, schemaVersion: 1, changes: [{ recordType: 'book', record }] };
  return page.request.post(`${serverUrl}/sync`, { headers, data });
}

test('acceptance 8: a supporter has no write control, and a direct write is refused', async ({
  openPhone,
  serverUrl,
}) => {
  const owner = await openPhone({ data: 'sample' });
  await turnOnSharing(owner, 'Mom');
  const supporter = await openInvitedPhone(openPhone, owner, 'Supporter', 'Grandma');

  for (const tab of ['Want to Read', 'Ranking', 'Goals', 'Settings', 'Shelf']) {
    await openTab(supporter, tab);
    await expect(supporter.getByRole('heading', { name: tab, exact: true })).toBeVisible();
    await expectNoWriteControl(supporter);
  }
  await pressButton(supporter, /^The Moon Forgot Her Slippers, /);
  await expect(supporter.getByText('Times read')).toBeVisible();
  await expectNoWriteControl(supporter);

  const response = await sendBookDirectly(supporter, serverUrl);
  expect(response.status()).toBe(403);
  expect((await response.json()).error.code).toBe('read_only');
});

test('acceptance 9: a partner’s supporter invite opens the shelf read-only', async ({
  openPhone,
}) => {
  const { owner } = await openOwnerPhone(openPhone);
  const partner = await openInvitedPhone(openPhone, owner, 'Partner', 'Dad');
  await openSharing(partner);
  const supporter = await openInvitedPhone(openPhone, partner, 'Supporter', 'Grandma');

  await expect(findSampleBook(supporter, '1 time')).toBeVisible();
  await expect(supporter.getByText('1 book · 1 reading · read-only')).toBeVisible();
  await expectNoWriteControl(supporter);
});

test('acceptance 12: a book entered offline syncs after reconnecting', async ({ openPhone }) => {
  const { owner } = await openOwnerPhone(openPhone);
  const partner = await openInvitedPhone(openPhone, owner, 'Partner', 'Dad');
  await launchApp(owner);
  await updateSettings(partner, { network: 'offline' });

  await pressButton(partner, 'Add a book');
  await partner.getByRole('radio', { name: 'Keyword' }).click();
  await partner.getByRole('searchbox').fill('Cabin Stories');
  await expect(partner.getByText("Couldn't find it — enter manually")).toBeVisible();
  await pressButton(partner, 'Enter its details');
  await pressButton(partner, 'Save to Hana’s shelf');
  await expect(partner.getByRole('button', { name: /^Cabin Stories, / })).toBeVisible();
  await openTab(partner, 'Settings');
  await expect(partner.getByRole('button', { name: 'Sharing, 1 change waiting' })).toBeVisible();

  await updateSettings(partner, { network: 'online' });
  await expect(partner.getByRole('button', { name: 'Sharing, Up to date' })).toBeVisible();
  await expect(owner.getByRole('button', { name: /^Cabin Stories, / })).toBeVisible(SYNC_TIMEOUT);
});

test('the timeline names the partner who logged a reading', async ({ openPhone }) => {
  const { owner } = await openOwnerPhone(openPhone);
  const link = `oncemore://invite/${await createInvite(owner, 'Partner')}`;
  const partner = await openPhone({ link });
  await acceptInviteAs(partner, 'Dad');
  await pressButton(partner, 'Log a reading of Sample Book');

  await launchApp(owner);
  await findSampleBook(owner, '2 times').click(SYNC_TIMEOUT);
  await expect(owner.getByRole('button', { name: /^Reading: / }).first()).toContainText('Dad');
});

test('"Same child?" joins a partner’s own log to the shared shelf', async ({ openPhone }) => {
  const { owner } = await openOwnerPhone(openPhone);
  const partner = await openPhoneWithReading(openPhone);
  await openUrl(partner, `oncemore://invite/${await createInvite(owner, 'Partner')}`);
  await acceptInviteAs(partner, 'Dad');
  await pressButton(partner, 'Yes, join the shelves');
  await expect(findSampleBook(partner, '2 times')).toBeVisible();

  await launchApp(owner);
  await expect(findSampleBook(owner, '2 times')).toBeVisible(SYNC_TIMEOUT);
});

test('a recovery code brings the shelf to a new phone', async ({ openPhone }) => {
  const { recoveryCode } = await openOwnerPhone(openPhone);
  const newPhone = await openPhone();
  await pressButton(newPhone, 'Restore my records');
  await pressButton(newPhone, /recovery code/i);
  await newPhone.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode.toLowerCase());
  await pressButton(newPhone, 'Sign in');
  await expect(findSampleBook(newPhone, '1 time')).toBeVisible();
});

test('deleting the account hands the shelf to the partner', async ({ openPhone }) => {
  const { owner } = await openOwnerPhone(openPhone);
  const partner = await openInvitedPhone(openPhone, owner, 'Partner', 'Dad');
  await pressButton(owner, 'Delete account');
  await pressButton(owner, 'Delete my account');
  await pressButton(owner, 'Delete forever');
  await expect(owner.getByRole('button', { name: 'Sharing, Off' })).toBeVisible();
  await openTab(owner, 'Shelf');
  await expect(findSampleBook(owner, '1 time')).toBeVisible();

  await openSharing(partner);
  await expect(partner.getByText('Owner', { exact: true })).toBeVisible();
  await expect(partner.getByText('Mom', { exact: true })).toHaveCount(0);
});

test('deleting a child removes the shelf from the partner’s phone', async ({ openPhone }) => {
  const { owner } = await openOwnerPhone(openPhone);
  const partner = await openInvitedPhone(openPhone, owner, 'Partner', 'Dad');
  await pressButton(owner, 'Back');
  await pressButton(owner, 'Children, Hana');
  await pressButton(owner, 'Edit Hana');
  await pressButton(owner, 'Delete Hana’s shelf');
  await owner.getByRole('textbox', { name: 'Type the name to confirm' }).fill('Hana');
  await pressButton(owner, 'Delete forever');
  await expect(partner.getByText('Hana’s shelf was deleted')).toBeVisible(SYNC_TIMEOUT);
});

test('the preview’s panel invites the phone to a sample family', async ({ openPhone }) => {
  const page = await openPhone();
  await page.setViewportSize({ width: 1280, height: 1000 });
  await page.reload();
  const phone = page.frameLocator('iframe[title="Phone"]');
  await expect(phone.getByRole('heading', { name: 'Who are you reading to?' })).toBeVisible();
  await pressButton(page, 'As a supporter');
  await acceptInviteAs(phone, 'Grandma');
  await expect(phone.getByRole('button', { name: /^Switch child, Mio/ })).toBeVisible();
});
