import type { RuleTerms } from '@/domain/recurrence/rule';
import { showToast } from '@/shared/components/feedback/toast';
import { useDayAndTime } from '@/shared/hooks/useDayAndTime';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { newId } from '@/shared/utils/newId';

import type { CheckedDraft } from '../services/draft';
import { firstDue } from '../services/firstDue';

/** Queues a new commitment or routine. The function resolves to false, and says why, if it could not. */
export function useSaveDraft() {
  const { account, access } = useMember();
  const enqueue = useEnqueue();
  const dayAndTime = useDayAndTime();

  async function saveRoutine(terms: RuleTerms, savedAt: number) {
    const payload = { ruleId: newId(), versionId: newId(), shown: null, terms };
    const saved = await enqueue({ kind: 'saveRoutine', payload });
    const due = firstDue(terms, { ...account, ...access }, savedAt);
    // One that begins on a later day has no row on Home yet to show that it was saved.
    if (saved && due) showToast(`Routine saved. First due: ${dayAndTime(due)}`, 'success');
    return saved;
  }

  return ({ repeats, terms, savedAt, reading }: CheckedDraft) => {
    if (repeats) return saveRoutine(terms, savedAt);
    return enqueue({ kind: 'create', payload: { commitmentId: newId(), terms } }, reading);
  };
}
