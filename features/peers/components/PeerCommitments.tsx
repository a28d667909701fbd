import { type ReactElement, useMemo } from 'react';

import type { Commitment } from '@/domain/commitments/commitment';
import { selectLocally } from '@/domain/store/query';
import { CommitmentRow } from '@/features/commitments';
import { FocusingFriends } from '@/features/focus/lazy';
import { NudgeButton } from '@/features/thread/lazy';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { PageList } from '@/shared/components/ui/PageList';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { type LiveList, useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { useAsShown } from '@/shared/hooks/useOwnCommitments';
import { peerOpenList, peerOutcomesList } from '@/shared/sync/queries/posts';

/** What a peer or group mate shares. Both lists draw on one pool, so an item crosses over at its deadline. */
function usePeerCommitments(peerId: string) {
  const member = useMember();
  const [openList, outcomesList] = [peerOpenList(member, peerId), peerOutcomesList(member, peerId)];
  const open = useList(openList);
  const outcomes = useList(outcomesList);
  const all = useAsShown(useMemo(() => [...open.docs, ...outcomes.docs], [open.docs, outcomes.docs]));

  return {
    open: { ...open, docs: selectLocally(all, openList.queries) },
    outcomes: { ...outcomes, docs: selectLocally(all, outcomesList.queries) },
  };
}

const FriendsRow = ({ commitment }: { commitment: Commitment }) => (
  <CommitmentRow
    commitment={commitment}
    trailing={<NudgeButton compact commitment={commitment} className="my-2 mr-3 self-center" />}
  />
);

function section(title: string, { docs, status, retry }: LiveList<Commitment>): ReactElement[] {
  const heading = <SectionHeading key={title} title={title} />;
  const key = `${title} ${status}`;
  if (docs.length > 0) return [heading, ...docs.map((one) => <FriendsRow key={one.id} commitment={one} />)];
  if (status === 'ready') return [];
  if (status !== 'offline') return [heading, <NotReadyView key={key} status={status} retry={retry} />];
  const message = 'You’re offline. These load when you reconnect.';
  return [heading, <Callout key={key} tone="quiet" icon="cloud-offline-outline" message={message} />];
}

const NothingShared = () => (
  <EmptyView
    icon="flag-outline"
    title="Nothing shared yet"
    message="Commitments that they share with you will appear here."
  />
);

export function PeerCommitments({ peerId, header }: { peerId: string; header: ReactElement }) {
  const { open, outcomes } = usePeerCommitments(peerId);
  const moreOpen = (
    <Button
      key="more"
      compact
      variant="quiet"
      label="Show more"
      busy={open.loadingMore}
      onPress={open.loadMore}
    />
  );

  return (
    <PageList
      data={[...section('Open', open), ...(open.hasMore ? [moreOpen] : []), ...section('Outcomes', outcomes)]}
      keyExtractor={({ key }) => String(key)}
      getItemType={({ type }) => (type === FriendsRow ? 'commitment' : 'other')}
      renderItem={({ item }) => item}
      ListHeaderComponent={
        <>
          {header}
          <FocusingFriends among={open.docs} className="mt-3" />
        </>
      }
      ListEmptyComponent={NothingShared}
      loadingMore={outcomes.loadingMore}
      onEndReached={outcomes.loadMore}
    />
  );
}
