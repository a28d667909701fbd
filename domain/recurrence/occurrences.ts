import { absenceOn } from '../accounts/absence';
import type { Account, ZoneHistory } from '../accounts/account';
import { type Commitment, openCommitment } from '../commitments/commitment';
import { MAX_TIMES_A_WEEK, MIN_DEADLINE_LEAD } from '../input/limits';
import type { Access } from '../social/access';
import {
  addDays,
  datesFrom,
  dayEnd,
  daysBetween,
  dayStart,
  isLocalDate,
  type LocalDate,
  localDate,
  weekdayOf,
  zonedInstant,
} from '../time';
import { cadenceOf, isTarget, type RecurringRule, type RuleTerms, termsAt } from './rule';

export type Participant = ZoneHistory &
  Pick<Access, 'id' | 'joinedAt'> &
  Partial<Pick<Account, 'absences' | 'returnedAt' | 'warnLeadMinutes'>>;

type Stay = { zone: string; from: number; until: number };

/** No device can take this id first: it can create only under a UUID. */
export const occurrenceId = (ruleId: string, memberId: string, date: LocalDate) =>
  `${ruleId}_${memberId}_${date}`;

/** `date` is the one that it is due on. Only a weekly target's has a `turn`. */
export function parseOccurrenceId(id: string) {
  const [, ruleId, memberId, date, turn] = /^([^_]+)_(.+)_([^_]{10})(?:-(\d))?$/.exec(id) ?? [];
  return ruleId && memberId && date && isLocalDate(date) ? { ruleId, memberId, date, turn } : null;
}

export const mondayOf = (date: LocalDate) => addDays(date, 1 - weekdayOf(date));

export const sundayOf = (date: LocalDate) => addDays(date, 7 - weekdayOf(date));

/** The ids that a weekly target's occurrences take in the week of a date, in their order. */
export const turnIds = (ruleId: string, memberId: string, date: LocalDate) =>
  Array.from(
    { length: MAX_TIMES_A_WEEK },
    (_, index) => `${occurrenceId(ruleId, memberId, sundayOf(date))}-${index + 1}`,
  );

/** The occurrence that follows these kept dates, on the terms of another of its week. Null once the target is met. */
export function turnAfter(keptOn: LocalDate[], other: Commitment): Commitment | null {
  const { week, groupId, recurringId, dayEndsAt, focusMinutes, ruleCreatedAt } = other;
  if (!week || keptOn.length >= week.target) return null;
  const { ruleId, memberId, date } = parseOccurrenceId(other.id)!;
  return {
    ...openCommitment({ ...other, id: turnIds(ruleId, memberId, date)[keptOn.length]! }),
    // A week has one warning, and none once its last day has counted.
    warnAt: keptOn.includes(date) ? null : other.warnAt,
    groupId,
    recurringId,
    dayEndsAt,
    focusMinutes,
    ruleCreatedAt,
    week: { ...week, keptOn },
  };
}

function staysOf({ timezone, formerZones }: ZoneHistory): Stay[] {
  const zones = [...formerZones, { zone: timezone, until: Infinity }];
  return zones.map((stay, index) => ({ ...stay, from: zones[index - 1]?.until ?? 0 }));
}

/** The parts of a date that the member spent under the rule, one for each zone that they met it in. */
function staysUnder(rule: RecurringRule, member: Participant, date: LocalDate): Stay[] {
  const ownRoutineSince = rule.holderId === member.id ? 0 : undefined;
  const joinedAt = (rule.groupId === null ? ownRoutineSince : member.joinedAt[rule.groupId]) ?? Infinity;
  return staysOf(member)
    .map(({ zone, from, until }) => ({
      zone,
      from: Math.max(from, dayStart(date, zone), rule.createdAt, joinedAt),
      until: Math.min(until, dayEnd(date, zone), rule.endedAt ?? Infinity),
    }))
    .filter(({ from, until }) => from < until);
}

/** When a date first began for the member, in whichever zone. */
function beganAt(date: LocalDate, member: ZoneHistory) {
  const { zone, from } = staysOf(member).find((stay) => dayStart(date, stay.zone) < stay.until)!;
  return Math.max(from, dayStart(date, zone));
}

/** The terms for a date that the member met at `metAt`. A change to, from or of a weekly target waits for Monday. */
export function termsOn(date: LocalDate, rule: RecurringRule, member: ZoneHistory, metAt: number): RuleTerms {
  const terms = termsAt(rule, metAt);
  if (!rule.versions.some(isTarget)) return terms;
  const mondays = termsAt(rule, beganAt(mondayOf(date), member));
  const versions = isTarget(mondays) ? [mondays] : rule.versions.filter((version) => !isTarget(version));
  return { ...terms, ...cadenceOf(termsAt({ ...rule, versions }, metAt)) };
}

export const absenceFrom = (rule: RecurringRule, { absences }: Participant, date: LocalDate) =>
  absenceOn(date, rule.groupId ?? rule.id, absences);

type Day = { date: LocalDate; terms: RuleTerms; stay: Stay };

/**
 * A date that the member has for a rule, with the terms that held when they first met it, and the first zone
 * that left them time in it.
 */
