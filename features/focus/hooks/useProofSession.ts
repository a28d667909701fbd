import { useMemo } from 'react';

import type { Commitment } from '@/domain/commitment';
import { sessionEnd } from '@/domain/completion';
import type { FocusSession } from '@/domain/focus';
import { bestProof } from '@/domain/focusTimer';
import { proofSessionsBefore } from '@/domain/queries';
import { useLiveList } from '@/shared/data/useLive';
import { useOverlaid } from '@/shared/queue/useQueue';

import { longestFinishedSessions } from '../queries';
import { SESSIONS, useSavedSessions } from './useRecentSessions';

const NEIGHBOURS = 10;

/** The finished session that proves the member's commitment, on whichever device it ran. */
export function useProofSession(commitment: Commitment): FocusSession | null {
  const { id, ownerId } = commitment;
  const saved = useSavedSessions();
  const linked = useLiveList(`focus/proof/${id}`, [longestFinishedSessions(ownerId, id)]).docs;
  // One that overlaps a session already used as proof would be refused.
  const until = Math.max(0, ...linked.map(sessionEnd));
  const spent = useLiveList(
    `focus/spent/${until}`,
    until ? [proofSessionsBefore(ownerId, until, NEIGHBOURS)] : [],
  ).docs;
  const known = useMemo(() => [...(saved ?? []), ...linked, ...spent], [saved, linked, spent]);
  return bestProof(useOverlaid(known, SESSIONS), commitment);
}
