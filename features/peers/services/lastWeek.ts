import type { Commitment } from '@/domain/commitments/commitment';
import { addDays, datesFrom, localDate, type LocalDate } from '@/domain/time';

/** As in a streak, one kept commitment makes the day. */
export type DayMark = 'kept' | 'missed' | 'empty';

/** The seven dates that end today, each with how it went. */
export function lastWeekOf(outcomes: Commitment[], today: LocalDate, zone: string) {
  const marks = new Map<LocalDate, DayMark>();
  for (const { state, resolvedAt, deadline } of outcomes) {
    const date = localDate(resolvedAt ?? deadline, zone);
    if (marks.get(date) !== 'kept') marks.set(date, state === 'done' ? 'kept' : 'missed');
  }
  return datesFrom(addDays(today, -6), 7).map((date) => ({ date, mark: marks.get(date) ?? 'empty' }));
}
