import type { RuleTerms } from '@/domain/recurring';
import { clock } from '@/shared/clock/clock';
import { useCommand } from '@/shared/data/useCommand';
import { newId } from '@/shared/device/newId';

export function useChangeGroupRule(groupId: string, ruleId: string) {
  const saving = useCommand('saveRule');
  const ending = useCommand('endRule');
  return {
    /** Resolves to whether it was saved. */
    save: (terms: RuleTerms) =>
      saving.mutateAsync({ groupId, ruleId, terms, versionId: newId(), savedAt: clock.now() }).then(
        () => true,
        () => false,
      ),
    end: () => ending.mutate({ groupId, ruleId }),
    busy: saving.isPending || ending.isPending,
  };
}
