import { z } from 'zod';

import { type Environment, parseEnvironment } from '../config.js';
import type { CoreDependencies } from '../dependencies.js';
import type { AreaModule } from '../modules.js';
import { acknowledgePurchaseJob } from './acknowledgePurchaseJob.js';
import { createStoreClients } from './createStoreClients.js';
import {
  getEntitlementRoute,
  listTiersRoute,
  receiveNotificationRoute,
  submitPurchaseRoute,
} from './routes.js';
import type { StoreClients } from './StoreClient.js';

const documentUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

const billingConfigSchema = z.object({
  TERMS_URL: documentUrlSchema.optional(),
  PRIVACY_URL: documentUrlSchema.optional(),
});

export interface BillingDependencies {
  storeClients: StoreClients;
  termsUrl: string | null;
  privacyUrl: string | null;
}

export function createBillingDependencies(
  environment: Environment,
  core: CoreDependencies,
): BillingDependencies {
  const variables = parseEnvironment(billingConfigSchema, environment);
  return {
    storeClients: createStoreClients(environment, core),
    termsUrl: variables.TERMS_URL ?? null,
    privacyUrl: variables.PRIVACY_URL ?? null,
  };
}

export const billingModule: AreaModule = {
  routes: [listTiersRoute, getEntitlementRoute, submitPurchaseRoute, receiveNotificationRoute],
  jobs: [acknowledgePurchaseJob],
};
