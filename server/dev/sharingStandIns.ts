import { createSharingDependencies, type SharingDependencies } from '../src/sharing/module.js';
import type { CreateStandIns } from './standIns.js';

export const createSharingStandIns: CreateStandIns<SharingDependencies> = (core) => ({
  dependencies: createSharingDependencies({}, core),
});
