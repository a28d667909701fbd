import { deadlineRefusal } from '@/domain/commitments/commitment';
import { MAX_DEADLINE_LEAD } from '@/domain/input/limits';
import { addDays, HOUR, localDate, zonedInstant } from '@/domain/time';

/** An instant, which stays put while the editor is open, or an hour from whenever it is saved. */
export type DeadlineChoice = number | 'in-an-hour';

export const deadlineOf = (choice: DeadlineChoice, now: number) =>
  choice === 'in-an-hour' ? now + HOUR : choice;

const lastMinute = (daysAhead: number, now: number, zone: string) =>
  zonedInstant(addDays(localDate(now, zone), daysAhead), '23:59', zone);

/** The ready-made deadlines that could be saved now. */
export function deadlinePresets(now: number, zone: string) {
  const presets: { label: string; value: DeadlineChoice }[] = [
    { label: 'In 1 hour', value: 'in-an-hour' },
    { label: 'Tonight', value: lastMinute(0, now, zone) },
    { label: 'Tomorrow', value: lastMinute(1, now, zone) },
  ];
  return presets.filter(({ value }) => !deadlineRefusal(deadlineOf(value, now), now));
}

/** Tonight, unless that would leave less than an hour. */
export function suggestedDeadline(now: number, zone: string): DeadlineChoice {
  const tonight = lastMinute(0, now, zone);
  return tonight - now >= HOUR ? tonight : 'in-an-hour';
}

/** The limit falls part-way through a day, so the picker stops at the last whole one. */
export const lastDateOffered = (now: number, zone: string) =>
  addDays(localDate(now + MAX_DEADLINE_LEAD, zone), -1);
