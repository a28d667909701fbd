import type { Commitment } from '@/domain/commitments/commitment';
import { FeedEnd, OutcomeCard } from '@/features/feed/lazy';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { PageList } from '@/shared/components/ui/PageList';
import { type LiveList, useReadingPlace } from '@/shared/hooks/useList';

const renderPost = ({ item }: { item: Commitment }) => <OutcomeCard commitment={item} hideGroup />;

export function GroupFeed({ feed }: { feed: LiveList<Commitment> }) {
  const { listKey, docs: posts, status, retry, hasMore, loadingMore, loadMore } = feed;
  const readingPlace = useReadingPlace(listKey);

  function beneathPosts() {
    if (status !== 'ready') return <NotReadyView status={status} retry={retry} />;
    if (hasMore || posts.length > 0) return <FeedEnd empty={false} hasMore={hasMore} loadMore={loadMore} />;
    return (
      <EmptyView
        icon="sparkles-outline"
        title="Nothing to cheer yet"
        message="What the group keeps and misses shows up here."
      />
    );
  }

  return (
    <PageList
      newItemsLabel="New posts"
      data={posts}
      keyExtractor={({ id }) => id}
      getItemType={({ state }) => state}
      renderItem={renderPost}
      onEndReached={loadMore}
      {...readingPlace}
      loadingMore={loadingMore}
      ListFooterComponent={beneathPosts()}
    />
  );
}
