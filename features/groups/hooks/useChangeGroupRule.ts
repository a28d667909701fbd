import { router } from 'expo-router';

import type { RuleTerms } from '@/domain/recurrence/rule';
import { useCommand } from '@/shared/hooks/useCommand';
import { newId } from '@/shared/utils/newId';

export function useChangeGroupRule(groupId: string, ruleId: string) {
  const saving = useCommand('saveRule');
  const ending = useCommand('endRule');
  return {
    edit: () => router.navigate(`/groups/${groupId}/rules/${ruleId}/edit`),
    /** Resolves to whether it was saved. */
    save: (terms: RuleTerms, shown: RuleTerms | null) =>
      saving.mutateAsync({ groupId, ruleId, terms, versionId: newId(), shown }).then(
        () => true,
        () => false,
      ),
    end: () => ending.mutate({ groupId, ruleId }),
    busy: saving.isPending || ending.isPending,
  };
}
