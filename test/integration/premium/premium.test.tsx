import { act, screen, waitFor } from '@testing-library/react-native';

import { hanaShelf, twoChildren } from '../../fixtures/family';
import { createPhone, launchApp, pressButton, pressControl, restartApp } from '../renderApp';
import {
  buildErrorReply,
  createPremiumPhone,
  expiredPass,
  goldPass,
  launchAndOpen,
  noPass,
  openSettingsRow,
  syncedShelvesReply,
  USER_ID,
} from './premiumFixtures';

const BUY_GOLD = 'Get Gold for $3.99 a month';
const GOLD_PURCHASE = { store: 'apple', token: `dev:gold:${USER_ID}:1` } as const;

async function openPremium(options?: Parameters<typeof createPremiumPhone>[0], storeAccount = {}) {
  const { phone, server } = await createPremiumPhone(options);
  phone.billing.account.setState(storeAccount);
  await launchAndOpen(phone, /^Premium/);
  return { phone, server };
}

/** A reply to `GET /shelves` that keeps a sync running until `finishSync` is called. */
function createDelayedSync() {
  let finishSync: () => void;
  const reply = new Promise<typeof syncedShelvesReply>((resolve) => {
    finishSync = () => resolve(syncedShelvesReply);
  });
  return { replies: { '/shelves': reply }, finishSync };
}

function findGoldPass() {
  return screen.findByRole('radio', { name: 'Gold, $3.99 a month, your pass' });
}

describe('offers', () => {
  test('shows each tier with its store price and the renewal terms', async () => {
    await openPremium();

    const tiers = await screen.findAllByRole('radio');

    expect(tiers.map((tier) => tier.props.accessibilityLabel)).toEqual([
      'Silver, $1.99 a month',
      'Gold, $3.99 a month',
      'Platinum, $5.99 a month',
    ]);
    expect(screen.getByText(/renews automatically .* the App Store/)).toBeOnTheScreen();
  });

  test('does not offer a tier that the server cannot deliver', async () => {
    await openPremium({ tiers: ['silver'] });

    await screen.findByRole('button', { name: 'Get Silver for $1.99 a month' });

    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.queryByText(/monthly reports/)).toBeNull();
  });

  test('says so when the server sells no tier', async () => {
    await openPremium({ tiers: [] });

    expect(await screen.findByText('Passes aren’t on sale right now')).toBeOnTheScreen();
  });

  test('recovers from an unavailable store on retry', async () => {
    const { phone } = await openPremium({}, { behavior: 'unavailable' });
    await screen.findByText('The store isn’t available');
    phone.billing.account.setState({ behavior: 'normal' });

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: BUY_GOLD })).toBeEnabled();
  });

  test('sells nothing until it knows which pass the account has', async () => {
    await openPremium({ replies: { '/entitlement': { status: 503 } } });

    await screen.findByText('Couldn’t load the passes');

    expect(screen.queryByRole('button', { name: BUY_GOLD })).toBeNull();
  });

  test('tells a member that another pass already covers the child', async () => {
    const coveredShelves = [{ shelfId: hanaShelf.id, displayName: 'Dad' }];

    await openPremium({ entitlement: { ...noPass, coveredShelves } });

    expect(await screen.findByText(/Dad’s pass already covers Hana’s reports/)).toBeOnTheScreen();
  });

  test('names the child who does not sync and so would get no reports', async () => {
    await openPremium();

    expect(await screen.findByText(/won’t be any for Ren\.$/)).toBeOnTheScreen();
  });

  test('opens the terms of use', async () => {
    const { phone } = await openPremium();

    await pressButton('Terms of use');

    expect(phone.links.openedUrls).toEqual(['https://oncemore.test/terms']);
  });
});

