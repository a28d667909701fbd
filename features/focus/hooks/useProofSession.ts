import { useMemo } from 'react';

import type { Commitment } from '@/domain/commitments/commitment';
import { type FocusSession, sessionEnd } from '@/domain/commitments/focus';
import { bestProof } from '@/domain/commitments/focusTimer';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { useOverlaid } from '@/shared/hooks/useQueue';
import { proofCandidatesList, spentSessionsList } from '@/shared/sync/queries/focus';

import { SESSIONS, useSavedSessions } from './useRecentSessions';

/** The finished session that proves the member's commitment, on whichever device it ran. */
export function useProofSession(commitment: Commitment): FocusSession | null {
  const member = useMember();
  const saved = useSavedSessions();
  const linked = useList(proofCandidatesList(member, commitment.id)).docs;
  // One that overlaps a session already used as proof would be refused.
  const spent = useList(spentSessionsList(member, Math.max(0, ...linked.map(sessionEnd)))).docs;
  const known = useMemo(() => [...(saved ?? []), ...linked, ...spent], [saved, linked, spent]);
  return bestProof(useOverlaid(known, SESSIONS), commitment);
}
