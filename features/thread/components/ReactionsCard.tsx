import type { Commitment } from '@/domain/commitment';
import { Card } from '@/shared/components/ui/Card';
import { useMember } from '@/shared/session/MemberProvider';

import { useIsThreadOpen } from '../hooks/useIsThreadOpen';
import { reactorsSeenBy } from '../reactions';
import { ReactionPills } from './ReactionPills';
import { Reactors } from './Reactors';

export function ReactionsCard({ commitment }: { commitment: Commitment }) {
  const reactors = reactorsSeenBy(useMember().access, commitment.reactions);
  const isOpen = useIsThreadOpen(commitment);
  if (!isOpen && reactors.length === 0) return null;

  return (
    <Card role="group" aria-label="Reactions" className="py-2">
      <ReactionPills commitment={commitment} />
      {reactors.length > 0 && <Reactors reactors={reactors} />}
    </Card>
  );
}
