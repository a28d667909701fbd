import { type Action, commitmentIdOf, type PendingAction } from '@/domain/actions';
import { proofRefusal } from '@/domain/completion';

/** The same completion with no photo, if it has one and would stand without it. */
export function withoutPhoto({ kind, payload }: Action): Action | null {
  if (kind !== 'complete' || !payload.completion.photo) return null;
  const { commitment, completion } = payload;
  if (proofRefusal(commitment, { hasPhoto: false, sessionMinutes: completion.focusMinutes })) return null;
  return { kind, payload: { commitment, completion: { ...completion, photo: null } } };
}

/** The waiting actions that could only be refused once this one is discarded. */
export const dependentsOf = (action: PendingAction, waiting: PendingAction[]) =>
  action.kind === 'create'
    ? waiting.filter((other) => other.id !== action.id && commitmentIdOf(other) === commitmentIdOf(action))
    : [];
