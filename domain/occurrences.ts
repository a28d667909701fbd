import type { Access } from './access';
import type { ZoneHistory } from './account';
import { type Commitment, openCommitment } from './commitment';
import { MIN_DEADLINE_LEAD } from './limits';
import { type RecurringRule, termsAt } from './recurring';
import { dayEnd, dayStart, isLocalDate, type LocalDate, weekdayOf, zonedInstant } from './time';

export type Participant = ZoneHistory & Pick<Access, 'id' | 'joinedAt'>;

type Stay = { zone: string; from: number; until: number };

/** No device can take this id first: the rules accept only UUIDs from them. */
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

function occurrenceDuring(stay: Stay, rule: RecurringRule, member: Participant, date: LocalDate) {
  const joinedAt = rule.groupId === null ? 0 : member.joinedAt[rule.groupId];
  if (joinedAt === undefined) return null;

  const appearsAt = Math.max(dayStart(date, stay.zone), stay.from, rule.createdAt, joinedAt);
  const terms = termsAt(rule, appearsAt);
  const deadline = zonedInstant(date, terms.dueTime, stay.zone);
  const applies =
    terms.active &&
    (terms.cadence === 'daily' || terms.weekdays.includes(weekdayOf(date))) &&
    appearsAt < Math.min(stay.until, rule.endedAt ?? Infinity) &&
    deadline - appearsAt > MIN_DEADLINE_LEAD;
  if (!applies) return null;

  return {
    ...openCommitment({
      ...terms,
      id: occurrenceId(rule.id, member.id, date),
      ownerId: member.id,
      createdAt: appearsAt,
      deadline,
      visibility: rule.groupId === null ? terms.visibility : 'group',
    }),
    groupId: rule.groupId,
    recurringId: rule.id,
    dayEndsAt: dayEnd(date, stay.zone),
    focusMinutes: terms.focusMinutes,
  };
}

/**
 * The member's occurrence of a rule on a date, if it has appeared by `now`. The server and an offline
 * phone both work it out here. The first zone in which the member met that date sets the deadline.
 */
export function occurrenceOn(
  date: LocalDate,
  rule: RecurringRule,
  member: Participant,
  now: number,
): Commitment | null {
  for (const stay of staysOf(member)) {
    const occurrence = occurrenceDuring(stay, rule, member, date);
    if (occurrence) return occurrence.createdAt <= now ? occurrence : null;
  }
  return null;
}
