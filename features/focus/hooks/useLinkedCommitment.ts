import { useCommitments } from '@/shared/data/useCommitments';
import { useSync } from '@/shared/session/MemberProvider';

import { linkedCommitments } from '../queries';

/** One of the member's own commitments, if a session names one. */
export function useLinkedCommitment(id: string | null) {
  const { memberId } = useSync();
  const { docs, status } = useCommitments(`focus/link/${id}`, id ? [linkedCommitments(memberId, [id])] : []);
  return { commitment: docs[0], loading: id !== null && !docs[0] && status === 'loading' };
}
