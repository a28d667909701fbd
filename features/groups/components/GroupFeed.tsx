import type { Commitment } from '@/domain/commitment';
import { FeedEnd } from '@/features/feed/components/FeedEnd';
import { OutcomeCard } from '@/features/feed/components/OutcomeCard';
import { usePosts } from '@/features/feed/hooks/usePosts';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { PageList } from '@/shared/components/ui/PageList';
import { NotReadyView } from '@/shared/data/NotReadyView';
import type { LiveList } from '@/shared/data/useLive';
import { useReadingPlace } from '@/shared/data/useReadingPlace';

import { groupFeedKey } from '../hooks/useGroupHistory';

const renderPost = ({ item }: { item: Commitment }) => <OutcomeCard commitment={item} hideGroup />;

export function GroupFeed({ groupId, feed }: { groupId: string; feed: LiveList<Commitment> }) {
  const { docs, status, retry, hasMore, loadingMore, loadMore } = feed;
  const posts = usePosts(docs);
  const readingPlace = useReadingPlace(groupFeedKey(groupId));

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
