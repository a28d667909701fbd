import { isActivityEvent } from '@/domain/social/notices';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { usePeople } from '@/shared/hooks/usePeople';

import { useActivity } from '../hooks/useActivity';
import { NoticeCard } from './NoticeCard';

const TITLE = 'Activity';

export function InboxScreen() {
  const { entries, status, retry, loadMore, loadingMore } = useActivity();
  // One request for a page's people.
  usePeople(entries.flatMap(({ latest }) => (isActivityEvent(latest) ? latest.actorId : [])));

  if (entries.length > 0 || loadingMore) {
    return (
      <Page title={TITLE} scroll={false}>
        <PageList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <NoticeCard entry={item} />}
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
