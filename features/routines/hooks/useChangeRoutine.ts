import type { RuleTerms } from '@/domain/recurring';
import { newId } from '@/shared/device/newId';
import { useEnqueue } from '@/shared/queue/useQueue';

export function useChangeRoutine(ruleId: string) {
  const enqueue = useEnqueue();
  return {
    save: (terms: RuleTerms, shown: RuleTerms | null) =>
      enqueue({ kind: 'saveRoutine', payload: { ruleId, versionId: newId(), shown, terms } }),
    end: () => enqueue({ kind: 'endRoutine', payload: { ruleId } }),
  };
}
