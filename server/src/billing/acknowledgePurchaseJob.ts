import { z } from 'zod';

import { defineJob } from '../jobs/defineJob.js';
import { STORES } from './StoreClient.js';
import { PAID_TIERS } from './tiers.js';

/** Google refunds a purchase that is not acknowledged in three days. The retries last longer. */
export const acknowledgePurchaseJob = defineJob({
  name: 'acknowledgePurchase',
  payloadSchema: z.object({
    store: z.enum(STORES),
    purchaseId: z.string(),
    tier: z.enum(PAID_TIERS),
  }),
  run: async ({ billing }, { store, purchaseId, tier }) => {
    await billing.storeClients[store]?.acknowledgePurchase?.(purchaseId, tier);
  },
});
