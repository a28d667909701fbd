import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { addDays, datesFrom, type LocalDate, weekdayOf } from '.';

/** 'YYYY-MM'. */
export type Month = string;

export const monthOf = (date: LocalDate): Month => date.slice(0, 7);

export const firstDateOf = (month: Month): LocalDate => `${month}-01`;

export const shiftMonth = (month: Month, by: number): Month =>
  monthOf(formatISO(addMonths(parseISO(month), by)));

export const datesOf = (month: Month) => datesFrom(firstDateOf(month), getDaysInMonth(parseISO(month)));

export const weekStart = (date: LocalDate, firstWeekday: number) =>
  addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));

/** A month as rows of seven, with null for the days of its neighbours. */
export function weeksOfMonth(month: Month, firstWeekday: number): (LocalDate | null)[][] {
  const starts = new Set(datesOf(month).map((date) => weekStart(date, firstWeekday)));
  return [...starts].map((start) =>
    datesFrom(start, 7).map((date) => (monthOf(date) === month ? date : null)),
  );
}
