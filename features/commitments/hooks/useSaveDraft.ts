import type { RuleTerms } from '@/domain/recurrence/rule';
import { dayEnd } from '@/domain/time';
import { showToast } from '@/shared/components/feedback/toast';
import { useDayAndTime } from '@/shared/hooks/useDayAndTime';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { newId } from '@/shared/utils/newId';

import type { CheckedDraft } from '../services/draft';
import { firstDue } from '../services/firstDue';

/**
 * Queues a new commitment or routine, and says where it went, unless the caller shows that itself. The function
 * resolves to false, and says why, if it could not.
 */
export function useSaveDraft({ quietly = false } = {}) {
  const { account, access, today, zone } = useMember();
  const enqueue = useEnqueue();
  const dayAndTime = useDayAndTime();

  const tell = (message: string) => !quietly && showToast(message, 'success');

  async function saveRoutine(terms: RuleTerms, savedAt: number) {
    const payload = { ruleId: newId(), versionId: newId(), shown: null, terms };
    const saved = await enqueue({ kind: 'saveRoutine', payload });
    const due = firstDue(terms, { ...account, ...access }, savedAt);
    if (saved && due) tell(`Routine saved. First due: ${dayAndTime(due)}`);
    return saved;
  }

  return async ({ repeats, terms, savedAt, reading }: CheckedDraft) => {
    if (repeats) return saveRoutine(terms, savedAt);
    const saved = await enqueue({ kind: 'create', payload: { commitmentId: newId(), terms } }, reading);
    const place = terms.deadline > dayEnd(today, zone) ? 'Home, under Upcoming' : 'Home';
    if (saved) tell(`Saved to ${place}. Due: ${dayAndTime(terms.deadline)}`);
    return saved;
  };
}
