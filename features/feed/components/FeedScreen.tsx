import { router } from 'expo-router';

import type { Commitment } from '@/domain/commitment';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { Text } from '@/shared/components/ui/Text';
import { NotReadyView } from '@/shared/data/NotReadyView';
import { useOnline } from '@/shared/device/connection';
import { useMember } from '@/shared/session/MemberProvider';

import { useFeed } from '../hooks/useFeed';
import { DueSoon } from './DueSoon';
import { OutcomeCard } from './OutcomeCard';

const idOf = ({ id }: Commitment) => id;
const renderCard = ({ item }: { item: Commitment }) => <OutcomeCard commitment={item} />;
/** A row is recycled only for a card of the same build. */
const buildOf = ({ state, completion }: Commitment) => (completion?.photo ? 'photo' : state);

/** What follows the last card, or stands in for the cards when there are none. */
function FeedEnd({ empty, hasMore }: { empty: boolean; hasMore: boolean }) {
  const { peerIds, groupIds } = useMember().access;
  const online = useOnline();

  if (hasMore && online) return null;
  if (!hasMore && peerIds.length === 0 && (empty || groupIds.length === 0)) {
    return (
      <EmptyView
        icon="people-outline"
        title="Add peers to see their progress."
        message="What your friends keep and miss shows up here, ready for a cheer."
        action={{ label: 'Find peers', icon: 'search', onPress: () => router.navigate('/peers') }}
      />
    );
  }
  if (!hasMore && empty) {
    return (
      <EmptyView
        icon="sparkles-outline"
        title="Nothing to cheer yet"
        message="When you or a peer keeps or misses a commitment, it shows up here. You could go first."
        action={{ label: 'New commitment', icon: 'add', onPress: () => router.push('/commitments/new') }}
      />
    );
  }
  return (
    <Text variant="caption" tone="quiet" className="pt-6 text-center">
      {hasMore ? 'Older posts will load when you reconnect.' : 'That’s everything so far.'}
    </Text>
  );
}

export function FeedScreen() {
  const { outcomes, status, retry, hasMore, loadingMore, loadMore } = useFeed();

  return (
    <Page title="Feed" header="tab" scroll={false}>
      <PageList
        data={outcomes}
        keyExtractor={idOf}
        getItemType={buildOf}
        renderItem={renderCard}
        onEndReached={loadMore}
        loadingMore={loadingMore}
        ListHeaderComponent={DueSoon}
        // It is often empty, and brings its own margin when it is not.
        ListHeaderComponentStyle={null}
        ListFooterComponent={
          status === 'ready' ? (
            <FeedEnd empty={outcomes.length === 0} hasMore={hasMore} />
          ) : (
            <NotReadyView status={status} retry={retry} />
          )
        }
      />
    </Page>
  );
}
