import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { assertNoContent, parseResponse } from './httpClient';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

const accountFields = { userId: z.string(), displayName: z.string() };

const accountSchema: z.ZodType<Schemas['Account']> = z.object(accountFields);
const newAccountSchema: z.ZodType<Schemas['NewAccount']> = z.object({
  token: z.string(),
  userId: z.string(),
  recoveryCode: z.string(),
});
const newSessionSchema: z.ZodType<Schemas['NewSession']> = z.object({
  ...accountFields,
  token: z.string(),
});
const recoveryCodeSchema: z.ZodType<Schemas['RecoveryCode']> = z.object({
  recoveryCode: z.string(),
});

export async function createAccount(
  client: AxiosInstance,
  request: Schemas['AccountRequest'],
): Promise<Schemas['NewAccount']> {
  return parseResponse(await client.post('/accounts', request), newAccountSchema);
}

export async function renameAccount(
  client: AxiosInstance,
  request: Schemas['AccountRequest'],
): Promise<Schemas['Account']> {
  return parseResponse(await client.patch('/accounts/current', request), accountSchema);
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  assertNoContent(await client.delete('/accounts/current'));
}

export async function replaceRecoveryCode(client: AxiosInstance): Promise<string> {
  const response = await client.post('/accounts/current/recovery-code');
  return parseResponse(response, recoveryCodeSchema).recoveryCode;
}

export async function createSession(
  client: AxiosInstance,
  request: Schemas['SessionRequest'],
): Promise<Schemas['NewSession']> {
  return parseResponse(await client.post('/sessions', request), newSessionSchema);
}

export async function deleteSession(client: AxiosInstance): Promise<void> {
  assertNoContent(await client.delete('/sessions/current'));
}
