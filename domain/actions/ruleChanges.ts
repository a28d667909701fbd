import type { ActiveMember } from '../accounts/account';
import { EDIT_WINDOW } from '../input/limits';
import { Refusal } from '../input/refusals';
import {
  changedRuleTerms,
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
import { makeOccurrences, mendOccurrences, nextMidnight, type Span } from './occurrenceChanges';

// How a rule is made, changed and ended, for routines and groups alike.

/** With those who keep the rule. */
export type RuleScope = Span & { members: ActiveMember[] };

export type RuleAddress = Pick<RecurringRule, 'id' | 'holderId' | 'groupId'>;

export const routineAt = (id: string, holderId: string): RuleAddress => ({ id, holderId, groupId: null });

export const rulePath = (rule: RuleAddress) => paths.recurring(rule).doc(rule.id);

export const inFirstHour = ({ createdAt }: RecurringRule, instant: number) =>
  instant - createdAt <= EDIT_WINDOW;

/** Occurrences are named after their rule, so no two rules may share an id, whoever holds them. */
export function requireFreeRuleIds(docs: Documents, ruleIds: string[]) {
  const taken = ruleIds.length > 0 && docs.list(rulesWithIds(ruleIds)).length > 0;
  if (taken || new Set(ruleIds).size < ruleIds.length) throw new Refusal('invalid-input');
}

/** Starts members on rules that are new to them, and leaves their later days to the minute job. */
export function startRules(docs: ChangeSet, rules: RecurringRule[], scope: RuleScope) {
  for (const member of scope.members) {
    for (const rule of rules) makeOccurrences(docs, rule, member, scope);
    if (member.dayDueAt === null) {
      docs.update(paths.accounts.doc(member.id), { dayDueAt: nextMidnight(member, scope.now) });
    }
  }
}

/** Stores a revised rule, and mends the occurrences that it would have made otherwise. */
function revise(docs: ChangeSet, rule: RecurringRule, revised: RecurringRule, scope: RuleScope) {
  docs.set(rulePath(rule), revised);
  for (const member of scope.members)
    mendOccurrences(docs, { rule, member }, { rule: revised, member }, scope);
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
