import { relationshipTo } from '@/domain/social/relationships';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { peerRequestsList } from '@/shared/sync/queries/social';

/** Unanswered requests, in both directions. */
export const usePendingLinks = () => useList(peerRequestsList(useMember()));

export const useRelationship = (personId: string) =>
  relationshipTo(personId, useMember().access, usePendingLinks().docs);

export function useIncomingRequestCount() {
  const { id } = useMember();
  return usePendingLinks().docs.filter(({ addresseeId }) => addresseeId === id).length;
}
