import { router } from 'expo-router';

import type { RuleTerms } from '@/domain/recurrence/rule';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { newId } from '@/shared/utils/newId';

export function useChangeRoutine(ruleId: string) {
  const enqueue = useEnqueue();
  return {
    edit: () => router.navigate(`/routines/${ruleId}/edit`),
    save: (terms: RuleTerms, shown: RuleTerms | null) =>
      enqueue({ kind: 'saveRoutine', payload: { ruleId, versionId: newId(), shown, terms } }),
    end: () => enqueue({ kind: 'endRoutine', payload: { ruleId } }),
  };
}
