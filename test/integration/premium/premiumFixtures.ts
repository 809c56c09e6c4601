import type { Entitlement } from '@/api/passes';
import type { MonthlyReport, ReportEntry } from '@/api/reports';
import type { PaidTier } from '@/services/Billing';

import { buildBook } from '../../../dev/sampleData/recordBuilders';
import type { HttpReply } from '../../../dev/standIns/httpAdapters';
import {
  account,
  buildMemberDocuments,
  hana,
  hanaShelf,
  moonBook,
  renShelf,
  twoChildren,
} from '../../fixtures/family';
import { createPhone, launchApp, openTab, pressButton } from '../renderApp';

export const USER_ID = account.userId;

export const noPass: Entitlement = {
  userId: USER_ID,
  tier: 'none',
  expiredTier: null,
  expiresAt: null,
  source: null,
  willRenew: false,
  coveredShelves: [],
};

export const goldPass: Entitlement = {
  ...noPass,
  tier: 'gold',
  expiresAt: '2026-07-15T17:00:00.000Z',
  source: 'apple',
  willRenew: true,
};

export const expiredPass: Entitlement = {
  ...noPass,
  expiredTier: 'gold',
  expiresAt: '2026-06-04T17:00:00.000Z',
  source: 'apple',
};

const badgerBook = buildBook({ shelfId: hanaShelf.id, title: 'Badger', list: 'want' });

export const mayReport: MonthlyReport = {
  id: 'report-may',
  shelfId: hanaShelf.id,
  childId: hana.id,
  month: '2026-05',
  createdAt: '2026-06-01T05:00:00.000Z',
  status: 'ready',
  summary: 'You read 12 more times than in April.',
  highlights: [{ bookId: moonBook.id, text: 'The month’s favorite, read 16 times' }],
  suggestions: [
    { bookId: badgerBook.id, text: 'Waiting in Want to Read' },
    { bookId: null, text: 'Try a story at breakfast' },
  ],
  statistics: {
    month: '2026-05',
    childName: 'Hana',
    totals: { readingCount: 71, bookCount: 19, dayCount: 26 },
    previousTotals: { readingCount: 59, bookCount: 21, dayCount: 24 },
    dailyReadingCounts: [2, 0, 6, ...Array(28).fill(2)],
    favorites: [{ bookId: moonBook.id, title: moonBook.title, readingCount: 16, averageMood: 4.6 }],
    newBookCount: 0,
    newBooks: [],
    tags: [{ tag: 'Bedtime', readingCount: 30, averageMood: 4.8 }],
    timesOfDay: [{ timeOfDay: 'evening', readingCount: 71, averageMood: 4 }],
    readers: [{ displayName: 'Mom', readingCount: 44 }],
    formerFavorites: [],
    waitingBookCount: 1,
    waitingBooks: [{ bookId: badgerBook.id, title: badgerBook.title, note: null }],
  },
};

interface ServerState {
  entitlement: Entitlement;
  tiers: PaidTier[];
  reports: ReportEntry[];
  /** Replaces the replies to these paths. */
  replies: Record<string, HttpReply | Promise<HttpReply>>;
}

export const syncedShelvesReply: HttpReply = {
  status: 200,
  data: { shelves: [{ shelfId: hanaShelf.id, role: 'owner', revision: 1, cursor: 'cursor-1' }] },
};

export function buildErrorReply(status: number, code: string): HttpReply {
  return { status, data: { error: { code, message: code } } };
}

/** A phone on which Hana syncs and Ren does not, and a server that grants the tier of any purchase. */
export async function createPremiumPhone({
  isSignedIn = true,
  books = [moonBook, badgerBook],
  ...serverState
}: Partial<ServerState> & { isSignedIn?: boolean; books?: (typeof moonBook)[] } = {}) {
  const documents = isSignedIn
    ? { account, excludedShelfIds: [renShelf.id], ...buildMemberDocuments('owner') }
    : {};
  const phone = createPhone({ ...twoChildren, book: books }, documents);
  if (isSignedIn) await phone.tokenStore.setToken('session', 'session-token');
  const server: ServerState = {
    entitlement: noPass,
    tiers: ['silver', 'gold', 'platinum'],
    reports: [],
    replies: {},
    ...serverState,
  };

  phone.http.setHandler(({ url = '', data }) => {
    const reply = server.replies[url];
    if (reply) return reply;
    switch (url) {
      case '/shelves':
        return syncedShelvesReply;
      case '/sync': {
        const page = { cursor: 'cursor-1', revision: 1, hasMore: false };
        return { status: 200, data: { ...page, changes: [], rejections: [] } };
      }
      case '/tiers': {
        const links = { termsUrl: 'https://oncemore.test/terms', privacyUrl: null };
        return { status: 200, data: { tiers: server.tiers, ...links } };
      }
      case '/entitlement':
        return { status: 200, data: server.entitlement };
      case '/reports':
        return { status: 200, data: { reports: server.reports } };
      case '/purchases':
        server.entitlement = { ...goldPass, tier: JSON.parse(data).token.split(':')[1] };
        return { status: 200, data: { status: 'active', entitlement: server.entitlement } };
      default:
        return { status: 503 };
    }
  });
  return { phone, server };
}

export async function openSettingsRow(name: RegExp) {
  await openTab('Settings');
  await pressButton(name);
}

export async function launchAndOpen(phone: Parameters<typeof launchApp>[0], rowName: RegExp) {
  await launchApp(phone);
  await openSettingsRow(rowName);
}
