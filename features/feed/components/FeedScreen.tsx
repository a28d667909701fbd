import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';

import type { Commitment } from '@/domain/commitments/commitment';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { LiveOnceSeen, useReadingPlace } from '@/shared/hooks/useList';
import { StillWhileHidden } from '@/shared/hooks/useOwnCommitments';

import { useFeed } from '../hooks/useFeed';
import { DueSoon } from './DueSoon';
import { FeedEnd } from './FeedEnd';
import { OutcomeCard } from './OutcomeCard';

const CENTERED = { flexGrow: 1, justifyContent: 'center' } as const;

const idOf = ({ id }: Commitment) => id;
const renderCard = ({ item }: { item: Commitment }) => <OutcomeCard commitment={item} />;
/** A row is recycled only for a card of the same build. */
const buildOf = ({ completion }: Commitment) =>
  completion?.photo ? 'photo' : completion?.caption ? 'caption' : 'compact';

function Posts() {
  const { listKey, outcomes, status, retry, hasMore, loadingMore, loadMore } = useFeed();
  const readingPlace = useReadingPlace(listKey);
  const list = useRef<FlashListRef<Commitment>>(null);
  useScrollToTop(list);
  const empty = outcomes.length === 0;

  return (
    <PageList
      ref={list}
      newItemsLabel="New posts"
      data={outcomes}
      keyExtractor={idOf}
      getItemType={buildOf}
      renderItem={renderCard}
      onEndReached={loadMore}
      {...readingPlace}
      loading={status === 'loading'}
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
  );
}

export const FeedScreen = () => (
  <Page title="Feed" header="tab" scroll={false}>
    <LiveOnceSeen>
      <StillWhileHidden>
        <Posts />
      </StillWhileHidden>
    </LiveOnceSeen>
  </Page>
);
