import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { PurchaseProof } from '@/services/Billing';

import { parseResponse } from './httpClient';
import type { components } from './schema.generated';

type Schemas = components['schemas'];
export type Entitlement = Schemas['Entitlement'];
export type TierList = Schemas['TierList'];
export type PurchaseResponse = Schemas['PurchaseResponse'];

const paidTierSchema = z.enum(['silver', 'gold', 'platinum']);

const tierListSchema: z.ZodType<TierList> = z.object({
  tiers: z.array(paidTierSchema),
  termsUrl: z.string().startsWith('https://').nullable(),
  privacyUrl: z.string().startsWith('https://').nullable(),
});

const entitlementSchema: z.ZodType<Entitlement> = z.object({
  userId: z.string(),
  tier: z.enum(['none', ...paidTierSchema.options]),
  expiredTier: paidTierSchema.nullable(),
  expiresAt: z.iso.datetime().nullable(),
  source: z.enum(['apple', 'google']).nullable(),
  willRenew: z.boolean(),
  coveredShelves: z.array(z.object({ shelfId: z.string(), displayName: z.string() })),
});

const purchaseResponseSchema: z.ZodType<PurchaseResponse> = z.object({
  status: z.enum(['active', 'pending', 'ended']),
  entitlement: entitlementSchema,
});

export async function fetchTierList(
  client: AxiosInstance,
  store: PurchaseProof['store'],
): Promise<TierList> {
  return parseResponse(await client.get('/tiers', { params: { store } }), tierListSchema);
}

export async function fetchEntitlement(
  client: AxiosInstance,
  signal: AbortSignal,
): Promise<Entitlement> {
  return parseResponse(await client.get('/entitlement', { signal }), entitlementSchema);
}

export async function submitPurchase(
  client: AxiosInstance,
  request: Schemas['PurchaseRequest'],
): Promise<PurchaseResponse> {
  return parseResponse(await client.post('/purchases', request), purchaseResponseSchema);
}
