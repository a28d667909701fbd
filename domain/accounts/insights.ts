import type { Commitment } from '../commitments/commitment';
import { missCount } from '../commitments/week';
import type { DayTally, LedgerYear } from '../streaks/ledger';
import { addDays, datesFrom, type LocalDate, weekdayOf } from '../time';
import { weekStart } from '../time/calendar';
import { dateAt, type ZoneHistory } from './account';

export type Days = LedgerYear['days'];
export type Totals = Required<DayTally>;
export type Week = Totals & { start: LocalDate };
type Weekday = Totals & { weekday: number };

/**
 * The ledger's years as one. A day has at least the outcomes that the device holds for it, so those
 * that have yet to sync are counted, and none twice.
 */
export function ledgerDays(years: LedgerYear[], recent: Commitment[], zones: ZoneHistory): Days {
  const days: Days = Object.assign({}, ...years.map((year) => year.days));
  const seen: Days = {};
  for (const { state, completion, deadline, week } of recent) {
    if (state === 'open') continue;
    const date = completion?.date ?? dateAt(zones, deadline);
    const count = (seen[date]?.[state] ?? 0) + (state === 'failed' ? missCount({ week }) : 1);
    seen[date] = { ...seen[date], [state]: count };
    days[date] = { ...days[date], [state]: Math.max(count, days[date]?.[state] ?? 0) };
  }
  return days;
}

export function totalsOver(days: Days, dates = Object.keys(days)): Totals {
  const sum = (figure: keyof DayTally) =>
    dates.reduce((total, date) => total + (days[date]?.[figure] ?? 0), 0);
  return { done: sum('done'), failed: sum('failed'), focusMinutes: sum('focusMinutes') };
}

export const datesThrough = (today: LocalDate, count: number) => datesFrom(addDays(today, 1 - count), count);

/** Oldest first, ending with the week under way. */
export const latestWeeks = (days: Days, today: LocalDate, firstWeekday: number, count: number): Week[] =>
  Array.from({ length: count }, (_, index) => {
    const start = addDays(weekStart(today, firstWeekday), 7 * (index + 1 - count));
    return { start, ...totalsOver(days, datesFrom(start, 7)) };
  });

const shareKept = ({ done, failed }: Totals) => done / (done + failed);

/** Over the last 52 weeks; null until two weekdays differ. Of equal shares, the one with more outcomes is named. */
export function weekdayExtremes(
  days: Days,
  today: LocalDate,
): Record<'strongest' | 'weakest', Weekday> | null {
  const dates = datesThrough(today, 52 * 7);
  const weekdays = [1, 2, 3, 4, 5, 6, 7]
    .map((weekday) => {
      const its = dates.filter((date) => weekdayOf(date) === weekday);
      return { weekday, ...totalsOver(days, its) };
    })
    .filter(({ done, failed }) => done + failed > 0);
  const [strongest] = [...weekdays].sort((a, b) => shareKept(b) - shareKept(a) || b.done - a.done);
  const [weakest] = [...weekdays].sort((a, b) => shareKept(a) - shareKept(b) || b.failed - a.failed);
  return strongest && weakest && shareKept(strongest) > shareKept(weakest) ? { strongest, weakest } : null;
}
