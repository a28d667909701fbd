import { z } from 'zod/v3';

import { commitmentTermsSchema } from '../commitments/commitment';
import { focusMinutesField } from '../commitments/focus';
import { timeField, uuidField } from '../input/fields';
import { MAX_GROUP_RULES, MAX_ROUTINES } from '../input/limits';
import { Refusal } from '../input/refusals';
import { DAY } from '../time';

export const ruleFields = commitmentTermsSchema.omit({ deadline: true }).extend({
  cadence: z.enum(['daily', 'weekly']),
  /** 1 is Monday. Read only for the weekly cadence. */
  weekdays: z.array(z.number().int().min(1).max(7)).max(7),
  // An occurrence appears at midnight, and every commitment gets more than ten minutes.
  dueTime: timeField.refine((time) => time > '00:10', 'Pick a time more than 10 minutes after midnight.'),
  focusMinutes: focusMinutesField.nullable(),
  active: z.boolean(),
});

export const ruleTermsSchema = ruleFields.refine(
  ({ cadence, weekdays }) => cadence === 'daily' || weekdays.length > 0,
  {
    path: ['weekdays'],
    message: 'Pick at least one day.',
  },
);

/** A group's rule ignores `visibility`: its occurrences are the group's. */
export type RuleTerms = z.infer<typeof ruleTermsSchema>;

/** A form's terms, with those that it opened on. Only the difference is saved. A new rule was `shown` none. */
export const ruleEditSchema = z.object({
  ruleId: uuidField,
  versionId: uuidField,
  shown: ruleTermsSchema.nullable(),
  terms: ruleTermsSchema,
});

export type RuleEdit = z.infer<typeof ruleEditSchema>;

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

/** A fast clock can show a later day's occurrence. One that is commented on is stored, up to this early. */
export const EARLIEST_STORED = 2 * DAY;

/** For one holder, counting the ended rules that are still remembered. */
export const MAX_STORED_RULES = 50;

const MAX_VERSIONS = 20;

export const latestTerms = ({ versions }: RecurringRule) => versions.reduce((_, version) => version);

/** Those that have not ended, oldest first. */
export const currentRules = (rules: RecurringRule[]) =>
  rules.filter(({ endedAt }) => endedAt === null).sort((a, b) => a.createdAt - b.createdAt);

/** The terms at an instant. Before the rule existed, they are its first. */
export const termsAt = ({ versions }: RecurringRule, instant: number) =>
  versions.reduce((found, version) => (version.savedAt <= instant ? version : found));

/** Why a holder with these rules can't have another. */
export function roomForRuleRefusal(rules: RecurringRule[], groupId: string | null): Refusal | null {
  const code = groupId ? 'too-many-rules' : 'too-many-routines';
  if (rules.filter(({ endedAt }) => endedAt === null).length >= (groupId ? MAX_GROUP_RULES : MAX_ROUTINES)) {
    return new Refusal(code);
  }
  return rules.length >= MAX_STORED_RULES
    ? new Refusal(code, 'Many repeating commitments were ended this week. Try again in a few days.')
    : null;
}

export function newRule(
  holder: Pick<RecurringRule, 'id' | 'holderId' | 'groupId'>,
  version: RuleVersion,
): RecurringRule {
  return { ...holder, createdAt: version.savedAt, versions: [version], endedAt: null };
}

/** Leaves out the version that held for the shortest time, and so is the least likely to have met a midnight. */
function withoutBriefest(versions: RuleVersion[]) {
  const heldFor = versions.map(({ savedAt }, index) =>
    index === 0 ? Infinity : (versions[index + 1]?.savedAt ?? Infinity) - savedAt,
  );
  const briefest = heldFor.indexOf(Math.min(...heldFor));
  return versions.filter((_, index) => index !== briefest);
}

/** The rule with some of its terms changed from an instant on, also in any version that was saved since. */
export function withChange(
  rule: RecurringRule,
  changes: Partial<RuleTerms>,
  { id, savedAt }: Pick<RuleVersion, 'id' | 'savedAt'>,
): RecurringRule {
  const oldestNeeded = rule.versions.indexOf(termsAt(rule, savedAt - RECURRENCE_MEMORY));
  const needed = rule.versions.slice(oldestNeeded);
  const versions = [
    ...needed.filter((version) => version.savedAt <= savedAt),
    { ...termsAt(rule, savedAt), ...changes, id, savedAt },
    ...needed.filter((version) => version.savedAt > savedAt).map((version) => ({ ...version, ...changes })),
  ];
  return { ...rule, versions: versions.length > MAX_VERSIONS ? withoutBriefest(versions) : versions };
}

/** The rule as if it had always had these terms. */
export const withTermsThroughout = (rule: RecurringRule, changes: Partial<RuleTerms>): RecurringRule => ({
  ...rule,
  versions: rule.versions.map((version) => ({ ...version, ...changes })),
});

const daysOf = ({ cadence, weekdays }: RuleTerms) =>
  cadence === 'weekly' ? [...weekdays].sort().join() : cadence;

const SIMPLE_TERMS = ruleFields.omit({ cadence: true, weekdays: true }).keyof().options;

/** Those of the new terms that differ. The cadence and its weekdays are one term. */
export function changedRuleTerms(before: RuleTerms, after: RuleTerms): Partial<RuleTerms> {
  const changed = SIMPLE_TERMS.filter((name) => before[name] !== after[name]);
  return {
    ...Object.fromEntries(changed.map((name) => [name, after[name]])),
    ...(daysOf(before) !== daysOf(after) && { cadence: after.cadence, weekdays: after.weekdays }),
  };
}

export const sameTerms = (one: RuleTerms, other: RuleTerms) =>
  Object.keys(changedRuleTerms(one, other)).length === 0;
