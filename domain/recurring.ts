import * as z from 'zod/mini';

import { commitmentTermsSchema } from './commitment';
import { timeField } from './fields';
import { focusMinutesField } from './focus';
import { DAY } from './time';

export const ruleTermsSchema = z
  .extend(z.omit(commitmentTermsSchema, { deadline: true }), {
    cadence: z.enum(['daily', 'weekly']),
    /** 1 is Monday. Read only for the weekly cadence. */
    weekdays: z.array(z.int().check(z.minimum(1), z.maximum(7))).check(z.maxLength(7)),
    // An occurrence appears at midnight, and every commitment gets more than ten minutes.
    dueTime: timeField.check(
      z.refine((time) => time > '00:10', 'Pick a time more than 10 minutes after midnight.'),
    ),
    focusMinutes: z.nullable(focusMinutesField),
    active: z.boolean(),
  })
  .check(
    z.refine(({ cadence, weekdays }) => cadence === 'daily' || weekdays.length > 0, {
      path: ['weekdays'],
      message: 'Pick at least one day.',
    }),
  );

/** A group's rule ignores `visibility`: its occurrences are the group's. */
export type RuleTerms = z.infer<typeof ruleTermsSchema>;

export type RuleVersion = RuleTerms & { id: string; savedAt: number };

/** A group's recurring commitment, or a member's own routine. */
export type RecurringRule = {
  id: string;
  /** The group's id, or the member's for a routine. */
  holderId: string;
  groupId: string | null;
  createdAt: number;
  /** Oldest first. A change holds from each member's next day, so recent versions stay. */
  versions: RuleVersion[];
  /** An ended rule stays for a few days, for the days that began before it ended. */
  endedAt: number | null;
};

/** How far back occurrences can still be worked out: rules and zones are remembered for this long. */
export const RECURRENCE_MEMORY = 7 * DAY;

export const latestTerms = ({ versions }: RecurringRule) => versions.reduce((_, version) => version);

/** The terms at an instant. Before the rule existed, they are its first. */
export const termsAt = ({ versions }: RecurringRule, instant: number) =>
  versions.reduce((held, version) => (version.savedAt <= instant ? version : held));

export function newRule(
  holder: Pick<RecurringRule, 'id' | 'holderId' | 'groupId'>,
  version: RuleVersion,
): RecurringRule {
  return { ...holder, createdAt: version.savedAt, versions: [version], endedAt: null };
}

/** Saving the same version twice changes nothing. */
export function withVersion(rule: RecurringRule, version: RuleVersion): RecurringRule {
  if (rule.versions.some(({ id }) => id === version.id)) return rule;
  const oldestNeeded = rule.versions.indexOf(termsAt(rule, version.savedAt - RECURRENCE_MEMORY));
  return { ...rule, versions: [...rule.versions.slice(oldestNeeded), version] };
}
