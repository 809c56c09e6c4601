import { captureScreen, captureText } from '../playwright/captureScreen';
import { test } from '../playwright/fixtures';
import { launchApp, updateSettings } from '../playwright/phoneActions';
import {
  acceptInviteAs,
  createInvite,
  enterInviteCode,
  openSharing,
  turnOnSharing,
} from '../playwright/sharingActions';
import { openTab, pressButton, startShelf } from '../playwright/userActions';

const LOG_READING = 'Log a reading of The Moon Forgot Her Slippers';
const LONG_NAME = 'Great-Grandmother Wilhelmina';

// Each capture takes two screenshots and two accessibility scans.
test.slow();

async function openOwnerPhone(openPhone) {
  const page = await openPhone({ data: 'sample' });
  await turnOnSharing(page, 'Mom');
  return page;
}

/** Joins through the API, for a member whose phone is not shown. */
async function addMember(page, serverUrl, role, displayName) {
  const code = await createInvite(page, role);
  await page.request.post(`${serverUrl}/invites/accept`, { data: { code, displayName } });
}

/** Replaces the answers to `POST /sync` until the next call. */
async function interceptSync(page, handleRoute) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route('**/sync', handleRoute);
}

function refuseRequest(status: number, code: string) {
  return (route) => route.fulfill({ status, json: { error: { code, message: code } } });
}

test('turning on sharing', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample', network: 'offline' });
  await openSharing(page);
  await captureScreen(page, 'sharing/pitch');
  await pressButton(page, 'Turn on sharing');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mom');
  await captureScreen(page, 'sharing/turn-on');
  await pressButton(page, 'Agree and turn on');
  await captureText(page, /^Couldn’t connect/, 'sharing/turn-on-offline');
  await updateSettings(page, { network: 'online' });
  await page.getByRole('checkbox', { name: 'Ren' }).click();
  await pressButton(page, 'Agree and turn on');
  await captureText(page, 'Save your recovery code', 'sharing/new-recovery-code');
  await pressButton(page, 'I’ve saved it');
  await captureText(page, 'Mom (you)', 'sharing/owner-alone');
  await pressButton(page, 'Upload Ren’s shelf');
  await captureScreen(page, 'sharing/upload-shelf');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Name, Mom');
  await captureScreen(page, 'sharing/rename-account');
  await pressButton(page, 'Close');
  await pressButton(page, 'Recovery code');
  await captureScreen(page, 'sharing/recovery-code');
  await pressButton(page, 'Replace code');
  await captureScreen(page, 'sharing/replace-recovery-code');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sharing/sign-out');
  await pressButton(page, 'Sign out now');
  await pressButton(page, 'Use a recovery code');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill('7KQ4-M2XD-9A1B-0000-ZZZZ-H3J5');
  await pressButton(page, 'Sign in');
  await captureText(page, /^No account has/, 'sharing/sign-in-refused');
});

test('invites and members', async ({ openPhone, serverUrl }) => {
  const page = await openOwnerPhone(openPhone);
  await addMember(page, serverUrl, 'Partner', 'Dad');
  await addMember(page, serverUrl, 'Supporter', LONG_NAME);
  await launchApp(page);
  await openSharing(page);
  await pressButton(page, 'Invite someone');
  await captureScreen(page, 'sharing/create-invite');
  await pressButton(page, 'Create invite');
  await captureText(page, /^Works once/, 'sharing/invite');
  await pressButton(page, 'Show QR');
  await captureScreen(page, 'sharing/qr-code');
  await pressButton(page, 'Close');
  await pressButton(page, 'Options for Dad on Hana’s shelf');
  await captureScreen(page, 'sharing/member-menu');
  await pressButton(page, 'Hand over ownership');
  await captureScreen(page, 'sharing/hand-over');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Revoke Supporter/);
  await captureScreen(page, 'sharing/revoke-invite');
  await pressButton(page, 'Cancel');
  await captureText(page, 'Delete account', 'sharing/invites-and-account');
  await pressButton(page, 'Delete account');
  await page.getByRole('radio', { name: 'Stop sharing it' }).click();
  await captureScreen(page, 'sharing/delete-account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'sharing/confirm-account-deletion');
});

test('the server’s invite page', async ({ page, serverUrl }) => {
  await page.goto(`${serverUrl}/invite/7KQ4M2XD`);
  await captureText(page, 'You’re invited', 'sharing/invite-page');
  await page.goto(`${serverUrl}/invite/7KQ4`);
  await captureText(page, 'This link is incomplete', 'sharing/invite-page-incomplete');
});

test('loading, offline and failing', async ({ openPhone }) => {
  const page = await openOwnerPhone(openPhone);
  await launchApp(page, { server: 'unresponsive' });
  await openSharing(page);
  await captureScreen(page, 'sharing/loading');
  await captureText(page, 'Couldn’t load Hana’s family', 'sharing/load-failure');
  await launchApp(page, { server: 'normal', network: 'offline' });
  await pressButton(page, LOG_READING);
  await openSharing(page);
  await captureText(page, /^Go online to see Hana’s/, 'sharing/offline');
  await pressButton(page, 'Delete account');
  await captureText(page, 'Couldn’t load your shelves', 'sharing/delete-account-offline');
});

