import { type Intent, subjectOf } from '@/domain/actions';
import { proofRefusal } from '@/domain/commitments/commitment';
import type { RefusalCode } from '@/domain/input/refusals';
import type { Queue } from '@/shared/sync/queue/openQueue';
import type { QueuedAction, RefusedAction } from '@/shared/sync/queue/queuedAction';

/** The same completion with no photo, if it has one and would stand without it. */
export function withoutPhoto({ kind, payload }: Intent): Intent | null {
  if (kind !== 'complete' || !payload.photo) return null;
  const proof = { hasPhoto: false, sessionMinutes: payload.session?.plannedMinutes ?? null };
  return proofRefusal(payload.commitment, proof) ? null : { kind, payload: { ...payload, photo: null } };
}

/** What goes with a new commitment when that is discarded. */
export const dependentsOf = (action: QueuedAction, waiting: QueuedAction[], memberId: string) =>
  action.kind === 'create'
    ? waiting.filter(
        (other) => other !== action && subjectOf(other, memberId) === subjectOf(action, memberId),
      )
    : [];

/** Refusals whose cause can go away. */
const PASSING: RefusalCode[] = [
  'quota-reached',
  'too-many-routines',
  'commitment-gone',
  'thread-closed',
  'proof-missing',
];

export const couldWorkNow = (action: RefusedAction, queue: Queue) =>
  PASSING.includes(action.verdict.code) && !queue.preview(action).refusal;
