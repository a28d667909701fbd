import { useCommitments } from '@/shared/hooks/useCommitments';
import { useMember } from '@/shared/hooks/useMember';
import { linkedCommitmentList } from '@/shared/sync/queries/focus';

/** One of the member's own commitments, if a session names one. */
export function useLinkedCommitment(id: string | null) {
  const { docs, status } = useCommitments(linkedCommitmentList(useMember(), id));
  return { commitment: docs[0], loading: id !== null && !docs[0] && status === 'loading' };
}
