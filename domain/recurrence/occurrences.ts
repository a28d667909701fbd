import type { Account, ZoneHistory } from '../accounts/account';
import { type Commitment, openCommitment } from '../commitments/commitment';
import { MIN_DEADLINE_LEAD } from '../input/limits';
import type { Access } from '../social/access';
import {
  addDays,
  dayEnd,
  daysBetween,
  dayStart,
  isLocalDate,
  type LocalDate,
  localDate,
  weekdayOf,
  zonedInstant,
} from '../time';
import { type RecurringRule, termsAt } from './rule';

export type Participant = ZoneHistory & Pick<Access, 'id' | 'joinedAt'>;

type Stay = { zone: string; from: number; until: number };

/** No device can take this id first: it can create only under a UUID. */
export const occurrenceId = (ruleId: string, memberId: string, date: LocalDate) =>
  `${ruleId}_${memberId}_${date}`;

export function parseOccurrenceId(id: string) {
  const [, ruleId, memberId, date] = /^([^_]+)_(.+)_([^_]+)$/.exec(id) ?? [];
  return ruleId && memberId && date && isLocalDate(date) ? { ruleId, memberId, date } : null;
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

/**
 * The member's occurrence of a rule on a date, if it has appeared by `now`. The server and an offline
 * phone both work it out here. It has the terms that held when the member first met that date, and is
 * due in the first zone that left them time for it.
 */
export function occurrenceOn(
  date: LocalDate,
  rule: RecurringRule,
  member: Participant,
  now: number,
): Commitment | null {
  const stays = staysUnder(rule, member, date);
  if (!stays[0]) return null;
  const terms = termsAt(rule, stays[0].from);
  if (!terms.active || (terms.cadence === 'weekly' && !terms.weekdays.includes(weekdayOf(date)))) return null;

  const deadlineIn = (zone: string) => zonedInstant(date, terms.dueTime, zone);
  const stay = stays.find(({ zone, from }) => deadlineIn(zone) - from > MIN_DEADLINE_LEAD);
  if (!stay || stay.from > now) return null;

  return {
    ...openCommitment({
      ...terms,
      id: occurrenceId(rule.id, member.id, date),
      ownerId: member.id,
      createdAt: stay.from,
      deadline: deadlineIn(stay.zone),
      visibility: rule.groupId === null ? terms.visibility : 'group',
    }),
    groupId: rule.groupId,
    recurringId: rule.id,
    dayEndsAt: dayEnd(date, stay.zone),
    focusMinutes: terms.focusMinutes,
  };
}

/** The member's occurrences on each date that they have met from `since` to `now`. */
export function occurrencesBetween(rules: RecurringRule[], member: Participant, since: number, now: number) {
  const dates = staysOf(member)
    .filter(({ from, until }) => from <= now && until >= since)
    .flatMap(({ zone, from, until }) => {
      const first = localDate(Math.max(from, since), zone);
      const days = daysBetween(first, localDate(Math.min(until, now), zone)) + 1;
      return Array.from({ length: days }, (_, index) => addDays(first, index));
    });
  return [...new Set(dates)].flatMap((date) =>
    rules.flatMap((rule) => occurrenceOn(date, rule, member, now) ?? []),
  );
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
