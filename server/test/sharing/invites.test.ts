import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { normalizeCode } from '../../src/accounts/codes.js';
import { DAY_MS } from '../../src/clock.js';
import { eraseExpiredInvitesJob } from '../../src/sharing/module.js';
import { createTestAccount, createTestMember } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { createTestFamily, type TestFamily } from '../support/family.js';
import {
  acceptInvite,
  createInvite,
  describeFailure,
  getCaller,
  getRoles,
} from '../support/sharingRequests.js';
import { uploadTestShelf } from '../support/shelves.js';

const app = await createTestApp();
afterAll(app.close);

let family: TestFamily;
let shelfId: string;

beforeEach(async () => {
  family = await createTestFamily(app);
  shelfId = family.shelfId;
});

async function listInvites(caller: TestFamily['owner']): Promise<unknown> {
  const { body } = await app.request.get('/invites').set(caller.headers);
  return (body as { invites: unknown }).invites;
}

describe('creating', () => {
  test('an invite has a Crockford code, a link and 7 days', async () => {
    const invite = await createInvite(app, family.partner, [shelfId]);

    expect(invite.code).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
    expect(invite.inviteUrl).toBe(`${app.url}/invite/${invite.code}`);
    expect(Date.parse(invite.expiresAt) - app.clock.now().getTime()).toBe(7 * DAY_MS);
  });

  test("an invite cannot include a shelf that is not the caller's", async () => {
    const other = await uploadTestShelf(app, family.owner);

    const response = await app.request
      .post('/invites')
      .set(family.partner.headers)
      .send({ shelfIds: [shelfId, other.shelfId], role: 'partner' });

    expect(describeFailure(response)).toBe('403 not_member');
  });

  test('an invite cannot give the owner role', async () => {
    const response = await app.request
      .post('/invites')
      .set(family.owner.headers)
      .send({ shelfIds: [shelfId], role: 'owner' });

    expect(describeFailure(response)).toBe('400 invalid_request');
  });
});

describe('accepting', () => {
  test('a new account receives only the invited shelves', async () => {
    const invited = await uploadTestShelf(app, family.owner);
    await uploadTestShelf(app, family.owner);
    const { code } = await createInvite(app, family.owner, [shelfId, invited.shelfId]);

    const response = await acceptInvite(app, code);

    expect(await getRoles(app, getCaller(response))).toEqual({
      [shelfId]: 'supporter',
      [invited.shelfId]: 'supporter',
    });
  });

  test('a bearer token adds the shelves to that account', async () => {
    const account = await createTestAccount(app);
    const { code } = await createInvite(app, family.owner, [shelfId], 'partner');

    const { body } = await acceptInvite(app, code, account);

    expect(body).toEqual({
      token: null,
      recoveryCode: null,
      userId: account.userId,
      shelfIds: [shelfId],
    });
  });

  test('a new account needs a display name', async () => {
    const { code } = await createInvite(app, family.owner, [shelfId]);

    const response = await app.request.post('/invites/accept').send({ code });

    expect(describeFailure(response)).toBe('400 invalid_request');
  });

  test('a code is accepted in lower case with spaces and hyphens', async () => {
    const { code } = await createInvite(app, family.owner, [shelfId]);

    const response = await acceptInvite(
      app,
      ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase(),
    );

    expect(response.status).toBe(200);
  });

  test('O is read as 0, and I and L as 1', () => {
    expect(normalizeCode('oOiI-lL７k')).toBe('0011117K');
  });

  test('an unknown code has its own error', async () => {
    expect(describeFailure(await acceptInvite(app, '00000000'))).toBe('404 invite_unknown');
  });

  test('a code expires after 7 days', async () => {
    const { code } = await createInvite(app, family.owner, [shelfId]);
    app.clock.advance(7 * DAY_MS);

    expect(describeFailure(await acceptInvite(app, code))).toBe('410 invite_expired');
  });

  test('simultaneous accepts admit one person', async () => {
    const { code } = await createInvite(app, family.owner, [shelfId]);

    const responses = await Promise.all([1, 2, 3].map(() => acceptInvite(app, code)));

    const refused = responses.filter(({ ok }) => !ok).map(describeFailure);
    expect(refused).toEqual(['410 invite_used', '410 invite_used']);
  });

  test('the account that used a code can resend its request', async () => {
    const account = await createTestAccount(app);
    const { code } = await createInvite(app, family.owner, [shelfId]);
    await acceptInvite(app, code, account);

    expect((await acceptInvite(app, code, account)).status).toBe(200);
  });

  test('a removed member cannot return with the used code', async () => {
    const account = await createTestAccount(app);
    const { code } = await createInvite(app, family.owner, [shelfId]);
    await acceptInvite(app, code, account);
    const member = { shelfId, userId: account.userId };
    await app.request.delete('/members').query(member).set(family.owner.headers);

    expect(describeFailure(await acceptInvite(app, code, account))).toBe('403 member_removed');
  });

  test('accepting never lowers a role', async () => {
    const { code } = await createInvite(app, family.owner, [shelfId], 'supporter');

    await acceptInvite(app, code, family.partner);

    expect(await getRoles(app, family.partner)).toEqual({ [shelfId]: 'partner' });
  });

  test('accepting raises a role', async () => {
    const { code } = await createInvite(app, family.owner, [shelfId], 'partner');

    await acceptInvite(app, code, family.supporter);

    expect(await getRoles(app, family.supporter)).toEqual({ [shelfId]: 'partner' });
  });

  test('an invite stays open after its creator accepts it', async () => {
    const { code } = await createInvite(app, family.owner, [shelfId]);
    await acceptInvite(app, code, family.owner);

    expect((await acceptInvite(app, code)).status).toBe(200);
  });

  test('a shelf refuses a 21st member', async () => {
    for (let count = 3; count < 20; count++) await createTestMember(app, shelfId, 'supporter');
    const { code } = await createInvite(app, family.owner, [shelfId]);

    expect(describeFailure(await acceptInvite(app, code))).toBe('409 member_limit');
  });
});

