import { z } from 'zod';

import { type Environment, parseEnvironment } from '../config.js';
import type { AreaModule } from '../modules.js';
import { createChatReportGenerator } from './createChatReportGenerator.js';
import { generateReportJob } from './generateReportJob.js';
import type { ReportGenerator } from './ReportGenerator.js';
import { listReportsRoute } from './routes.js';
import { scheduleReportsJob } from './scheduleReports.js';

const modelConfigSchema = z.object({
  // HTTP is allowed because the model server usually runs on the operator's private network.
  REPORT_MODEL_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .transform((url) => url.replace(/(\/v1)?\/*$/, '')),
  REPORT_MODEL_NAME: z.string({ error: 'is required with REPORT_MODEL_URL' }),
  REPORT_MODEL_API_KEY: z.string().optional(),
  // Node's fetch stops waiting for response headers after 300 seconds.
  REPORT_MODEL_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(300).default(120),
});

export interface ReportsDependencies {
  /** Null without a model. The tiers that include reports are then not offered. */
  generator: ReportGenerator | null;
}

export function createReportsDependencies(environment: Environment): ReportsDependencies {
  if (!environment.REPORT_MODEL_URL) return { generator: null };
  const variables = parseEnvironment(modelConfigSchema, environment);
  return {
    generator: createChatReportGenerator({
      baseUrl: variables.REPORT_MODEL_URL,
      model: variables.REPORT_MODEL_NAME,
      apiKey: variables.REPORT_MODEL_API_KEY,
      timeoutMs: variables.REPORT_MODEL_TIMEOUT_SECONDS * 1000,
    }),
  };
}

export const reportsModule: AreaModule = {
  routes: [listReportsRoute],
  jobs: [scheduleReportsJob, generateReportJob],
};
