import { addDays } from 'date-fns/addDays';
import { v4 as createUuid } from 'uuid';

import type { components } from '@/api/schema.generated';
import { normalizeCode } from '@/domain/codes';
import type { RecordChange } from '@/domain/recordChange';
import type { Role } from '@/domain/records';

import type { HttpReply } from '../standIns/httpAdapters';
import {
  createCode,
  FakeApiError,
  type FakeDatabase,
  type FakeShelf,
  type FakeUser,
} from './FakeDatabase';

type Schemas = components['schemas'];

export interface FakeRequest {
  body: unknown;
  query: Partial<Record<string, string>>;
  /** Undefined without a bearer token. */
  user: FakeUser | undefined;
}

/** Keyed by method and path, such as `GET /shelves`. */
export type FakeRoutes = Partial<Record<string, (request: FakeRequest) => HttpReply>>;

const CATALOG: Schemas['BookLookupResult'][] = [
  { isbn: '9784000000001', title: 'Sample Book', author: 'A. Writer', publisher: 'Pub Co' },
  { isbn: '9784000000018', title: 'The Sleepy Owl', author: 'B. Painter', publisher: 'Pub Co' },
  { isbn: '9784000000025', title: 'Good Morning, Owl', author: 'B. Painter', publisher: null },
].map((book) => ({ ...book, coverUrl: null }));

function requireUser({ user }: FakeRequest): FakeUser {
  if (!user) throw new FakeApiError(401, 'unauthorized');
  return user;
}

function lookUpBooks({ query: { isbn, q = '' } }: FakeRequest): HttpReply {
  if (isbn === undefined) {
    const data = CATALOG.filter(({ title }) => title.toLowerCase().includes(q.toLowerCase()));
    return { status: 200, data };
  }
  const book = CATALOG.find((candidate) => candidate.isbn === isbn);
  if (!book) throw new FakeApiError(404, 'book_not_found');
  return { status: 200, data: book };
}

/** Applies last-writer-wins. It does not validate, page, merge books or delete shelves. */
function syncShelf(shelf: FakeShelf, cursor: string | null, sent: RecordChange[]): HttpReply {
  const indexById = (log: RecordChange[]): Map<string, RecordChange> =>
    new Map(log.map((change) => [change.record.id, change]));
  const storedChanges = indexById(shelf.log);
  const returnedChanges = indexById(shelf.log.slice(Number(cursor)));
  for (const change of sent) {
    const stored = storedChanges.get(change.record.id);
    if (stored && stored.record.updatedAt >= change.record.updatedAt) {
      returnedChanges.set(change.record.id, stored);
    } else {
      shelf.log.push(change);
      returnedChanges.delete(change.record.id);
    }
  }
  const revision = shelf.log.length;
  const changes = [...returnedChanges.values()];
  const data = { cursor: String(revision), revision, changes, rejections: [], hasMore: false };
  return { status: 200, data: data satisfies Schemas['SyncResponse'] };
}

