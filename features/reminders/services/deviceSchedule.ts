import { planReminders, type Reminder, type Situation } from '@/domain/reminders/plan';
import { nextInactivity } from '@/domain/reminders/times';
import { DAY } from '@/domain/time';

const PLANNED_AHEAD = 7 * DAY;

/** iOS keeps only the soonest 64. */
const MOST_SCHEDULED = 60;

/** No setting moves a reminder further than this. */
const REMEMBERED_FOR = 2 * DAY;

/** What a device remembers from one plan to the next. */
export type PlanMemory = {
  /** The member's last visit here. The server hears of visits only hourly, and only online. */
  visitedAt: number;
  /** What was scheduled, and so has rung if its time has passed. */
  given: Pick<Reminder, 'id' | 'at'>[];
};

/** What a phone is to ring from now on. A reminder that has rung doesn't come back when a setting moves it. */
export function deviceSchedule(situation: Situation, { visitedAt, given }: PlanMemory, now: number) {
  const { inactivityOn, lastSeenAt } = situation.member;
  const seenAt = Math.max(lastSeenAt, visitedAt);
  const member = {
    ...situation.member,
    lastSeenAt: seenAt,
    inactivityDueAt: nextInactivity(inactivityOn, seenAt),
  };

  const rung = given.filter(({ at }) => at <= now && at > now - REMEMBERED_FOR);
  const reminders = planReminders({ ...situation, member }, now, now + PLANNED_AHEAD)
    .filter(({ id, at }) => at > now && !rung.some((earlier) => earlier.id === id))
    .slice(0, MOST_SCHEDULED);

  return {
    reminders,
    memory: { visitedAt, given: [...rung, ...reminders.map(({ id, at }) => ({ id, at }))] },
  };
}
