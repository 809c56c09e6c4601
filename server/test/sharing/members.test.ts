import { afterAll, beforeEach, expect, test } from 'vitest';

import { createTestAccount, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { createTestFamily, type TestFamily } from '../support/family.js';
import { buildBook, buildReading } from '../support/records.js';
import {
  acceptInvite,
  createInvite,
  describeFailure,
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

async function listMembers(): Promise<unknown> {
  return (await app.request.get('/members').query({ shelfId }).set(family.owner.headers)).body;
}

function removeMember({ userId }: TestAccount) {
  return app.request.delete('/members').query({ shelfId, userId }).set(family.owner.headers);
}

function transferOwnership({ userId }: TestAccount) {
  return app.request.put(`/shelves/${shelfId}/owner`).set(family.owner.headers).send({ userId });
}

test('members are listed with their names, owner first', async () => {
  expect(await listMembers()).toMatchObject({
    members: [
      { displayName: 'Mika', role: 'owner' },
      { displayName: 'Ken', role: 'partner' },
      { displayName: 'Grandma', role: 'supporter' },
    ],
  });
});

test("a departed member's name stays listed", async () => {
  await removeMember(family.partner);

  expect(await listMembers()).toMatchObject({
    formerMembers: [{ userId: family.partner.userId, displayName: 'Ken' }],
  });
});

test("a departed member's readings stay", async () => {
  const book = buildBook(shelfId);
  const reading = [buildReading(book.id, { createdBy: family.partner.userId })];
  await family.partner.client.sync({ book: [book], reading });

  await removeMember(family.partner);

  expect((await family.downloadShelf()).listReceived('reading')).toEqual(reading);
});

test('a member who returns is no longer a former member', async () => {
  await removeMember(family.partner);

  await acceptInvite(app, (await createInvite(app, family.owner, [shelfId])).code, family.partner);

  expect(await listMembers()).toMatchObject({ formerMembers: [] });
});

test('removing an account that is not a member is a 404', async () => {
  const stranger = await createTestAccount(app);

  expect(describeFailure(await removeMember(stranger))).toBe('404 member_not_found');
});

test("demoting a member revokes the member's open invites", async () => {
  const { code } = await createInvite(app, family.partner, [shelfId], 'partner');

  await app.request
    .patch('/members')
    .query({ shelfId, userId: family.partner.userId })
    .set(family.owner.headers)
    .send({ role: 'supporter' });

  expect(describeFailure(await acceptInvite(app, code))).toBe('404 invite_unknown');
});

test("removing a member revokes the member's invites for that shelf only", async () => {
  const ownShelf = await uploadTestShelf(app, family.partner);
  const { code } = await createInvite(app, family.partner, [shelfId, ownShelf.shelfId]);

  await removeMember(family.partner);

  expect((await acceptInvite(app, code)).body).toMatchObject({ shelfIds: [ownShelf.shelfId] });
});

test('a transfer swaps the roles of the owner and the partner', async () => {
  await transferOwnership(family.partner);

  expect(await getRoles(app, family.partner)).toEqual({ [shelfId]: 'owner' });
  expect(await getRoles(app, family.owner)).toEqual({ [shelfId]: 'partner' });
});

test('a supporter cannot become the owner', async () => {
  expect(describeFailure(await transferOwnership(family.supporter))).toBe('409 partner_required');
});
