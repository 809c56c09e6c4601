import { z } from 'zod';

import { createWholeNumberSchema } from '../fieldSchemas';
import { MAX_GOAL_TARGET } from '../limits';

export const goalTargetSchema = createWholeNumberSchema(MAX_GOAL_TARGET);

/** The rules that depend on today's date are in `goalCommands.ts`. */
export const goalFormSchema = z.object({
  target: goalTargetSchema,
  startDate: z.iso.date(),
  deadline: z.iso.date(),
});
