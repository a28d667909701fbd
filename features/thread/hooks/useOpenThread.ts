import { router } from 'expo-router';

import type { Commitment } from '@/domain/commitments/commitment';
import { useSteadyHandler } from '@/shared/components/ui/useSteadyHandler';
import { useReadAhead } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { commentsList } from '@/shared/sync/queries/posts';

/** The function opens a post's page. The request for its comments leaves first, and is answered as that is drawn. */
export function useOpenThread(commitment: Commitment) {
  const member = useMember();
  const readAhead = useReadAhead();
  return useSteadyHandler(() => {
    if (commitment.commentCount > 0) readAhead(commentsList(member, commitment));
    requestAnimationFrame(() => router.navigate(`/commitments/${commitment.id}`));
  });
}