describe('buying', () => {
  test('asks to turn on sharing before the store charges anything', async () => {
    const { phone } = await openPremium({ isSignedIn: false });

    await pressButton('Continue with Gold');

    expect(await screen.findByRole('heading', { name: /sharing/i })).toBeOnTheScreen();
    expect(phone.billing.account.getState().purchase).toBeNull();
  });

  test('buys the selected tier for the account', async () => {
    const { phone } = await openPremium();

    await pressControl('radio', /^Platinum/);
    await pressButton('Get Platinum for $5.99 a month');

    expect(await screen.findByRole('heading', { name: 'Platinum' })).toBeOnTheScreen();
    expect(phone.billing.account.getState().purchase?.token).toContain(`platinum:${USER_ID}`);
  });

  test.each([
    ['canceled', 'Purchase canceled'],
    ['failing', 'The purchase didn’t go through'],
    ['pending', 'Waiting for the payment'],
  ])('explains a purchase that is %s and grants nothing', async (behavior, expectedTitle) => {
    await openPremium({}, { behavior });

    await pressButton(BUY_GOLD);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText('Your pass')).toBeNull();
  });

  test('does not open the store after the user has left during the upload', async () => {
    const { replies, finishSync } = createDelayedSync();
    const { phone } = await openPremium({ replies });
    await pressButton(BUY_GOLD);
    await pressButton('Back');

    await act(async () => finishSync());

    expect(phone.billing.account.getState().purchase).toBeNull();
  });

  test('does not open the store when the upload fails', async () => {
    const { phone } = await openPremium({ replies: { '/shelves': { status: 503 } } });

    await pressButton(BUY_GOLD);

    expect(await screen.findByText('Couldn’t sync your shelves')).toBeOnTheScreen();
    expect(phone.billing.account.getState().purchase).toBeNull();
  });

  test('grants nothing that the server refuses', async () => {
    await openPremium({ replies: { '/purchases': buildErrorReply(422, 'invalid_purchase') } });

    await pressButton(BUY_GOLD);

    expect(await screen.findByText('We couldn’t confirm this purchase')).toBeOnTheScreen();
    expect(screen.queryByText('Your pass')).toBeNull();
  });

  test('explains that a downgrade starts at the next renewal', async () => {
    const reply = { status: 200, data: { status: 'active', entitlement: goldPass } };
    await openPremium({ entitlement: goldPass, replies: { '/purchases': reply } });

    await pressControl('radio', /^Silver/);
    await pressButton('Switch to Silver for $1.99 a month');

    expect(await screen.findByText('Your change is scheduled')).toBeOnTheScreen();
  });
});

