import { byDeadline, type Commitment } from '@/domain/commitments/commitment';

export type DayProgress = { open: number; done: number; failed: number };

/**
 * Parts the open commitments at the member's midnight, and counts the day. One that can still be undone keeps
 * its place, so that no row moves during a run of ticks.
 */
export function agendaOf(
  open: Commitment[],
  outcomesToday: Commitment[],
  todayEndsAt: number,
  justTicked: string[],
) {
  const staying = outcomesToday.filter(({ id }) => justTicked.includes(id));
  const rows = [...open, ...staying].sort(byDeadline);
  // A deadline on the stroke of midnight has to be met today.
  const dueToday = rows.filter(({ deadline }) => deadline <= todayEndsAt);
  const done = outcomesToday.filter(({ state }) => state === 'done').length;
  const tally: DayProgress = {
    open: dueToday.filter(({ state }) => state === 'open').length,
    done,
    failed: outcomesToday.length - done,
  };
  const outcomes = outcomesToday.filter((outcome) => !staying.includes(outcome));
  return { dueToday, upcoming: rows.slice(dueToday.length), outcomes, tally };
}
