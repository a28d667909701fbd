import { type ActiveMember, dateAt } from '../accounts/account';
import { changedTerms, type Commitment, editedFields } from '../commitments/commitment';
import { EDIT_WINDOW } from '../input/limits';
import { Refusal } from '../input/refusals';
import { occurrenceId, occurrenceOn, occurrencesBetween } from '../recurrence/occurrences';
import {
  changedRuleTerms,
  EARLIEST_STORED,
  latestTerms,
  newRule,
  type RecurringRule,
  roomForRuleRefusal,
  type RuleEdit,
  withChange,
  withTermsThroughout,
} from '../recurrence/rule';
import type { ChangeSet, Documents } from '../store/changeSet';
import { paths } from '../store/paths';
import { rulesOf, rulesWithIds } from '../store/queries';
import { datesFrom, dayEnd, daysBetween, localDate } from '../time';
import { dropCommitment, withThreadOf } from './effects';

// How a rule is made, changed and ended, for routines and groups alike, and what that does to its occurrences.

/** Who keeps a rule, the instant from which a change to it counts, and the present. */
export type RuleScope = {
  members: ActiveMember[];
  since: number;
  now: number;
  /** What was stored before the changes that came with this one, which may have withdrawn an occurrence. */
  committed?: Documents;
};

export type RuleAddress = Pick<RecurringRule, 'id' | 'holderId' | 'groupId'>;

export const routineAt = (id: string, holderId: string): RuleAddress => ({ id, holderId, groupId: null });

export const rulePath = (rule: RuleAddress) => paths.recurring(rule).doc(rule.id);

export const nextMidnight = ({ timezone }: ActiveMember, now: number) =>
  dayEnd(localDate(now, timezone), timezone);

/** The job may have opened a member's next day while a request was on its way. */
const openedThrough = ({ dayDueAt }: ActiveMember, now: number) => Math.max(now, (dayDueAt ?? now) - 1);

/** The member's dates from an instant to the last that may have occurrences. */
export function datesSince(member: ActiveMember, since: number, now: number) {
  // A switch of zone can make the later instant the earlier date.
  const [first, last] = [since, now + EARLIEST_STORED].map((instant) => dateAt(member, instant)).sort();
  return datesFrom(first!, daysBetween(first!, last!) + 1);
}

export const inFirstHour = ({ createdAt }: RecurringRule, instant: number) =>
  instant - createdAt <= EDIT_WINDOW;

/** Occurrences are named after their rule, so no two rules may share an id, whoever holds them. */
export function requireFreeRuleIds(docs: Documents, ruleIds: string[]) {
  const taken = ruleIds.length > 0 && docs.list(rulesWithIds(ruleIds)).length > 0;
  if (taken || new Set(ruleIds).size < ruleIds.length) throw new Refusal('invalid-input');
}

/** Stores those that don't exist yet. */
export function makeOccurrences(docs: ChangeSet, occurrences: Commitment[]) {
  for (const occurrence of occurrences) {
    const path = paths.commitments.doc(occurrence.id);
    if (!docs.get(path)) docs.set(path, occurrence);
  }
}

/** Starts members on rules that are new to them, and leaves their later days to the minute job. */
export function startRules(docs: ChangeSet, rules: RecurringRule[], { members, since, now }: RuleScope) {
  for (const member of members) {
    makeOccurrences(docs, occurrencesBetween(rules, member, since, openedThrough(member, now)));
    if (member.dayDueAt === null) {
      docs.update(paths.accounts.doc(member.id), { dayDueAt: nextMidnight(member, now) });
    }
  }
}

function withdraw(docs: ChangeSet, member: ActiveMember, occurrence: Commitment, now: number) {
  dropCommitment(docs, occurrence, now);
  if (occurrence.state !== 'failed') return;
  const date = dateAt(member, occurrence.deadline);
  docs.addToLedger({ memberId: member.id, date, figure: 'failed', amount: -1 });
}

