import { type Absence, nextAbsence, withAbsence } from '../accounts/absence';
import { type ActiveMember, isAbandoned } from '../accounts/account';
import { ABANDONED_AFTER } from '../input/limits';
import { absenceFrom, datesMet } from '../recurrence/occurrences';
import { latestTerms, RECURRENCE_MEMORY, type RecurringRule } from '../recurrence/rule';
import { withMark } from '../recurrence/trackRecord';
import type { ChangeSet } from '../store/changeSet';
import { paths } from '../store/paths';
import { dayEnd, dayStart, daysBetween, localDate } from '../time';
import {
  changeTrackRecord,
  makeOccurrences,
  mendOccurrences,
  nextMidnight,
  type Span,
} from './occurrenceChanges';

// Which days a member has: each new one, less those that they are away for or have stopped coming on.

/** Tells peers and group mates of the present or next absence. One that follows it at once is part of it. */
function shareAbsence(docs: ChangeSet, { id, timezone, absences, groupIds }: ActiveMember, now: number) {
  const absence = nextAbsence(localDate(now, timezone), absences);
  if (!absence) return docs.remove(paths.absences.doc(id));
  const { until } = absences?.find(({ from }) => daysBetween(absence.until, from) === 1) ?? absence;
  docs.set(paths.absences.doc(id), {
    id,
    until,
    startsAt: dayStart(absence.from, timezone),
    endsAt: dayEnd(until, timezone),
    groupIds: absence.only?.filter((chosen) => groupIds.includes(chosen)) ?? null,
  });
}

/** Sets the member's time away from tomorrow on, or with null takes it back. */
export function chooseAbsence(
  docs: ChangeSet,
  member: ActiveMember,
  { rules, chosen, now }: { rules: RecurringRule[]; chosen: Absence | null; now: number },
) {
  const changes = {
    absences: withAbsence(chosen, localDate(now, member.timezone), member.absences),
    dayDueAt: member.dayDueAt ?? nextMidnight(member, now),
  };
  const changed = { ...member, ...changes };
  docs.update(paths.accounts.doc(member.id), changes);
  shareAbsence(docs, changed, now);
  for (const rule of rules) {
    mendOccurrences(docs, { rule, member }, { rule, member: changed }, { since: now, now });
  }
}

function markDaysAway(docs: ChangeSet, rule: RecurringRule, member: ActiveMember, { since, now }: Span) {
  if (rule.endedAt !== null || !latestTerms(rule).active) return;
  const keeper = { ruleId: rule.id, ownerId: member.id, groupId: rule.groupId };
  for (const date of datesMet(member, since, now)) {
    if (absenceFrom(rule, member, date))
      changeTrackRecord(docs, keeper, (was) => withMark(was, date, 'away'));
  }
}

/** The rule as it holds for the member. A routine stops once they have been gone too long, until they return. */
function asKeptBy(member: ActiveMember, rule: RecurringRule, now: number): RecurringRule {
  const stops = rule.groupId === null && rule.endedAt === null && isAbandoned(member, now);
  return stops ? { ...rule, endedAt: member.lastSeenAt + ABANDONED_AFTER } : rule;
}

/** Makes the occurrences of the days that have begun for a member, and gives the account's next `dayDueAt`. */
export function openDueDays(docs: ChangeSet, member: ActiveMember, rules: RecurringRule[], now: number) {
  const { groupIds, absences, timezone, dayDueAt } = member;
  const span = { since: Math.max(dayDueAt ?? now, now - RECURRENCE_MEMORY), now };
  let recurs = groupIds.length > 0 || nextAbsence(localDate(now, timezone), absences) !== undefined;

  for (const stored of rules) {
    const rule = asKeptBy(member, stored, now);
    const endedAt = rule.endedAt ?? Infinity;
    if (endedAt < span.since - RECURRENCE_MEMORY) continue;
    if (rule !== stored) mendOccurrences(docs, { rule: stored, member }, { rule, member }, span);
    makeOccurrences(docs, rule, member, span);
    markDaysAway(docs, rule, member, span);
    recurs ||= endedAt > now;
  }
  if (nextAbsence(localDate(span.since - RECURRENCE_MEMORY, timezone), absences))
    shareAbsence(docs, member, now);
  return { dayDueAt: recurs ? nextMidnight(member, now) : null };
}