test('joining and being removed', async ({ openPhone }) => {
  const owner = await openOwnerPhone(openPhone);
  const code = await createInvite(owner, 'Supporter');
  const page = await openPhone();
  await enterInviteCode(page, 'AAAA-BBBB');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Grandma');
  await pressButton(page, 'Agree and accept invite');
  await captureText(page, /^We can’t find/, 'sharing/accept-refused');

  await launchApp(page, { link: `oncemore://invite/${code}` });
  await captureText(page, 'You’re invited', 'sharing/accept-link');
  await interceptSync(page, () => undefined);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Grandma');
  await pressButton(page, 'Agree and accept invite');
  await pressButton(page, 'I’ve saved it');
  await captureScreen(page, 'sharing/first-download');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await launchApp(page);
  await captureText(page, /read-only/, 'sharing/supporter-shelf');
  await pressButton(page, /^The Moon Forgot Her Slippers/);
  await captureScreen(page, 'sharing/supporter-book');
  await pressButton(page, 'Back');
  await openTab(page, 'Want to Read');
  await captureScreen(page, 'sharing/supporter-want-to-read');
  await openSharing(page);
  await captureText(page, 'Grandma (you)', 'sharing/supporter-sharing');
  await pressButton(page, 'Back');
  await pressButton(page, /^Children/);
  await captureScreen(page, 'sharing/supporter-children');
  await pressButton(page, 'Leave Hana’s shelf');
  await captureScreen(page, 'sharing/leave-shelf');
  await pressButton(page, 'Cancel');

  await pressButton(owner, 'Options for Grandma on Hana’s shelf');
  await pressButton(owner, 'Remove from shelf');
  await pressButton(owner, 'Remove');
  await owner.getByText('Grandma was removed').waitFor();
  await launchApp(page);
  await captureText(page, /^You were removed/, 'sharing/removed');
});

test('a book that another phone deletes while it is open', async ({ openPhone }) => {
  const owner = await openOwnerPhone(openPhone);
  const code = await createInvite(owner, 'Supporter');
  const page = await openPhone({ link: `oncemore://invite/${code}` });
  await acceptInviteAs(page, 'Grandma');
  await pressButton(page, /^The Moon Forgot Her Slippers/);
  await launchApp(owner);
  await pressButton(owner, /^The Moon Forgot Her Slippers/);
  await pressButton(owner, 'More actions');
  await pressButton(owner, 'Delete book');
  await pressButton(owner, 'Delete');
  // The deletion arrives with the next poll, which runs every 15 seconds.
  await page.getByRole('button', { name: 'Go back' }).waitFor({ timeout: 45_000 });
  await captureScreen(page, 'sharing/missing-book');
});

test('same child and dropped readings', async ({ openPhone }) => {
  const owner = await openOwnerPhone(openPhone);
  const code = await createInvite(owner, 'Partner');
  const page = await openPhone();
  await startShelf(page);
  await openSharing(page);
  await enterInviteCode(page, code);
  await acceptInviteAs(page, 'Dad');
  await captureScreen(page, 'sharing/same-child');
  await pressButton(page, 'Yes, join the shelves');
  await page.getByText('Hana now has one shelf').waitFor();

  await updateSettings(page, { network: 'offline' });
  await pressButton(page, LOG_READING);
  await pressButton(owner, 'Options for Dad on Hana’s shelf');
  await pressButton(owner, 'Change to supporter');
  await pressButton(owner, 'Make supporter');
  await owner.getByText('Dad is now a supporter').waitFor();
  await launchApp(page, { network: 'online' });
  await captureText(page, /is now read-only/, 'sharing/read-only-notice');
});

test('refusals', async ({ openPhone }) => {
  const page = await openOwnerPhone(openPhone);
  await interceptSync(page, refuseRequest(426, 'update_required'));
  await launchApp(page);
  await pressButton(page, LOG_READING);
  await captureText(page, 'Update Oncemore to keep sharing', 'sharing/update-required');

  await interceptSync(page, (route) => {
    const { cursor, changes } = route.request().postDataJSON();
    const rejections = changes.map(({ recordType, record }) => ({
      recordType,
      id: record.id,
      code: 'invalid_record',
      message: 'invalid_record',
    }));
    return route.fulfill({
      json: { cursor, revision: 1, changes: [], rejections, hasMore: false },
    });
  });
  await launchApp(page);
  await pressButton(page, 'Review');
  await captureScreen(page, 'sharing/rejected');

  await page.route('**/shelves', refuseRequest(401, 'unauthorized'));
  await launchApp(page);
  await captureText(page, 'You were signed out of sharing', 'sharing/signed-out');

  await page.unrouteAll();
  await openSharing(page);
  await pressButton(page, 'Turn on sharing');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mom');
  await pressButton(page, 'Agree and turn on');
  await pressButton(page, 'I’ve saved it');
  await pressButton(page, 'Back');
  await openTab(page, 'Shelf');
  await captureText(page, 'Sharing is paused for Hana', 'sharing/paused');
  await pressButton(page, 'Choose what to do');
  await captureScreen(page, 'sharing/paused-options');
  await pressButton(page, /^Continue with a copy/);
  await captureText(page, 'Continue with a copy?', 'sharing/continue-with-copy');
});
