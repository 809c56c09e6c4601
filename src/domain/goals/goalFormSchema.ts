import { z } from 'zod';

import { createWholeNumberSchema } from '../fieldSchemas';
import { MAX_GOAL_TARGET } from '../limits';

/** The rules that depend on today's date are in `goalCommands.ts`. */
export const goalFormSchema = z.object({
  target: createWholeNumberSchema(MAX_GOAL_TARGET),
  startDate: z.iso.date(),
  deadline: z.iso.date(),
});
