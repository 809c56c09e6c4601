import sharp from 'sharp';
import type { Test } from 'supertest';
import { afterAll, describe, expect, test } from 'vitest';

import { accountsModule } from '../../src/accounts/module.js';
import { photosModule } from '../../src/photos/module.js';
import { sharingModule } from '../../src/sharing/module.js';
import { syncModule } from '../../src/sync/module.js';
import { createTestAccount, createTestMember, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { createTestFamily, type TestFamily } from '../support/family.js';
import { buildBook, listChanges } from '../support/records.js';

const app = await createTestApp();
afterAll(app.close);

const { request } = app;
const CALLERS = ['owner', 'partner', 'supporter', 'stranger', 'no token'] as const;
const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

interface AccessCase {
  operationId: string;
  variant?: string;
  /** The status for each of `CALLERS`. */
  statuses: [number, number, number, number, number];
  /** Wrapped in an object, because awaiting a supertest request would send it. */
  prepare: (family: TestFamily, caller: TestAccount) => { send: Test } | Promise<{ send: Test }>;
}

function getPhotoPath({ shelfId }: TestFamily): string {
  return `/shelves/${shelfId}/photos/${'a'.repeat(64)}`;
}

function postSync({ shelfId }: TestFamily, changes: unknown[]): Test {
  return request.post('/sync').send({ shelfId, cursor: null, schemaVersion: 1, changes });
}

function postInvite({ shelfId }: TestFamily): Test {
  return request.post('/invites').send({ shelfIds: [shelfId], role: 'partner' });
}

async function createInvite(family: TestFamily): Promise<{ inviteId: string; code: string }> {
  const response = await postInvite(family).set(family.owner.headers);
  return response.body as { inviteId: string; code: string };
}

async function addMember({ shelfId }: TestFamily, role: 'partner' | 'supporter') {
  return { shelfId, userId: (await createTestMember(app, shelfId, role)).userId };
}

const ACCESS_CASES: AccessCase[] = [
  {
    operationId: 'createAccount',
    statuses: [201, 201, 201, 201, 201],
    prepare: () => ({ send: request.post('/accounts').send({ displayName: 'Mio' }) }),
  },
  {
    operationId: 'getAccount',
    statuses: [200, 200, 200, 200, 401],
    prepare: () => ({ send: request.get('/accounts/current') }),
  },
  {
    operationId: 'renameAccount',
    statuses: [200, 200, 200, 200, 401],
    prepare: () => ({ send: request.patch('/accounts/current').send({ displayName: 'Mio' }) }),
  },
  {
    operationId: 'deleteAccount',
    statuses: [204, 204, 204, 204, 401],
    prepare: () => ({ send: request.delete('/accounts/current') }),
  },
  {
    operationId: 'replaceRecoveryCode',
    statuses: [200, 200, 200, 200, 401],
    prepare: () => ({ send: request.post('/accounts/current/recovery-code') }),
  },
  {
    operationId: 'createSession',
    statuses: [201, 201, 201, 201, 201],
    prepare: (_, { recoveryCode }) => ({ send: request.post('/sessions').send({ recoveryCode }) }),
  },
  {
    operationId: 'deleteSession',
    statuses: [204, 204, 204, 204, 401],
    prepare: () => ({ send: request.delete('/sessions/current') }),
  },
  {
    operationId: 'listShelves',
    statuses: [200, 200, 200, 200, 401],
    prepare: () => ({ send: request.get('/shelves') }),
  },
  {
    operationId: 'syncShelf',
    variant: 'without changes',
    statuses: [200, 200, 200, 403, 401],
    prepare: (family) => ({ send: postSync(family, []) }),
  },
  {
    operationId: 'syncShelf',
    variant: 'with changes',
    statuses: [200, 200, 403, 403, 401],
    prepare: (family) => ({
      send: postSync(family, listChanges({ book: [buildBook(family.shelfId)] })),
    }),
  },
  {
    operationId: 'createInvite',
    statuses: [201, 201, 403, 403, 401],
    prepare: (family) => ({ send: postInvite(family) }),
  },
  {
    operationId: 'listInvites',
    statuses: [200, 200, 200, 200, 401],
    prepare: () => ({ send: request.get('/invites') }),
  },
  {
    operationId: 'revokeInvite',
    statuses: [204, 204, 404, 404, 401],
    prepare: async (family) => {
      const { inviteId } = await createInvite(family);
      return { send: request.delete(`/invites/${inviteId}`) };
    },
  },
  {
    operationId: 'acceptInvite',
    statuses: [200, 200, 200, 200, 200],
    prepare: async (family) => {
      const { code } = await createInvite(family);
      return { send: request.post('/invites/accept').send({ code, displayName: 'Mio' }) };
    },
  },
  {
    operationId: 'getInvitePage',
    statuses: [200, 200, 200, 200, 200],
    prepare: () => ({ send: request.get('/invite/7K2M9XQ4') }),
  },
  {
    operationId: 'listMembers',
    statuses: [200, 200, 200, 403, 401],
    prepare: ({ shelfId }) => ({ send: request.get('/members').query({ shelfId }) }),
  },
  {
    operationId: 'changeRole',
    statuses: [204, 403, 403, 403, 401],
    prepare: async (family) => {
      const member = await addMember(family, 'supporter');
      return { send: request.patch('/members').query(member).send({ role: 'partner' }) };
    },
  },
  {
    operationId: 'changeRole',
    variant: 'of the owner',
    statuses: [409, 403, 403, 403, 401],
    prepare: ({ shelfId, owner: { userId } }) => ({
      send: request.patch('/members').query({ shelfId, userId }).send({ role: 'partner' }),
    }),
  },
  {
    operationId: 'removeMember',
    variant: 'of a supporter',
    statuses: [204, 204, 403, 403, 401],
    prepare: async (family) => {
      const member = await addMember(family, 'supporter');
      return { send: request.delete('/members').query(member) };
    },
  },
  {
    operationId: 'removeMember',
    variant: 'of a partner',
    statuses: [204, 403, 403, 403, 401],
    prepare: async (family) => {
      const member = await addMember(family, 'partner');
      return { send: request.delete('/members').query(member) };
    },
  },
  {
    operationId: 'removeMember',
    variant: 'of the owner',
    statuses: [409, 409, 403, 403, 401],
    prepare: ({ shelfId, owner: { userId } }) => ({
      send: request.delete('/members').query({ shelfId, userId }),
    }),
  },
  {
    operationId: 'removeMember',
    variant: 'of the caller',
    statuses: [409, 204, 204, 403, 401],
    prepare: ({ shelfId }, { userId }) => ({
      send: request.delete('/members').query({ shelfId, userId }),
    }),
  },
  {
    operationId: 'transferOwnership',
    statuses: [204, 403, 403, 403, 401],
    prepare: ({ shelfId, partner: { userId } }) => ({
      send: request.put(`/shelves/${shelfId}/owner`).send({ userId }),
    }),
  },
  {
    operationId: 'listPhotos',
    statuses: [200, 200, 200, 403, 401],
    prepare: ({ shelfId }) => ({ send: request.get(`/shelves/${shelfId}/photos`) }),
  },
  {
    operationId: 'uploadPhoto',
    statuses: [204, 204, 403, 403, 401],
    prepare: (family) => ({ send: request.put(getPhotoPath(family)).type('jpeg').send(JPEG) }),
  },
  {
    operationId: 'getPhoto',
    statuses: [200, 200, 200, 403, 401],
    prepare: async (family) => {
      await request.put(getPhotoPath(family)).set(family.owner.headers).type('jpeg').send(JPEG);
      return { send: request.get(getPhotoPath(family)) };
    },
  },
];

test('the table covers every account, sharing, sync and photo route', () => {
  const modules = [accountsModule, sharingModule, syncModule, photosModule];
  const operationIds = modules.flatMap(({ routes }) =>
    routes.map(({ contract }) => contract.operationId),
  );

  expect(new Set(ACCESS_CASES.map(({ operationId }) => operationId))).toEqual(
    new Set(operationIds),
  );
});

for (const { operationId, variant = '', statuses, prepare } of ACCESS_CASES) {
  describe(`${operationId} ${variant}`.trim(), () => {
    const rows = CALLERS.map((caller, index) => [caller, statuses[index]] as const);
    test.each(rows)('%s receives %i', async (caller, expectedStatus) => {
      const family = await createTestFamily(app);
      const isMember = caller !== 'stranger' && caller !== 'no token';
      const account = isMember ? family[caller] : await createTestAccount(app);
      const { send } = await prepare(family, account);

      const response = await send.set(caller === 'no token' ? {} : account.headers);

      expect(response.status).toBe(expectedStatus);
    });
  });
}
