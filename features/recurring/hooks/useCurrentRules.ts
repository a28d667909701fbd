import { type Href, router } from 'expo-router';

import { inFirstHour } from '@/domain/actions/ruleChanges';
import { currentRules, type RecurringRule, roomForRuleRefusal } from '@/domain/recurrence/rule';
import { showToast } from '@/shared/components/feedback/toast';
import { useClock } from '@/shared/hooks/useClock';
import { useRules } from '@/shared/hooks/useRules';

/** A group's rules or, with no group, the member's routines: those not ended, oldest first. */
export function useCurrentRules(groupId: string | null) {
  const { docs, status, retry } = useRules();
  const stored = docs.filter((rule) => rule.groupId === groupId);

  return {
    rules: currentRules(stored),
    status,
    retry,
    /** Opens the form for another, or says why there is no room before anything is typed. */
    addAt(form: Href) {
      const refusal = roomForRuleRefusal(stored, groupId);
      if (refusal) showToast(refusal.message, 'error');
      else router.navigate(form);
    },
  };
}

/** What an edit of the rule would do to today's occurrences, in a sentence. */
export const useWhatChangesToday = (rule: RecurringRule | undefined) =>
  useClock((now) =>
    rule && inFirstHour(rule, now)
      ? 'In this first hour, a new title or note reaches today’s too.'
      : 'What is due today stays as it is.',
  );
