import { openCommitment } from '@/domain/commitment';
import { roomForRuleRefusal, type RuleTerms } from '@/domain/recurring';
import { useRules } from '@/shared/data/useRules';
import { newId } from '@/shared/device/newId';
import { showToast } from '@/shared/feedback/toast';
import { useEnqueue } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

import type { CheckedDraft } from '../services/draft';
import { firstDue } from '../services/firstDue';
import { useDayAndTime } from './useDayAndTime';

/** Queues a new commitment or routine. The function resolves to false, and says why, if it could not. */
export function useSaveDraft() {
  const { id: ownerId, account, access } = useMember();
  const routines = useRules().docs.filter(({ groupId }) => groupId === null);
  const enqueue = useEnqueue();
  const dayAndTime = useDayAndTime();

  async function saveRoutine(terms: RuleTerms, savedAt: number) {
    const refusal = roomForRuleRefusal(routines, null);
    if (refusal) {
      showToast(refusal.message, 'error');
      return false;
    }
    const version = { ...terms, id: newId(), savedAt };
    const saved = await enqueue({ kind: 'saveRoutine', payload: { ruleId: newId(), version } });
    const due = firstDue(terms, { ...account, ...access }, savedAt);
    // One that begins on a later day has no row on Home yet to show that it was saved.
    if (saved && due) showToast(`Routine saved. First due: ${dayAndTime(due)}`, 'success');
    return saved;
  }

  return ({ repeats, terms, savedAt }: CheckedDraft) => {
    if (repeats) return saveRoutine(terms, savedAt);
    const commitment = openCommitment({ ...terms, id: newId(), ownerId, createdAt: savedAt });
    return enqueue({ kind: 'create', payload: { commitment } });
  };
}
