// Apart from the rest of a rule, so that a browser draws Home before it builds these.
import { z } from 'zod/v3';

import { focusMinutesField } from '../commitments/focus';
import { commitmentTermsSchema } from '../commitments/schemas';
import { timeField, uuidField } from '../input/fields';
import { MAX_TIMES_A_WEEK } from '../input/limits';

export const ruleFields = commitmentTermsSchema.omit({ deadline: true }).extend({
  cadence: z.enum(['daily', 'weekly', 'target']),
  /** 1 is Monday. Read only for the weekly cadence. */
  weekdays: z.array(z.number().int().min(1).max(7)).max(7),
  /** Read only for the target cadence. Format 1 has none. */
  timesAWeek: z.number().int().min(1).max(MAX_TIMES_A_WEEK).optional(),
  // An occurrence appears at midnight, and every commitment gets more than ten minutes.
  dueTime: timeField.refine((time) => time > '00:10', 'Pick a time more than 10 minutes after midnight.'),
  focusMinutes: focusMinutesField.nullable(),
  active: z.boolean(),
});

/** All but the cadence, which is several fields. */
export const SIMPLE_TERMS = ruleFields
  .omit({ cadence: true, weekdays: true, timesAWeek: true })
  .keyof().options;

export const ruleTermsSchema = ruleFields
  .refine(({ cadence, weekdays }) => cadence !== 'weekly' || weekdays.length > 0, {
    path: ['weekdays'],
    message: 'Pick at least one day.',
  })
  .refine(({ cadence, timesAWeek }) => cadence !== 'target' || timesAWeek !== undefined, {
    path: ['timesAWeek'],
    message: 'Pick how many times a week.',
  });

/** A form's terms, with those that it opened on. Only the difference is saved. A new rule was `shown` none. */
export const ruleEditSchema = z.object({
  ruleId: uuidField,
  versionId: uuidField,
  shown: ruleTermsSchema.nullable(),
  terms: ruleTermsSchema,
});
