import type { Commitment } from '@/domain/commitment';
import type { FocusSession } from '@/domain/focus';
import { bestProof, overlaySessions } from '@/domain/focusTimer';
import { useLiveList } from '@/shared/data/useLive';
import { usePendingActions } from '@/shared/queue/useQueue';

import { longestFinishedSessions } from '../queries';
import { useSavedSessions } from './useRecentSessions';

/** The finished session that proves the member's commitment, on whichever device it ran. */
export function useProofSession(commitment: Commitment): FocusSession | null {
  const { id, ownerId } = commitment;
  const { docs, status } = useLiveList(`focus/proof/${id}`, [longestFinishedSessions(ownerId, id)]);
  const saved = useSavedSessions() ?? [];
  return bestProof(overlaySessions(status === 'ready' ? docs : saved, usePendingActions()), commitment);
}
