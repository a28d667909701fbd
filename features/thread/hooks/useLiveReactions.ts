import type { Commitment } from '@/domain/commitment';
import { overlayCommitments } from '@/domain/overlay';
import { usePendingActions } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

import { reactionsTo } from '../queries';
import { useThreadList } from './useThreadList';

/** The reactions themselves, which arrive sooner than their tally. The tally stands in until they do. */
export function useLiveReactions(commitment: Commitment, onServer: boolean): Commitment['reactions'] {
  const memberId = useMember().id;
  const actions = usePendingActions();
  const { docs, status } = useThreadList(reactionsTo(commitment.id), onServer, { audience: commitment });
  if (status !== 'ready') return commitment.reactions;

  const reactions = Object.fromEntries(docs.map(({ userId, emoji }) => [userId, emoji]));
  const ownReactions = actions.filter(({ kind }) => kind === 'react');
  return overlayCommitments([{ ...commitment, reactions }], ownReactions, memberId)[0]?.reactions ?? {};
}
