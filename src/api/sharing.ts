import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { assertNoContent, parseResponse } from './httpClient';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type AssignableRole = Schemas['AssignableRole'];
export type Member = Schemas['Member'];
export type MemberList = Schemas['MemberList'];
export type NewInvite = Schemas['NewInvite'];
export type OpenInvite = Schemas['OpenInvite'];

export interface MemberKey {
  shelfId: string;
  userId: string;
}

export const roleSchema: z.ZodType<Schemas['Role']> = z.enum(['owner', 'partner', 'supporter']);

const namedUserSchema = z.object({ userId: z.string(), displayName: z.string() });
const memberListSchema: z.ZodType<MemberList> = z.object({
  members: z.array(namedUserSchema.extend({ role: roleSchema, joinedAt: z.string() })),
  formerMembers: z.array(namedUserSchema),
});
const newInviteSchema: z.ZodType<NewInvite> = z.object({
  inviteId: z.string(),
  code: z.string(),
  inviteUrl: z.string(),
  expiresAt: z.string(),
});
const inviteListSchema: z.ZodType<Schemas['InviteList']> = z.object({
  invites: z.array(
    z.object({
      inviteId: z.string(),
      role: roleSchema,
      shelfIds: z.array(z.string()),
      createdBy: z.string(),
      createdByName: z.string(),
      expiresAt: z.string(),
    }),
  ),
});
const acceptanceSchema: z.ZodType<Schemas['InviteAcceptance']> = z.object({
  token: z.string().nullable(),
  userId: z.string(),
  recoveryCode: z.string().nullable(),
  shelfIds: z.array(z.string()),
});

export async function createInvite(
  client: AxiosInstance,
  request: Schemas['CreateInviteRequest'],
): Promise<NewInvite> {
  return parseResponse(await client.post('/invites', request), newInviteSchema);
}

export async function fetchOpenInvites(client: AxiosInstance): Promise<OpenInvite[]> {
  return parseResponse(await client.get('/invites'), inviteListSchema).invites;
}

export async function revokeInvite(client: AxiosInstance, inviteId: string): Promise<void> {
  assertNoContent(await client.delete(`/invites/${inviteId}`));
}

export async function acceptInvite(
  client: AxiosInstance,
  request: Schemas['AcceptInviteRequest'],
): Promise<Schemas['InviteAcceptance']> {
  return parseResponse(await client.post('/invites/accept', request), acceptanceSchema);
}

export async function fetchMembers(
  client: AxiosInstance,
  shelfId: string,
  signal?: AbortSignal,
): Promise<MemberList> {
  const response = await client.get('/members', { params: { shelfId }, signal });
  return parseResponse(response, memberListSchema);
}

export async function changeMemberRole(
  client: AxiosInstance,
  { shelfId, userId, role }: MemberKey & { role: AssignableRole },
): Promise<void> {
  assertNoContent(await client.patch('/members', { role }, { params: { shelfId, userId } }));
}

export async function removeMember(
  client: AxiosInstance,
  { shelfId, userId }: MemberKey,
): Promise<void> {
  assertNoContent(await client.delete('/members', { params: { shelfId, userId } }));
}

export async function transferOwnership(
  client: AxiosInstance,
  { shelfId, userId }: MemberKey,
): Promise<void> {
  assertNoContent(await client.put(`/shelves/${shelfId}/owner`, { userId }));
}
