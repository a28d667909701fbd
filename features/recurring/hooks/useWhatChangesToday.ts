import type { RecurringRule } from '@/domain/recurring';
import { inFirstHour } from '@/domain/ruleChanges';
import { useClock } from '@/shared/clock/clock';

/** What an edit of the rule would do to today's occurrences, in a sentence. */
export const useWhatChangesToday = (rule: RecurringRule | undefined) =>
  useClock((now) =>
    rule && inFirstHour(rule, now)
      ? 'In this first hour, a new title or note reaches today’s too.'
      : 'What is due today stays as it is.',
  );
