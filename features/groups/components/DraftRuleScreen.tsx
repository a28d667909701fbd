import { router } from 'expo-router';

import type { RuleTerms } from '@/domain/recurrence/rule';
import { RuleForm } from '@/features/commitments/lazy';
import { newId } from '@/shared/utils/newId';

import { putDraftRule, useDraftRules } from '../hooks/useDraftRules';

/** Writes a rule of the group that is being made. */
export function DraftRuleScreen({ ruleId }: { ruleId: unknown }) {
  const draft = useDraftRules().rules.find((rule) => rule.ruleId === ruleId);

  async function save(terms: RuleTerms) {
    putDraftRule({ ruleId: newId(), versionId: newId(), ...draft, terms });
    return true;
  }

  return (
    <RuleForm
      forGroup
      title="Group commitment"
      terms={draft?.terms}
      hint="The due time is on each member’s own clock."
      save={save}
      moveOn={() => router.dismissTo('/groups/new')}
    />
  );
}
