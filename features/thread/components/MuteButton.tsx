import { useMemo } from 'react';

import type { Commitment } from '@/domain/commitments/commitment';
import { paths } from '@/domain/store/paths';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { useDocument } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue, useOverlaid } from '@/shared/hooks/useQueue';
import { commentsList } from '@/shared/sync/queries/posts';

function useIsMuted(commitment: Commitment) {
  const member = useMember();
  const mutes = useMemo(() => ({ from: paths.mutes(commitment.id) }), [commitment.id]);
  const { keep, audience } = commentsList(member, commitment);
  const { doc } = useDocument(mutes.from.doc(member.id), { keep, audience });
  return useOverlaid(doc ? [doc] : [], mutes).length > 0;
}

export function MuteButton({ commitment }: { commitment: Commitment }) {
  const enqueue = useEnqueue();
  const muted = useIsMuted(commitment);
  const label = muted ? 'Unmute' : 'Mute';

  async function toggle() {
    const stored = await enqueue({ kind: 'mute', payload: { post: commitment, muted: !muted } });
    if (stored) showToast(`You ${muted ? 'will' : 'won’t'} be told of new comments here.`);
  }

  return (
    <Button
      compact
      variant="quiet"
      icon={muted ? 'notifications-outline' : 'notifications-off-outline'}
      label={label}
      accessibilityLabel={`${label} these comments`}
      onPress={toggle}
      className="-mr-3 mt-2"
    />
  );
}
