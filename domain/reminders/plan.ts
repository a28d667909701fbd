import type { Account } from '../accounts/account';
import type { Commitment } from '../commitments/commitment';
import { occurrencesBetween, type Participant } from '../recurrence/occurrences';
import type { RecurringRule } from '../recurrence/rule';
import type { ReminderText } from '../social/notices';
import { datesFrom, dayEnd, daysBetween, localDate, MINUTE, zonedInstant } from '../time';
import { INACTIVITY_GAP, latestWarning } from './times';
import { INACTIVITY_WORDS, morningWords, warningWords } from './words';

/** Its id stays the same when a setting moves its time, so whoever remembers ids gives it once. */
export type Reminder = ReminderText & { id: string; at: number };

export type Situation = {
  member: Account & Participant;
  /** The open ones, and any occurrence of today that is already finished. */
  commitments: Commitment[];
  /** For the occurrences that the server has yet to make. */
  rules: RecurringRule[];
};

type Planner = (member: Account, open: Commitment[], now: number, until: number) => Reminder[];

const mornings: Planner = ({ reminderTime, timezone }, open, now, until) => {
  const today = localDate(now, timezone);
  return datesFrom(today, daysBetween(today, localDate(until, timezone)) + 1).flatMap((date) => {
    const [at, end] = [zonedInstant(date, reminderTime, timezone), dayEnd(date, timezone)];
    const due = open.filter(({ deadline }) => deadline > at && deadline < end);
    if (!due[0]) return [];
    const words = morningWords(due.map(({ title }) => title));
    return { id: `morning_${date}`, kind: 'morning', at, commitmentId: due[1] ? null : due[0].id, ...words };
  });
};

const warnings: Planner = ({ warnLeadMinutes }, open, now) =>
  open.flatMap(({ id, title, deadline, createdAt, warnAt }) => {
    const chosen = deadline - warnLeadMinutes * MINUTE;
    if (warnAt === null || chosen <= createdAt) return [];
    // A lead made longer after its time has passed keeps the later warning, or there would be none.
    const at = warnAt === latestWarning(deadline) ? warnAt : chosen;
    const words = warningWords(title, deadline - Math.max(at, now));
    return { id: `deadline_${id}_${deadline}`, kind: 'deadline', at, commitmentId: id, ...words };
  });

const absences: Planner = ({ inactivityDueAt, lastSeenAt }, _open, now, until) => {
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
export function planReminders({ member, commitments, rules }: Situation, now: number, until: number) {
  const known = new Set(commitments.map(({ id }) => id));
  const unmade = occurrencesBetween(rules, member, now, until).filter(
    ({ id, createdAt }) => !known.has(id) && createdAt >= (member.dayDueAt ?? 0),
  );
  const open = [...commitments, ...unmade]
    .filter(({ state, deadline }) => state === 'open' && deadline > now)
    .sort((a, b) => a.deadline - b.deadline);

  return [mornings, warnings, absences]
    .flatMap((plan) => plan(member, open, now, until))
    .filter(({ at }) => at <= until)
    .sort((a, b) => a.at - b.at);
}
