import type { Commitment } from '@/domain/commitment';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { LiveOnceSeen } from '@/shared/data/LiveOnceSeen';
import { NotReadyView } from '@/shared/data/NotReadyView';
import { useReadingPlace } from '@/shared/data/useReadingPlace';

import { useFeed } from '../hooks/useFeed';
import { FEED_KEY } from '../sources';
import { DueSoon } from './DueSoon';
import { FeedEnd } from './FeedEnd';
import { OutcomeCard } from './OutcomeCard';

const CENTERED = { flexGrow: 1, justifyContent: 'center' } as const;

const idOf = ({ id }: Commitment) => id;
const renderCard = ({ item }: { item: Commitment }) => <OutcomeCard commitment={item} />;
/** A row is recycled only for a card of the same build. */
const buildOf = ({ state, completion }: Commitment) => (completion?.photo ? 'photo' : state);

function FeedPage() {
  const { outcomes, status, retry, hasMore, loadingMore, loadMore } = useFeed();
  const readingPlace = useReadingPlace(FEED_KEY);
  const empty = outcomes.length === 0;

  return (
    <Page title="Feed" header="tab" scroll={false}>
      <PageList
        data={outcomes}
        keyExtractor={idOf}
        getItemType={buildOf}
        renderItem={renderCard}
        onEndReached={loadMore}
        {...readingPlace}
        loadingMore={loadingMore}
        ListHeaderComponent={DueSoon}
        // It is often empty, and brings its own margin when it is not.
        ListHeaderComponentStyle={null}
        ListFooterComponentStyle={empty && status !== 'loading' && CENTERED}
        ListFooterComponent={
          status === 'ready' ? (
            <FeedEnd empty={empty} hasMore={hasMore} loadMore={loadMore} />
          ) : (
            <NotReadyView status={status} retry={retry} />
          )
        }
      />
    </Page>
  );
}

export const FeedScreen = () => (
  <LiveOnceSeen>
    <FeedPage />
  </LiveOnceSeen>
);
