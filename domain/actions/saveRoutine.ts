import { MAX_DEADLINE_LEAD, SYNC_WINDOW } from '../input/limits';
import { Refusal } from '../input/refusals';
import { occurrenceId, turnIds } from '../recurrence/occurrences';
import {
  changedRuleTerms,
  latestTerms,
  RECURRENCE_MEMORY,
  type RecurringRule,
  type RuleEdit,
  withTermsThroughout,
} from '../recurrence/rule';
import { ruleEditSchema } from '../recurrence/schemas';
import type { ChangeSet } from '../store/changeSet';
import { paths } from '../store/paths';
import { clamp } from '../time';
import { type ActionContext, defineAction } from './defineAction';
import { datesSince } from './occurrenceChanges';
import { hasVersion, routineAt, rulePath, saveRule } from './ruleChanges';

/** Private holds at once: for the occurrence of the day it was chosen on, and for all since. */
function makePrivate(docs: ChangeSet, rule: RecurringRule, { member, madeAt, arrivedAt }: ActionContext) {
  if (rule.versions.every(({ visibility }) => visibility === 'private')) return;
  docs.set(rulePath(rule), withTermsThroughout(rule, { visibility: 'private' }));
  const since = clamp(madeAt, Math.max(rule.createdAt, arrivedAt - MAX_DEADLINE_LEAD), arrivedAt);
  for (const date of datesSince(member, since, arrivedAt)) {
    docs.update(paths.commitments.doc(occurrenceId(rule.id, member.id, date)), { visibility: 'private' });
    for (const path of turnIds(rule.id, member.id, date).map(paths.commitments.doc)) {
      if ((docs.get(path)?.dayEndsAt ?? 0) > since) docs.update(path, { visibility: 'private' });
    }
  }
}

/** Holds a change to the audience that its form showed. Privacy stands even if the rest is refused. */
function keepAudience(
  docs: ChangeSet,
  rule: RecurringRule,
  { shown, terms }: RuleEdit,
  context: ActionContext,
) {
  const changes = shown ? changedRuleTerms(shown, terms) : terms;
  const onlyPauses = Object.keys(changes).every((name) => name === 'active');
  if (terms.visibility === 'private' && !onlyPauses) makePrivate(docs, rule, context);

  const latest = latestTerms(rule);
  const publishes = shown && changes.visibility === 'peers' && latest.visibility === 'private';
  const { title, note } = { ...latest, ...changes };
  if (publishes && (title !== terms.title || note !== terms.note)) throw new Refusal('changed-elsewhere');
}

/** Makes, changes, pauses or resumes a routine. */
export const saveRoutine = defineAction({
  schema: ruleEditSchema,
  quota: [200, 'changes to routines'],
  subject: ({ ruleId }, memberId) => rulePath(routineAt(ruleId, memberId)),

  apply(docs, edit, context) {
    const { member, madeAt, arrivedAt: now, committed } = context;
    const routine = routineAt(edit.ruleId, member.id);
    const rule = docs.get(rulePath(routine));
    if (rule && !hasVersion(rule, edit.versionId)) keepAudience(docs, rule, edit, context);

    // What asks something new reaches back only as far as a completion can still count.
    const pauses = rule !== undefined && edit.shown?.active !== false && !edit.terms.active;
    const since = clamp(madeAt, now - (pauses ? RECURRENCE_MEMORY : SYNC_WINDOW), now);
    saveRule(docs, routine, edit, { members: [member], since, now, committed });
  },
});
