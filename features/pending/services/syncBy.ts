import type { Action } from '@/domain/actions';
import { EDIT_WINDOW, MIN_DEADLINE_LEAD, SYNC_WINDOW } from '@/domain/limits';

/** The moment after which the server would refuse the action as late. Null if it can wait for ever. */
export function syncBy({ kind, payload }: Action): number | null {
  switch (kind) {
    case 'complete':
      return Math.max(payload.commitment.deadline, payload.completion.completedAt + SYNC_WINDOW);
    case 'delete':
      return payload.commitment.deadline;
    case 'edit': {
      const { commitment, changes } = payload;
      const noteOnly = Object.keys(changes).every((name) => name === 'note');
      return Math.min(
        commitment.deadline,
        noteOnly ? Infinity : commitment.createdAt + EDIT_WINDOW,
        (changes.deadline ?? Infinity) - MIN_DEADLINE_LEAD,
      );
    }
    default:
      return null;
  }
}
