import { act, screen, waitFor } from '@testing-library/react-native';

import type { UnwrittenReport } from '@/api/reports';

import { hana, hanaShelf, renShelf, twoChildren } from '../../fixtures/family';
import { createPhone, launchApp, pressButton, pressControl, restartApp } from '../renderApp';
import {
  createPremiumPhone,
  expiredPass,
  goldPass,
  launchAndOpen,
  mayReport,
  noPass,
  openSettingsRow,
} from './premiumFixtures';

const REPORTS_ROW = /^Monthly reports/;
const MAY_ROW = 'May 2026, 71 readings · 19 books · 26 days';

type PhoneOptions = Parameters<typeof createPremiumPhone>[0];

function buildUnwrittenReport(month: string, status: UnwrittenReport['status']): UnwrittenReport {
  const { createdAt } = mayReport;
  return {
    id: `report-${month}`,
    shelfId: hanaShelf.id,
    childId: hana.id,
    month,
    status,
    createdAt,
  };
}

async function openReports(options: PhoneOptions = {}) {
  const { phone, server } = await createPremiumPhone({
    entitlement: goldPass,
    reports: [mayReport],
    ...options,
  });
  await launchAndOpen(phone, REPORTS_ROW);
  return { phone, server };
}

async function openMayReport(options: PhoneOptions = {}) {
  const { phone } = await openReports(options);
  await pressButton(MAY_ROW);
  await screen.findByRole('heading', { name: 'May' });
  return phone;
}

describe('the list', () => {
  test.each([
    ['preparing', 'In preparation'],
    ['empty', 'No readings that month'],
    ['failed', /couldn’t write this report/],
  ] as const)('has a row for a month that is %s', async (status, expectedText) => {
    await openReports({ reports: [buildUnwrittenReport('2026-04', status)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /April/ })).toBeNull();
  });

  test('shows a report in preparation once it is written', async () => {
    const { server } = await openReports({
      reports: [buildUnwrittenReport('2026-05', 'preparing')],
    });
    await screen.findByText('In preparation');

    server.reports = [mayReport];

    expect(await screen.findByRole('button', { name: MAY_ROW })).toBeOnTheScreen();
  });

  test('says when the next report arrives', async () => {
    await openReports();

    expect(await screen.findByText('June’s report arrives July 1.')).toBeOnTheScreen();
  });

  test('does not announce a report that is due after the pass ends', async () => {
    const expiresAt = '2026-06-20T17:00:00.000Z';

    await openReports({ entitlement: { ...goldPass, willRenew: false, expiresAt } });

    expect(await screen.findByText(/^Your pass ends before June’s report/)).toBeOnTheScreen();
  });

  test("counts another member's pass as cover", async () => {
    const coveredShelves = [{ shelfId: hanaShelf.id, displayName: 'Dad' }];

    await openReports({ entitlement: { ...noPass, coveredShelves } });

    expect(await screen.findByText('June’s report arrives July 1.')).toBeOnTheScreen();
  });

  test('keeps past reports and announces no new one after expiry', async () => {
    await openReports({ entitlement: expiredPass });

    expect(await screen.findByRole('button', { name: MAY_ROW })).toBeOnTheScreen();
    expect(screen.getByText(/New reports need a Gold pass/)).toBeOnTheScreen();
  });

  test("shows one child's reports at a time", async () => {
    await openReports();
    await screen.findByRole('button', { name: MAY_ROW });

    await pressControl('radio', 'Ren');

    expect(screen.queryByRole('button', { name: MAY_ROW })).toBeNull();
  });

  test('leads a phone without an account to the passes', async () => {
    await openReports({ isSignedIn: false });

    await pressButton('See passes');

    expect(await screen.findByRole('button', { name: 'Continue with Gold' })).toBeOnTheScreen();
  });

  test('does not promise reports that the server does not sell', async () => {
    await openReports({ isSignedIn: false, tiers: ['silver'] });

    expect(
      await screen.findByRole('heading', { name: 'Reports aren’t available' }),
    ).toBeOnTheScreen();
  });

  test('explains that a child who does not sync gets no reports', async () => {
    await openReports();

    await pressControl('radio', 'Ren');

    expect(
      await screen.findByRole('heading', { name: 'This shelf isn’t syncing' }),
    ).toBeOnTheScreen();
  });

  test('loads on retry after a failure', async () => {
    const { server } = await openReports({ replies: { '/reports': { status: 503 } } });
    await screen.findByRole('heading', { name: 'Couldn’t load the reports' });
    server.replies = {};

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: MAY_ROW })).toBeOnTheScreen();
  });
});

