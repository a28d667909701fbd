import { type Href, router } from 'expo-router';

import { roomForRuleRefusal } from '@/domain/recurring';
import { useRules } from '@/shared/data/useRules';
import { showToast } from '@/shared/feedback/toast';

/** A group's rules or, with no group, the member's routines: those not ended, oldest first. */
export function useHeldRules(groupId: string | null) {
  const { docs, status, retry } = useRules();
  const held = docs.filter((rule) => rule.groupId === groupId);

  return {
    rules: held.filter(({ endedAt }) => endedAt === null).sort((a, b) => a.createdAt - b.createdAt),
    status,
    retry,
    /** Opens the form for another, or says why there is no room before anything is typed. */
    addAt(form: Href) {
      const refusal = roomForRuleRefusal(held, groupId);
      if (refusal) showToast(refusal.message, 'error');
      else router.navigate(form);
    },
  };
}
