import type { Commitment } from '@/domain/commitments/commitment';

export type DayProgress = { open: number; done: number; failed: number };

/** Parts the open commitments at the member's midnight, and counts the day. */
export function agendaOf(open: Commitment[], outcomesToday: Commitment[], todayEndsAt: number) {
  // A deadline on the stroke of midnight has to be met today.
  const dueToday = open.filter(({ deadline }) => deadline <= todayEndsAt);
  const done = outcomesToday.filter(({ state }) => state === 'done').length;
  const tally: DayProgress = { open: dueToday.length, done, failed: outcomesToday.length - done };
  return { dueToday, upcoming: open.slice(dueToday.length), tally };
}
