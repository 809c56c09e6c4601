import { act, screen } from '@testing-library/react-native';

import type { Role } from '@/domain/records';
import { RECORD_TYPES } from '@/domain/records';

import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import { createCode, FakeApiError } from '../../../dev/fakeServer/FakeDatabase';
import { hanaShelf, moonBook, oneChild } from '../../fixtures/family';
import { createPhone, launchApp, openTab, pressButton } from '../renderApp';

const NOW = new Date(2026, 5, 15, 19, 30);

export const sharedRecords = { ...oneChild, book: [moonBook] };

/** A route of the fake server that always answers with this error. */
export function createRefusal(status: number, code: string) {
  return () => {
    throw new FakeApiError(status, code);
  };
}

/** Adds `GET /invites`, which lists the invites that were created through `POST /invites`. */
function addOpenInviteRoute(routes) {
  const invites: object[] = [];
  const createInvite = routes['POST /invites'];
  routes['GET /invites'] = () => ({ status: 200, data: { invites } });
  routes['POST /invites'] = (request) => {
    const { body, user } = request;
    const reply = createInvite(request);
    invites.push({
      ...body,
      ...reply.data,
      createdBy: user.userId,
      createdByName: user.displayName,
    });
    return reply;
  };
}

/** A fake server with Hana's shelf, shared by Mom (owner), Dad (partner) and Grandma (supporter). */
export function createFamily() {
  const server = createFakeServer(() => NOW);
  const { database, routes } = server;
  const users = {
    owner: database.createUser('Mom'),
    partner: database.createUser('Dad'),
    supporter: database.createUser('Grandma'),
  };
  const shelf = {
    log: RECORD_TYPES.flatMap((recordType) =>
      (sharedRecords[recordType] ?? []).map(({ pending, ...record }) => ({ recordType, record })),
    ),
    members: new Map(
      Object.entries(users).map(([role, user]) => [
        user,
        { role: role as Role, joinedAt: NOW.toISOString() },
      ]),
    ),
    formerMembers: new Set<typeof users.owner>(),
  };
  database.shelves.set(hanaShelf.id, shelf);
  addOpenInviteRoute(routes);

  function createConnectedPhone(records = {}, documents = {}) {
    const phone = createPhone(records, documents);
    phone.http.serverAdapter = server.adapter;
    return phone;
  }

  async function createSignedInPhone(user, records = {}, documents = {}) {
    const account = { userId: user.userId, displayName: user.displayName };
    const phone = createConnectedPhone(records, { account, ...documents });
    await phone.tokenStore.setToken('session', database.createToken(user));
    await phone.tokenStore.setToken('recoveryCode', user.recoveryCode);
    return phone;
  }

  return {
    server,
    users,
    shelf,
    createConnectedPhone,
    createSignedInPhone,

    getRole: (user) => shelf.members.get(user)?.role,

    setRole(user, role: Role) {
      shelf.members.set(user, { role, joinedAt: NOW.toISOString() });
    },

    removeMember(user) {
      shelf.members.delete(user);
      shelf.formerMembers.add(user);
    },

    addInvite(fields = {}) {
      const code = createCode(8);
      database.invitesByCode.set(code, {
        shelfIds: [hanaShelf.id],
        role: 'supporter',
        expiresAt: '2026-06-22T12:00:00.000Z',
        isUsed: false,
        ...fields,
      });
      return code;
    },

    /** Starts the app as the member with `role`, and waits until Hana's shelf has arrived. */
    async launchAs(role: Role) {
      const phone = await launchApp(await createSignedInPhone(users[role]));
      await screen.findByRole('button', { name: /^Moon Slippers, / });
      return phone;
    },
  };
}

export async function openSharing() {
  await openTab('Settings');
  await pressButton(/^Sharing, /);
}

export function setOnline(phone, isOnline: boolean) {
  return act(async () => phone.network.setOnline(isOnline));
}
