import { MAX_AWAY_DAYS } from '../input/limits';
import { addDays, datesFrom, dayStart, type LocalDate } from '../time';
import { absenceFrom, occurrenceOn, type Participant, termsOn } from './occurrences';
import { latestTerms, type RecurringRule, sameTerms } from './rule';

/** The date is the first on which the member will notice, or for 'away' the last day away. */
export type RuleStatus =
  | { kind: 'running' | 'paused' }
  | { kind: 'starting' | 'changing' | 'pausing' | 'resuming' | 'away'; date: LocalDate };

/** Past the longest absence, with a week to wait on either side of it. */
const DAYS_AHEAD = MAX_AWAY_DAYS + 15;

function appliesOn(date: LocalDate, rule: RecurringRule, member: Participant) {
  const occurrence = occurrenceOn(date, rule, member, Infinity);
  return occurrence !== null && (occurrence.week?.days.includes(date) ?? true);
}

/** The first date, from this one on, that the rule applies on and that passes the test. */
export const firstDateFrom = (
  from: LocalDate,
  rule: RecurringRule,
  member: Participant,
  passes = (_: LocalDate) => true,
) => datesFrom(from, DAYS_AHEAD).find((date) => appliesOn(date, rule, member) && passes(date));

/** How a rule's latest terms stand to those that hold for the member today. */
export function ruleStatus(rule: RecurringRule, member: Participant, today: LocalDate): RuleStatus {
  const midnight = dayStart(today, member.timezone);
  const metAt = Math.max(midnight, rule.createdAt, member.joinedAt[rule.holderId] ?? 0);
  const [todays, latest] = [termsOn(today, rule, member, metAt), latestTerms(rule)];
  const tomorrow = addDays(today, 1);
  const appliesToday = appliesOn(today, rule, member);
  if (!latest.active) return appliesToday ? { kind: 'pausing', date: tomorrow } : { kind: 'paused' };

  const absence = absenceFrom(rule, member, today);
  if (absence) return { kind: 'away', date: (absenceFrom(rule, member, tomorrow) ?? absence).until };

  const hasLatestTerms = (date: LocalDate) =>
    sameTerms(termsOn(date, rule, member, dayStart(date, member.timezone)), latest);
  const next = (passes?: typeof hasLatestTerms) => firstDateFrom(tomorrow, rule, member, passes) ?? tomorrow;
  if (!todays.active) return { kind: 'resuming', date: next() };
  if (metAt > midnight && !appliesToday) return { kind: 'starting', date: next() };
  return sameTerms(todays, latest) ? { kind: 'running' } : { kind: 'changing', date: next(hasLatestTerms) };
}
