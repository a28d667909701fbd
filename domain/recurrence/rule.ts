import type { z } from 'zod/v3';

import { MAX_GROUP_RULES, MAX_ROUTINES } from '../input/limits';
import { Refusal } from '../input/refusals';
import { DAY } from '../time';
import { type ruleEditSchema, type ruleTermsSchema, SIMPLE_TERMS } from './schemas';

/** A group's rule ignores `visibility`: its occurrences are the group's. */
export type RuleTerms = z.infer<typeof ruleTermsSchema>;

/** How often a rule asks: every day, on chosen weekdays, or on any so many days of each week. */
export type Cadence =
  | { cadence: 'daily' }
  | { cadence: 'weekly'; weekdays: number[] }
  | { cadence: 'target'; timesAWeek: number };

/** The terms keep the fields of every cadence, as their form does. This is the part that holds. */
export function cadenceOf({ cadence, weekdays, timesAWeek }: RuleTerms): Cadence {
  switch (cadence) {
    case 'daily':
      return { cadence };
    case 'weekly':
      return { cadence, weekdays: [...weekdays].sort() };
    case 'target':
      return { cadence, timesAWeek: timesAWeek! };
  }
}

export const isTarget = ({ cadence }: RuleTerms) => cadence === 'target';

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
  // A weekly target also looks back to the Monday before.
  const memory = RECURRENCE_MEMORY + (rule.versions.some(isTarget) ? 7 * DAY : 0);
  const oldestNeeded = rule.versions.indexOf(termsAt(rule, savedAt - memory));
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

/** Those of the new terms that differ. The cadence, with its days or its number, is one term. */
export function changedRuleTerms(before: RuleTerms, after: RuleTerms): Partial<RuleTerms> {
  const changed = SIMPLE_TERMS.filter((name) => before[name] !== after[name]);
  return {
    ...Object.fromEntries(changed.map((name) => [name, after[name]])),
    ...(JSON.stringify(cadenceOf(before)) !== JSON.stringify(cadenceOf(after)) && cadenceOf(after)),
  };
}

export const sameTerms = (one: RuleTerms, other: RuleTerms) =>
  Object.keys(changedRuleTerms(one, other)).length === 0;