export function createFakeRoutes(database: FakeDatabase, getNow: () => Date): FakeRoutes {
  function addMember(shelf: FakeShelf, user: FakeUser, role: Role): void {
    const currentRole = shelf.members.get(user)?.role;
    if (currentRole === 'owner' || currentRole === 'partner') return;
    shelf.members.set(user, { role, joinedAt: getNow().toISOString() });
    shelf.formerMembers.delete(user);
  }

  /** Authorizes the caller and finds the member that the query names, who must not be the owner. */
  function findMember(request: FakeRequest, minimumRole: Role): [FakeShelf, FakeUser] {
    const { shelfId = '', userId } = request.query;
    const shelf = database.authorize(requireUser(request), shelfId, minimumRole);
    const member = [...shelf.members.keys()].find((user) => user.userId === userId);
    if (!member) throw new FakeApiError(404, 'member_not_found');
    if (shelf.members.get(member)?.role === 'owner') throw new FakeApiError(409, 'member_is_owner');
    return [shelf, member];
  }

  return {
    'GET /books/lookup': lookUpBooks,

    'POST /accounts': ({ body }) => {
      const user = database.createUser((body as Schemas['AccountRequest']).displayName);
      return { status: 201, data: { ...user, token: database.createToken(user) } };
    },

    'POST /sessions': ({ body }) => {
      const code = normalizeCode((body as Schemas['SessionRequest']).recoveryCode);
      const user = database.users.find(({ recoveryCode }) => recoveryCode === code);
      if (!user) throw new FakeApiError(404, 'recovery_code_unknown');
      return { status: 201, data: { ...user, token: database.createToken(user) } };
    },

    'GET /shelves': (request) => {
      const user = requireUser(request);
      const shelves = [...database.shelves].flatMap(([shelfId, { members, log }]) => {
        const role = members.get(user)?.role;
        return role ? { shelfId, role, revision: log.length, cursor: String(log.length) } : [];
      });
      return { status: 200, data: { shelves } };
    },

    'POST /sync': (request) => {
      const user = requireUser(request);
      const { shelfId, cursor, changes } = request.body as Schemas['SyncRequest'];
      if (!database.shelves.has(shelfId) && changes.length > 0) {
        const shelf: FakeShelf = { log: [], members: new Map(), formerMembers: new Set() };
        database.shelves.set(shelfId, shelf);
        addMember(shelf, user, 'owner');
      }
      const shelf = database.authorize(user, shelfId, changes.length > 0 ? 'partner' : 'supporter');
      return syncShelf(shelf, cursor, changes as RecordChange[]);
    },

    'POST /invites': (request) => {
      const { shelfIds, role } = request.body as Schemas['CreateInviteRequest'];
      shelfIds.forEach((shelfId) => database.authorize(requireUser(request), shelfId, 'partner'));
      const code = createCode(8);
      const expiresAt = addDays(getNow(), 7).toISOString();
      database.invitesByCode.set(code, { shelfIds, role, expiresAt, isUsed: false });
      const inviteUrl = `https://oncemore.test/invite/${code}`;
      return { status: 201, data: { inviteId: createUuid(), code, inviteUrl, expiresAt } };
    },

    'POST /invites/accept': ({ body, user: signedInUser }) => {
      const { code, displayName = '' } = body as Schemas['AcceptInviteRequest'];
      const invite = database.invitesByCode.get(normalizeCode(code));
      if (!invite) throw new FakeApiError(404, 'invite_unknown');
      if (invite.isUsed) throw new FakeApiError(410, 'invite_used');
      if (invite.expiresAt <= getNow().toISOString()) throw new FakeApiError(410, 'invite_expired');
      invite.isUsed = true;
      const user = signedInUser ?? database.createUser(displayName);
      for (const [shelfId, shelf] of database.shelves) {
        if (invite.shelfIds.includes(shelfId)) addMember(shelf, user, invite.role);
      }
      const credentials = signedInUser
        ? { token: null, recoveryCode: null }
        : { token: database.createToken(user), recoveryCode: user.recoveryCode };
      const data = { ...credentials, userId: user.userId, shelfIds: invite.shelfIds };
      return { status: 200, data };
    },

    'GET /members': (request) => {
      const shelf = database.authorize(
        requireUser(request),
        request.query.shelfId ?? '',
        'supporter',
      );
      const data: Schemas['MemberList'] = {
        members: [...shelf.members].map(([{ userId, displayName }, membership]) => ({
          userId,
          displayName,
          ...membership,
        })),
        formerMembers: [...shelf.formerMembers].map(({ userId, displayName }) => ({
          userId,
          displayName,
        })),
      };
      return { status: 200, data };
    },

    'PATCH /members': (request) => {
      const [shelf, member] = findMember(request, 'owner');
      Object.assign(shelf.members.get(member) ?? {}, request.body);
      return { status: 204 };
    },

    'DELETE /members': (request) => {
      const isLeaving = request.query.userId === request.user?.userId;
      const [shelf, member] = findMember(request, isLeaving ? 'supporter' : 'partner');
      if (!isLeaving && shelf.members.get(member)?.role === 'partner') findMember(request, 'owner');
      shelf.members.delete(member);
      shelf.formerMembers.add(member);
      return { status: 204 };
    },

    'GET /reports': (request) => {
      requireUser(request);
      return { status: 200, data: { reports: [] } satisfies Schemas['ReportList'] };
    },

    'GET /entitlement': (request) => {
      const data: Schemas['Entitlement'] = {
        userId: requireUser(request).userId,
        tier: 'none',
        expiredTier: null,
        expiresAt: null,
        source: null,
        willRenew: false,
        coveredShelves: [],
      };
      return { status: 200, data };
    },
  };
}