describe('listing and revoking', () => {
  test('the list leaves out used and expired invites', async () => {
    await createInvite(app, family.owner, [shelfId]);
    app.clock.advance(7 * DAY_MS);
    await acceptInvite(app, (await createInvite(app, family.owner, [shelfId])).code);
    const { inviteId } = await createInvite(app, family.partner, [shelfId]);

    expect(await listInvites(family.owner)).toMatchObject([{ inviteId, createdByName: 'Ken' }]);
  });

  test("the list shows only the caller's shelves of an invite", async () => {
    const other = await uploadTestShelf(app, family.owner);
    await createInvite(app, family.owner, [shelfId, other.shelfId]);

    expect(await listInvites(family.partner)).toMatchObject([{ shelfIds: [shelfId] }]);
  });

  test('a supporter sees no invites', async () => {
    await createInvite(app, family.owner, [shelfId]);

    expect(await listInvites(family.supporter)).toEqual([]);
  });

  test('a revoked code is unknown', async () => {
    const { inviteId, code } = await createInvite(app, family.partner, [shelfId]);

    await app.request.delete(`/invites/${inviteId}`).set(family.owner.headers);

    expect(describeFailure(await acceptInvite(app, code))).toBe('404 invite_unknown');
  });

  test('the erase job removes an invite 90 days after its expiry', async () => {
    const { code } = await createInvite(app, family.owner, [shelfId]);
    app.clock.advance(98 * DAY_MS);

    await eraseExpiredInvitesJob.run(app.dependencies);

    expect(describeFailure(await acceptInvite(app, code))).toBe('404 invite_unknown');
  });
});

describe('the invite page', () => {
  test('it shows the code and links into the app', async () => {
    const { text } = await app.request.get('/invite/7k2m9xq4');

    expect(text).toContain('7K2M-9XQ4');
    expect(text).toContain('href="oncemore://invite/7K2M9XQ4"');
  });

  test('opening it does not use the invite', async () => {
    const { code, inviteUrl } = await createInvite(app, family.owner, [shelfId]);
    await fetch(inviteUrl);

    expect((await acceptInvite(app, code)).status).toBe(200);
  });

  test('text that is not a code never reaches the page', async () => {
    const { status, text } = await app.request.get(`/invite/${encodeURIComponent('<B>8</B>')}`);

    expect(status).toBe(404);
    expect(text).not.toContain('<B>');
  });
});