describe('later delivery', () => {
  async function buyWithoutDelivery() {
    const { phone, server } = await openPremium({ replies: { '/purchases': { status: 502 } } });
    await pressButton(BUY_GOLD);
    await screen.findByText('Your purchase is safe');
    return { phone, server };
  }

  test('does not let an undelivered pass be bought again', async () => {
    await buyWithoutDelivery();

    expect(screen.queryByRole('button', { name: BUY_GOLD })).toBeNull();
  });

  test('does not offer an undelivered pass again after a failed restore', async () => {
    await buyWithoutDelivery();

    await pressButton('Restore purchase');

    await screen.findByText('We couldn’t restore your pass');
    expect(screen.queryByRole('button', { name: BUY_GOLD })).toBeNull();
  });

  test('still explains an undelivered purchase after a restart', async () => {
    const { phone } = await buyWithoutDelivery();

    await restartApp(phone);
    await openSettingsRow(/^Premium/);

    expect(await screen.findByText('Your purchase is safe')).toBeOnTheScreen();
  });

  test('delivers the purchase on reconnect', async () => {
    const { phone, server } = await buyWithoutDelivery();
    await act(async () => phone.network.setOnline(false));
    server.replies = {};

    await act(async () => phone.network.setOnline(true));

    expect(await findGoldPass()).toBeOnTheScreen();
    expect(screen.getByText('Your pass is ready')).toBeOnTheScreen();
  });

  test('delivers the purchase at the next launch, without opening Premium', async () => {
    const { phone, server } = await buyWithoutDelivery();
    server.replies = {};

    await restartApp(phone);
    await pressControl('tab', 'Settings');

    expect(await screen.findByRole('button', { name: 'Premium, Gold' })).toBeOnTheScreen();
  });

  test('delivers a purchase only after the running upload', async () => {
    const { replies, finishSync } = createDelayedSync();
    const { server } = await openPremium({ replies }, { purchase: GOLD_PURCHASE });
    await screen.findAllByRole('radio');
    expect(server.entitlement.tier).toBe('none');

    await act(async () => finishSync());

    expect(await findGoldPass()).toBeOnTheScreen();
  });

  test('delivers a purchase although the upload fails', async () => {
    await openPremium({ replies: { '/shelves': { status: 503 } } }, { purchase: GOLD_PURCHASE });

    expect(await findGoldPass()).toBeOnTheScreen();
  });

  test('delivers a pending purchase after it is approved', async () => {
    const { phone } = await openPremium({}, { behavior: 'pending' });
    await pressButton(BUY_GOLD);
    await screen.findByText('Waiting for the payment');

    phone.billing.approvePendingPurchase();
    await restartApp(phone);
    await openSettingsRow(/^Premium/);

    expect(await findGoldPass()).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('says when there is nothing to restore', async () => {
    await openPremium();

    await pressButton('Restore purchase');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('says when the store cannot be reached', async () => {
    await openPremium({}, { behavior: 'unavailable' });

    await pressButton('Restore purchase');

    expect(await screen.findByText('We couldn’t restore your pass')).toBeOnTheScreen();
  });

  test('offers to sign in when a phone without an account finds a pass', async () => {
    await openPremium({ isSignedIn: false }, { purchase: GOLD_PURCHASE });

    await pressButton('Restore purchase');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('moves a pass from another account only when asked to', async () => {
    const replies = { '/purchases': buildErrorReply(409, 'purchase_held_by_other_account') };
    const { phone, server } = await openPremium({ replies }, { purchase: GOLD_PURCHASE });
    const countRestores = () =>
      phone.http.requests.filter(({ data }) => String(data).includes('"isRestore":true')).length;
    await screen.findByText('Your pass is on another account');
    expect(countRestores()).toBe(0);
    server.replies = {};

    await pressButton('Move it here');

    expect(await findGoldPass()).toBeOnTheScreen();
    expect(countRestores()).toBe(1);
  });
});

describe('the current pass', () => {
  test.each([
    [goldPass, 'Renews July 15'],
    [{ ...goldPass, willRenew: false }, 'Ends July 15 and won’t renew'],
    [expiredPass, 'Ended June 4. Your photos and past reports are still here.'],
  ])('shows its date (%#)', async (entitlement, expectedText) => {
    await openPremium({ entitlement });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('links to the store to manage it', async () => {
    const { phone } = await openPremium({ entitlement: goldPass });

    await pressButton('Manage subscription');

    expect(phone.links.openedUrls).toEqual([phone.billing.manageSubscriptionsUrl]);
  });

  test('is not sold twice when it comes from the other store', async () => {
    await openPremium({ entitlement: { ...goldPass, source: 'google' } });

    await screen.findByText(/You bought it through Google Play/);

    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('is erased from a phone that is signed out', async () => {
    const phone = createPhone(twoChildren, { entitlement: goldPass });

    await launchApp(phone);

    await waitFor(() => expect([...phone.storage.entries.values()].join()).not.toContain(USER_ID));
  });

  test('is shown after an offline restart', async () => {
    const { phone } = await openPremium({ entitlement: goldPass });
    await findGoldPass();
    await act(async () => phone.network.setOnline(false));

    await restartApp(phone);
    await openSettingsRow(/^Premium/);

    expect(await screen.findByText('Renews July 15')).toBeOnTheScreen();
  });

  test.each([
    [false, /^Ended July 15\./],
    [true, /^It was due to renew July 15\./],
  ])('with willRenew %s is not active offline after its end', async (willRenew, expectedText) => {
    const { phone } = await openPremium({ entitlement: { ...goldPass, willRenew } });
    await findGoldPass();
    await act(async () => phone.network.setOnline(false));
    phone.clock.now = new Date(2026, 6, 16);

    await restartApp(phone);
    await openSettingsRow(/^Premium$/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('follows the server on a phone whose clock is past its end', async () => {
    const { phone } = await createPremiumPhone({ entitlement: goldPass });
    phone.clock.now = new Date(2026, 6, 16);

    await launchAndOpen(phone, /^Premium/);

    expect(await screen.findByText('Renews July 15')).toBeOnTheScreen();
  });
});
