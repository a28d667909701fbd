import { type Cadence, cadenceOf, type RuleTerms } from '@/domain/recurrence/rule';
import { formatClock } from '@/shared/utils/format/dates';
import { formatWeekdays } from '@/shared/utils/format/weekdays';

function describeCadence(schedule: Cadence, time: string): string {
  switch (schedule.cadence) {
    case 'daily':
      return `Every day by ${time}`;
    case 'weekly':
      return `${formatWeekdays(schedule.weekdays)} by ${time}`;
    case 'target':
      return `${schedule.timesAWeek === 1 ? 'Once' : `${schedule.timesAWeek} times`} a week, by Sunday ${time}`;
  }
}

/** "Weekdays by 21:00 · 25 min focus". */
export function describeSchedule(terms: RuleTerms) {
  const when = describeCadence(cadenceOf(terms), formatClock(terms.dueTime));
  if (terms.focusMinutes !== null) return `${when} · ${terms.focusMinutes} min focus`;
  return terms.requiresProof ? `${when} · with proof` : when;
}
