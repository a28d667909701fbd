import { isHappening } from '@/domain/notices';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { NotReadyView } from '@/shared/data/NotReadyView';
import { usePeople } from '@/shared/people/usePeople';

import { useActivity } from '../hooks/useActivity';
import { NoticeCard } from './NoticeCard';

const TITLE = 'Activity';

export function InboxScreen() {
  const { notices, newAfter, status, retry, loadMore, loadingMore } = useActivity();
  const people = usePeople(notices.filter(isHappening).map(({ actorId }) => actorId));

  if (notices.length > 0) {
    return (
      <Page title={TITLE} scroll={false}>
        <PageList
          data={notices}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <NoticeCard
              notice={item}
              actor={isHappening(item) ? people.get(item.actorId) : undefined}
              isNew={isHappening(item) && item.createdAt > newAfter}
            />
          )}
          onEndReached={loadMore}
          loadingMore={loadingMore}
        />
      </Page>
    );
  }
  return (
    <Page title={TITLE} centered={status !== 'loading'}>
      {status === 'ready' ? (
        <EmptyView
          icon="notifications-outline"
          title="All quiet"
          message="Reactions, comments, nudges, requests and invitations show up here, along with your reminders."
        />
      ) : (
        <NotReadyView status={status} retry={retry} />
      )}
    </Page>
  );
}
