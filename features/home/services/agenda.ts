import { byDeadline, type Commitment } from '@/domain/commitments/commitment';
import { isKeptOn, mustBeKeptOn } from '@/domain/commitments/week';
import { dayEnd, type LocalDate } from '@/domain/time';

export type DayProgress = { open: number; done: number; failed: number };

const beforeTick = ({ week, ...done }: Commitment): Commitment =>
  week ? { ...done, week: { ...week, keptOn: week.keptOn.slice(0, -1) } } : done;

/**
 * Parts the open commitments at the member's midnight, and counts the day. One that can still be undone keeps
 * its place, so that no row moves during a run of ticks.
 */
export function agendaOf(
  open: Commitment[],
  outcomesToday: Commitment[],
  { today, zone }: { today: LocalDate; zone: string },
  justTicked: string[],
) {
  const staying = outcomesToday.filter(({ id }) => justTicked.includes(id));
  // Once today has counted for a weekly target, its one row is that outcome.
  const rows = [...open.filter((row) => !isKeptOn(row, today)), ...staying].sort(byDeadline);
  const endsAt = dayEnd(today, zone);
  const isDue = (row: Commitment) =>
    mustBeKeptOn(row.state === 'done' ? beforeTick(row) : row, today, endsAt);
  const dueToday = rows.filter(isDue);
  const done = outcomesToday.filter(({ state }) => state === 'done').length;
  const tally: DayProgress = {
    open: dueToday.filter(({ state }) => state === 'open').length,
    done,
    failed: outcomesToday.length - done,
  };
  const outcomes = outcomesToday.filter((outcome) => !staying.includes(outcome));
  return { dueToday, upcoming: rows.filter((row) => !isDue(row)), outcomes, tally };
}
