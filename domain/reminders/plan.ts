import type { Account } from '../accounts/account';
import type { Commitment } from '../commitments/commitment';
import { mustBeKeptOn } from '../commitments/week';
import { occurrencesBetween, type Participant } from '../recurrence/occurrences';
import type { RecurringRule } from '../recurrence/rule';
import type { ReminderText } from '../social/notices';
import { runLength, type StreakRecord } from '../streaks/streak';
import {
  addDays,
  datesFrom,
  dayEnd,
  daysBetween,
  type LocalDate,
  localDate,
  type LocalTime,
  localTime,
  MINUTE,
  zonedInstant,
} from '../time';
import { dailyTimesOf, INACTIVITY_GAP } from './times';
import { eveningWords, INACTIVITY_WORDS, morningWords, warningTitle } from './words';

/** Its id stays the same when a setting moves its time, so whoever remembers ids gives it once. */
export type Reminder = ReminderText & {
  id: string;
  at: number;
  /** The day that a morning or evening reminder belongs to. */
  date?: LocalDate;
};

export type Situation = {
  member: Account & Participant;
  /** The open ones, and any occurrence of today that is already finished. */
  commitments: Commitment[];
  /** For the occurrences that the server has yet to make. */
  rules: RecurringRule[];
  /** How a device shows times. The server doesn't know, and uses the 24-hour clock. */
  formatClock?(time: LocalTime): string;
};

type Planner = (situation: Situation, open: Commitment[], now: number, until: number) => Reminder[];

function datesBetween(now: number, until: number, zone: string) {
  const today = localDate(now, zone);
  return datesFrom(today, daysBetween(today, localDate(until, zone)) + 1);
}

const mornings: Planner = ({ member: { reminderTime, timezone } }, open, now, until) =>
  datesBetween(now, until, timezone).flatMap((date) => {
    const [at, end] = [zonedInstant(date, reminderTime, timezone), dayEnd(date, timezone)];
    const due = open.filter((commitment) => commitment.deadline > at && mustBeKeptOn(commitment, date, end));
    if (!due[0]) return [];
    const words = morningWords(due.map(({ title }) => title));
    return {
      id: `morning_${date}`,
      kind: 'morning',
      at,
      date,
      commitmentId: due[1] ? null : due[0].id,
      ...words,
    };
  });

/** The length of the streak that ends unless this date is counted, or 0. */
export function streakAtRisk({ runs }: StreakRecord, date: LocalDate) {
  const newest = runs.at(-1);
  return newest?.to === addDays(date, -1) ? runLength(newest) : 0;
}

const evenings: Planner = ({ member }, _open, now, until) => {
  const { evening, zone } = dailyTimesOf(member);
  return datesBetween(now, until, zone).flatMap((date) => {
    const streak = streakAtRisk(member.streak, date);
    if (evening === null || streak === 0) return [];
    const at = zonedInstant(date, evening, zone);
    return { id: `evening_${date}`, kind: 'evening', at, date, commitmentId: null, ...eveningWords(streak) };
  });
};

/** A stored time can be too early: the lead was made shorter since, or format 1 stored it. */
export const warningAt = ({ warnAt, deadline }: Commitment, { warnLeadMinutes }: Account) =>
  warnAt === null ? null : Math.max(warnAt, deadline - warnLeadMinutes * MINUTE);

const warnings: Planner = ({ member, formatClock = String }, open) =>
  open.flatMap((commitment) => {
    const { id, recurringId, title, deadline } = commitment;
    const at = warningAt(commitment, member);
    if (at === null) return [];
    const words = { title: warningTitle(formatClock(localTime(deadline, member.timezone))), body: title };
    // A rule's occurrences that share a deadline share a warning.
    return {
      id: `deadline_${recurringId ?? id}_${deadline}`,
      kind: 'deadline',
      at,
      commitmentId: id,
      deadline,
      ...words,
    };
  });

const absences: Planner = ({ member: { inactivityDueAt, lastSeenAt } }, _open, now, until) => {
  const times: number[] = [];
  for (let at = inactivityDueAt ?? Infinity; at <= until; at += INACTIVITY_GAP) {
    if (at > now - INACTIVITY_GAP) times.push(at);
  }
  return times.map((at) => {
    const id = `inactivity_${lastSeenAt}_${Math.floor((at - lastSeenAt) / INACTIVITY_GAP)}`;
    return { id, kind: 'inactivity', at, commitmentId: null, ...INACTIVITY_WORDS };
  });
};

/**
 * A member's reminders through `until`, soonest first, if nothing changes. Those whose time has passed
 * are included while they are still true: the server sends these, and a phone schedules the rest.
 */
export function planReminders(situation: Situation, now: number, until: number) {
  const { member, commitments, rules } = situation;
  const known = new Set(commitments.map(({ id }) => id));
  const unmade = occurrencesBetween(rules, member, now, until).filter(
    ({ id, createdAt }) => !known.has(id) && createdAt >= (member.dayDueAt ?? 0),
  );
  const open = [...commitments, ...unmade]
    .filter(({ state, deadline }) => state === 'open' && deadline > now)
    .sort((a, b) => a.deadline - b.deadline);

  return [mornings, evenings, warnings, absences]
    .flatMap((plan) => plan(situation, open, now, until))
    .filter(({ id, at }, index, all) => at <= until && all.findIndex((first) => first.id === id) === index)
    .sort((a, b) => a.at - b.at);
}