function availableDay(date: LocalDate, rule: RecurringRule, member: Participant): Day | undefined {
  const stays = staysUnder(rule, member, date);
  if (!stays[0] || absenceFrom(rule, member, date)) return undefined;
  const terms = termsOn(date, rule, member, stays[0].from);
  const closesAt = (zone: string) =>
    isTarget(terms) && date < sundayOf(date) ? dayEnd(date, zone) : zonedInstant(date, terms.dueTime, zone);
  const resumedAt = rule.groupId === null ? (member.returnedAt ?? 0) : 0;
  const stay = stays.find(({ zone, from }) => closesAt(zone) - Math.max(from, resumedAt) > MIN_DEADLINE_LEAD);
  return stay && terms.active ? { date, terms, stay } : undefined;
}

const dueOn = ({ date, terms, stay }: Day, rule: RecurringRule, member: Participant): Commitment => ({
  ...openCommitment(
    {
      ...terms,
      id: occurrenceId(rule.id, member.id, date),
      ownerId: member.id,
      createdAt: stay.from,
      deadline: zonedInstant(date, terms.dueTime, stay.zone),
      visibility: rule.groupId === null ? terms.visibility : 'group',
    },
    member.warnLeadMinutes,
  ),
  groupId: rule.groupId,
  recurringId: rule.id,
  dayEndsAt: dayEnd(date, stay.zone),
  focusMinutes: terms.focusMinutes,
  ruleCreatedAt: rule.createdAt,
});

function asksFor({ date, terms }: Day): boolean {
  const schedule = cadenceOf(terms);
  switch (schedule.cadence) {
    case 'daily':
      return true;
    case 'weekly':
      return schedule.weekdays.includes(weekdayOf(date));
    case 'target':
      return false;
  }
}

/** The occurrence of a rule that asks for this very date. */
export function dayOccurrence(date: LocalDate, rule: RecurringRule, member: Participant) {
  const day = availableDay(date, rule, member);
  return day && asksFor(day) ? dueOn(day, rule, member) : null;
}

/**
 * A weekly target's first occurrence in the week of a date. It appears with the first day that the member has
 * for it, and has the terms of the latest one to have begun by `now`.
 */
export function weekOccurrence(
  date: LocalDate,
  rule: RecurringRule,
  member: Participant,
  now: number,
): Commitment | null {
  if (!rule.versions.some(isTarget)) return null;
  const days = datesFrom(mondayOf(date), 7).flatMap((day) => availableDay(day, rule, member) ?? []);
  const [first] = days;
  const schedule = first && cadenceOf(first.terms);
  if (!first || schedule?.cadence !== 'target') return null;
  const target = Math.round((schedule.timesAWeek * days.length) / 7);
  if (target === 0) return null;

  const { terms } = days.filter((day) => day.date <= date && day.stay.from <= now).at(-1) ?? first;
  return {
    ...dueOn({ date: sundayOf(date), terms, stay: first.stay }, rule, member),
    id: turnIds(rule.id, member.id, date)[0]!,
    week: { target, keptOn: [], days: days.map((day) => day.date) },
  };
}

/**
 * The member's occurrence of a rule on a date, or the first of that week's, if it has appeared by `now`.
 * The server and an offline phone both work it out here.
 */
export function occurrenceOn(date: LocalDate, rule: RecurringRule, member: Participant, now: number) {
  const occurrence = dayOccurrence(date, rule, member) ?? weekOccurrence(date, rule, member, now);
  const appearsOn = occurrence?.week?.days[0] ?? date;
  return occurrence && appearsOn <= date && occurrence.createdAt <= now ? occurrence : null;
}

/** The dates that the member has met from `since` to `now`. */
export function datesMet(member: ZoneHistory, since: number, now: number) {
  const dates = staysOf(member)
    .filter(({ from, until }) => from <= now && until >= since)
    .flatMap(({ zone, from, until }) => {
      const first = localDate(Math.max(from, since), zone);
      return datesFrom(first, daysBetween(first, localDate(Math.min(until, now), zone)) + 1);
    });
  return [...new Set(dates)];
}

/** The member's occurrences on those dates. A week's is given once, as it stands on the last of them. */
export function occurrencesBetween(rules: RecurringRule[], member: Participant, since: number, now: number) {
  const occurrences = datesMet(member, since, now).flatMap((date) =>
    rules.flatMap((rule) => occurrenceOn(date, rule, member, now) ?? []),
  );
  return [...new Map(occurrences.map((occurrence) => [occurrence.id, occurrence])).values()];
}

/**
 * A date's occurrences that a device must work out for itself: those that appeared after the server last
 * opened the member's day. A date that the member meets again in another zone has none, as its occurrences
 * were made the first time.
 */
export const unmadeOccurrences = (
  date: LocalDate,
  rules: RecurringRule[],
  member: Participant & Pick<Account, 'dayDueAt'>,
) =>
  rules
    .flatMap((rule) => occurrenceOn(date, rule, member, Infinity) ?? [])
    .filter(({ createdAt }) => createdAt >= (member.dayDueAt ?? Infinity));
