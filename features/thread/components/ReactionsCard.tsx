import type { Commitment } from '@/domain/commitment';
import { Card } from '@/shared/components/ui/Card';
import { useMember } from '@/shared/session/MemberProvider';

import { useLiveReactions } from '../hooks/useLiveReactions';
import { reactorsSeenBy } from '../reactions';
import { ReactionPills } from './ReactionPills';
import { Reactors } from './Reactors';

export function ReactionsCard({ commitment, onServer }: { commitment: Commitment; onServer: boolean }) {
  const reactions = useLiveReactions(commitment, onServer);
  const reactors = reactorsSeenBy(useMember().access, reactions);

  return (
    <Card role="group" aria-label="Reactions" className="py-2">
      <ReactionPills commitment={{ ...commitment, reactions }} />
      {reactors.length > 0 && <Reactors reactors={reactors} />}
    </Card>
  );
}