function withTermsOf(revised: Commitment, stored: Commitment): Commitment {
  const { title, note, deadline, requiresProof, visibility, focusMinutes } = revised;
  const changes = changedTerms(stored, { title, note, deadline, requiresProof });
  return withThreadOf(stored, { ...stored, ...editedFields(changes), visibility, focusMinutes });
}

/** Stores a revised rule, and mends the occurrences that it would have made otherwise. A done one stays. */
function revise(
  docs: ChangeSet,
  rule: RecurringRule,
  revised: RecurringRule,
  { members, since, now, committed }: RuleScope,
) {
  docs.set(rulePath(rule), revised);
  for (const member of members) {
    for (const date of datesSince(member, since, now)) {
      const before = occurrenceOn(date, rule, member, Infinity);
      const after = occurrenceOn(date, revised, member, Infinity);
      if (JSON.stringify(before) === JSON.stringify(after)) continue;

      const path = paths.commitments.doc(occurrenceId(rule.id, member.id, date));
      const stored = docs.get(path);
      if (!stored) {
        const isDue = after && !before && after.createdAt <= openedThrough(member, now);
        if (isDue) docs.set(path, withThreadOf(committed?.get(path), after));
      } else if (stored.state !== 'done' && stored.deadline > since) {
        if (!after) withdraw(docs, member, stored, now);
        else if (stored.state === 'open') docs.set(path, withTermsOf(after, stored));
      }
    }
  }
}

function createRule(docs: ChangeSet, address: RuleAddress, { versionId, terms }: RuleEdit, scope: RuleScope) {
  const refusal = roomForRuleRefusal(docs.list(rulesOf(address.holderId)), address.groupId);
  if (refusal) throw refusal;
  requireFreeRuleIds(docs, [address.id]);

  const rule = newRule(address, { ...terms, id: versionId, savedAt: scope.since });
  docs.set(rulePath(rule), rule);
  startRules(docs, [rule], scope);
}

function changeRule(docs: ChangeSet, rule: RecurringRule, edit: RuleEdit, scope: RuleScope) {
  if (rule.endedAt !== null) throw new Refusal('rule-gone');
  // An edit that doesn't say what it was shown can't be taken for a wish to share.
  const shown = edit.shown ?? { ...latestTerms(rule), visibility: edit.terms.visibility };
  const changes = changedRuleTerms(shown, edit.terms);
  // A change in the very instant of the rule's making would pass for its first terms.
  const savedAt = scope.since === rule.createdAt ? scope.since + 1 : scope.since;
  const changed = withChange(rule, changes, { id: edit.versionId, savedAt });

  const newWords = changedRuleTerms(shown, { ...shown, title: edit.terms.title, note: edit.terms.note });
  const mendsSlip = inFirstHour(rule, scope.since);
  revise(docs, rule, mendsSlip ? withTermsThroughout(changed, newWords) : changed, scope);
}

export const hasVersion = (rule: RecurringRule | undefined, versionId: string) =>
  rule?.versions.some(({ id }) => id === versionId) ?? false;

/** Makes a rule, or changes it from each member's next day. In its first hour, new words hold at once. */
export function saveRule(docs: ChangeSet, address: RuleAddress, edit: RuleEdit, scope: RuleScope) {
  const rule = docs.get(rulePath(address));
  if (hasVersion(rule, edit.versionId)) return;
  if (rule) return changeRule(docs, rule, edit, scope);
  if (edit.shown) throw new Refusal('rule-gone');
  createRule(docs, address, edit, scope);
}

/** Ends a rule after each member's present day. One that is ended in its first hour never began. */
export function endRule(docs: ChangeSet, address: RuleAddress, scope: RuleScope) {
  const rule = docs.get(rulePath(address));
  if (!rule || rule.endedAt !== null) return;
  revise(
    docs,
    rule,
    { ...rule, endedAt: inFirstHour(rule, scope.since) ? rule.createdAt : scope.since },
    scope,
  );
}
