import { planReminders, type Reminder, type Situation } from '@/domain/reminders/plan';
import { type DailyTimes, dailyTimesOf, nextInactivity } from '@/domain/reminders/times';
import { DAY, SECOND, zonedInstant } from '@/domain/time';

const PLANNED_AHEAD = 7 * DAY;

/** iOS keeps only the soonest 64, and a few are for unsent actions. */
const MOST_SCHEDULED = 60;

/** No setting moves a reminder further than this. */
const REMEMBERED_FOR = 2 * DAY;

/** Time enough to finish with a setting before the reminder that it made overdue rings. */
const CATCH_UP_AFTER = 30 * SECOND;

/** What a device remembers from one plan to the next. */
export type PlanMemory = {
  /** The member's last visit here. The server hears of visits only hourly, and only online. */
  visitedAt: number;
  /** What was scheduled, and so has rung if its time has passed. */
  given: Pick<Reminder, 'id' | 'at'>[];
  /** What that plan was made under. */
  times?: DailyTimes;
};

/** A day's reminder that a new time or zone has moved from the future into the past still rings. */
function caughtUp(reminder: Reminder, { given, times }: PlanMemory, now: number): Reminder {
  const { id, kind, date, at } = reminder;
  if (!date || !times || at > now) return reminder;
  const formerTime = kind === 'morning' ? times.morning : times.evening;
  const formerlyAt =
    given.find((one) => one.id === id)?.at ?? (formerTime ? zonedInstant(date, formerTime, times.zone) : at);
  return { ...reminder, at: Math.min(formerlyAt, now + CATCH_UP_AFTER) };
}

/** What a phone is to ring from now on. A reminder that has rung doesn't come back when a setting moves it. */
export function deviceSchedule(situation: Situation, memory: PlanMemory, now: number) {
  const { visitedAt, given } = memory;
  const { inactivityOn, lastSeenAt } = situation.member;
  const seenAt = Math.max(lastSeenAt, visitedAt);
  const member = {
    ...situation.member,
    lastSeenAt: seenAt,
    inactivityDueAt: nextInactivity(inactivityOn, seenAt),
  };

  const rung = given.filter(({ at }) => at <= now && at > now - REMEMBERED_FOR);
  const reminders = planReminders({ ...situation, member }, now, now + PLANNED_AHEAD)
    .map((reminder) => caughtUp(reminder, memory, now))
    .filter(({ id, at }) => at > now && !rung.some((earlier) => earlier.id === id))
    .slice(0, MOST_SCHEDULED);

  return {
    reminders,
    memory: {
      visitedAt,
      given: [...rung, ...reminders.map(({ id, at }) => ({ id, at }))],
      times: dailyTimesOf(member),
    },
  };
}
