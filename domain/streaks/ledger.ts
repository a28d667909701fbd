import type { LocalDate } from '../time';

/** A completion counts on the day it was made, and a miss on the day of its deadline. */
export type DayTally = { done?: number; failed?: number; focusMinutes?: number };

/** A member's year in one document, so totals and insights cost a read a year. Its id is the year. */
export type LedgerYear = { id: string; days: Record<LocalDate, DayTally> };

export type LedgerEntry = { memberId: string; date: LocalDate; figure: keyof DayTally; amount: number };
