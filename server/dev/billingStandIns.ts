import type { BillingDependencies } from '../src/billing/module.js';
import type { CreateStandIns } from './standIns.js';

export const createBillingStandIns: CreateStandIns<BillingDependencies> = () => ({
  dependencies: {},
});
