import type { RuleTerms } from '@/domain/recurring';
import { clock } from '@/shared/clock/clock';
import { newId } from '@/shared/device/newId';
import { useEnqueue } from '@/shared/queue/useQueue';

export function useChangeRoutine(ruleId: string) {
  const enqueue = useEnqueue();
  return {
    save: (terms: RuleTerms) =>
      enqueue({
        kind: 'saveRoutine',
        payload: { ruleId, version: { ...terms, id: newId(), savedAt: clock.now() } },
      }),
    end: () => enqueue({ kind: 'endRoutine', payload: { ruleId } }),
  };
}
