import type { ReactElement } from 'react';

import type { Commitment } from '@/domain/commitment';
import { CommitmentRow } from '@/features/commitments/components/CommitmentRow';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Notice } from '@/shared/components/ui/Notice';
import { PageList } from '@/shared/components/ui/PageList';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { NotReadyView } from '@/shared/data/NotReadyView';
import type { LiveList } from '@/shared/data/useLive';

import { usePeerCommitments } from '../hooks/usePeerCommitments';

function section(title: string, { docs, status, retry }: LiveList<Commitment>): ReactElement[] {
  const heading = <SectionHeading key={title} title={title} />;
  const key = `${title} ${status}`;
  if (docs.length > 0)
    return [heading, ...docs.map((one) => <CommitmentRow key={one.id} commitment={one} />)];
  if (status === 'ready') return [];
  if (status !== 'offline') return [heading, <NotReadyView key={key} status={status} retry={retry} />];
  const message = 'You’re offline. These load when you reconnect.';
  return [heading, <Notice key={key} tone="quiet" icon="cloud-offline-outline" message={message} />];
}

const NothingShared = () => (
  <EmptyView
    icon="flag-outline"
    title="Nothing shared yet"
    message="Commitments that they share with peers will appear here."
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
      getItemType={({ type }) => (type === CommitmentRow ? 'commitment' : 'other')}
      renderItem={({ item }) => item}
      ListHeaderComponent={header}
      ListEmptyComponent={NothingShared}
      loadingMore={outcomes.loadingMore}
      onEndReached={outcomes.loadMore}
    />
  );
}