describe('a report', () => {
  test('shows the figures against the month before', async () => {
    await openMayReport();

    for (const name of [
      '71 readings, 59 in April',
      '19 books, 21 in April',
      '26 days, 24 in April',
    ]) {
      expect(screen.getByRole('group', { name })).toBeOnTheScreen();
    }
  });

  test("shows the child's age at the end of the month", async () => {
    await openMayReport();

    expect(screen.getByText('Hana · 4y 4m · 2026')).toBeOnTheScreen();
  });

  test('describes the chart of days', async () => {
    await openMayReport();

    expect(
      screen.getByRole('img', { name: /The most was 6 readings, on May 3/ }),
    ).toBeOnTheScreen();
  });

  test('opens the book of a highlight', async () => {
    await openMayReport();

    await pressButton('Moon Slippers. The month’s favorite, read 16 times');

    expect(await screen.findByRole('heading', { name: 'Moon Slippers' })).toBeOnTheScreen();
  });

  test('names a book that was deleted since, without a link', async () => {
    await openMayReport({ books: [] });

    expect(screen.getByText('Waiting in Want to Read')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Badger/ })).toBeNull();
  });

  test('shares its text', async () => {
    const phone = await openMayReport();

    await pressButton('Share report');

    expect(phone.shareSheet.sharedTexts).toEqual([
      [
        'Reading with Hana, May 2026\n71 readings · 19 books · 26 days',
        'You read 12 more times than in April.',
        'Highlights\n• Moon Slippers: The month’s favorite, read 16 times',
        'Try next\n• Badger: Waiting in Want to Read\n• Try a story at breakfast',
      ].join('\n\n'),
    ]);
  });
});

describe('stored reports', () => {
  test('are readable after an offline restart', async () => {
    const phone = await openMayReport();
    await act(async () => phone.network.setOnline(false));

    await restartApp(phone);
    await openSettingsRow(REPORTS_ROW);
    await pressButton(MAY_ROW);

    expect(await screen.findByText(mayReport.summary)).toBeOnTheScreen();
  });

  test('stay when the server no longer lists them', async () => {
    const { phone, server } = await openReports();
    await screen.findByRole('button', { name: MAY_ROW });
    server.reports = [buildUnwrittenReport('2026-04', 'empty')];

    await restartApp(phone);
    await openSettingsRow(REPORTS_ROW);
    await screen.findByText('No readings that month');

    expect(screen.getByRole('button', { name: MAY_ROW })).toBeOnTheScreen();
  });

  test('are not written again when the server returns the same list', async () => {
    const { phone } = await openReports();
    await screen.findByRole('button', { name: MAY_ROW });
    await pressButton('Back');
    const setMany = jest.spyOn(phone.storage, 'setMany');

    await pressButton(REPORTS_ROW);

    await screen.findByText('June’s report arrives July 1.');
    expect(phone.http.requests.filter(({ url }) => url === '/reports')).toHaveLength(2);
    expect(JSON.stringify(setMany.mock.calls)).not.toContain(mayReport.id);
  });

  test('are erased with the shelf that they belong to', async () => {
    const removedReport = { ...mayReport, id: 'report-removed', shelfId: 'removed-shelf' };
    const renReport = { ...mayReport, id: 'report-ren', shelfId: renShelf.id };
    const phone = createPhone(twoChildren, { reports: [removedReport, renReport] });
    const getStoredText = () => [...phone.storage.entries.values()].join();

    await launchApp(phone);

    await waitFor(() => expect(getStoredText()).not.toContain('report-removed'));
    expect(getStoredText()).toContain('report-ren');
  });
});
