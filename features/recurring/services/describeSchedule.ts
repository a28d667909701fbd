import type { RuleTerms } from '@/domain/recurrence/rule';
import { formatClock } from '@/shared/utils/format/dates';
import { formatWeekdays, weekOrder } from '@/shared/utils/format/weekdays';

/** "Weekdays by 21:00 · 25 min focus". */
export function describeSchedule({ cadence, weekdays, dueTime, focusMinutes, requiresProof }: RuleTerms) {
  const when = `${formatWeekdays(cadence === 'daily' ? weekOrder() : weekdays)} by ${formatClock(dueTime)}`;
  if (focusMinutes !== null) return `${when} · ${focusMinutes} min focus`;
  return requiresProof ? `${when} · with proof` : when;
}
