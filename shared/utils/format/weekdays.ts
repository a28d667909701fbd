import { firstWeekday } from './deviceHabits';

const NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const NAMED_SETS: Record<string, string> = { '1234567': 'Every day', '12345': 'Weekdays', '67': 'Weekends' };

/** Weekdays run from 1 (Monday) to 7. */
export const weekdayName = (weekday: number) => NAMES[weekday - 1] ?? '';

export const shortWeekdayName = (weekday: number) => weekdayName(weekday).slice(0, 3);

/** The seven weekdays, starting where the device starts its week. */
export function weekOrder(): number[] {
  const first = firstWeekday();
  return NAMES.map((_, offset) => ((first - 1 + offset) % 7) + 1);
}

/** "Every day", "Weekdays", "Weekends", "Mondays" or "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: readonly number[]): string {
  const chosen = weekOrder().filter((weekday) => weekdays.includes(weekday));
  const names = chosen.map((day) => (chosen.length === 1 ? `${weekdayName(day)}s` : shortWeekdayName(day)));
  return NAMED_SETS[[...chosen].sort().join('')] ?? names.join(', ');
}
