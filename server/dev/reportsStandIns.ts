import type { ReportsDependencies } from '../src/reports/module.js';
import type { CreateStandIns } from './standIns.js';

export const createReportsStandIns: CreateStandIns<ReportsDependencies> = () => ({
  dependencies: {},
});
