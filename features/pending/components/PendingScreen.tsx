import { useHeadAction, useSyncTrouble } from '@/features/commitments/hooks/useSyncTrouble';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Notice } from '@/shared/components/ui/Notice';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { useWaitingActions } from '@/shared/queue/useQueue';

import { PendingCard } from './PendingCard';

const TITLE = 'Pending actions';

const NOTICES = {
  offline: {
    tone: 'quiet',
    icon: 'phone-portrait-outline',
    message: 'These are saved on this device, and go out in this order when you reconnect.',
  },
  slow: { tone: 'quiet', icon: 'cloud-upload-outline', message: 'These are going out now, in this order.' },
  failing: {
    tone: 'quiet',
    message: 'The first one isn’t getting through. Upheld keeps trying, and any others wait their turn.',
  },
} as const;

export function PendingScreen() {
  const waiting = useWaitingActions();
  const head = useHeadAction();
  const trouble = useSyncTrouble();

  if (waiting.length === 0) {
    return (
      <Page title={TITLE} centered>
        <EmptyView
          icon="cloud-done-outline"
          tone="done"
          title="Everything is synced"
          message="What you do offline waits here until you reconnect."
        />
      </Page>
    );
  }

  const failing = trouble === 'failing' ? head : undefined;
  // A change of settings is listed only when it is what holds up the rest.
  const actions = failing && !waiting.includes(failing) ? [failing, ...waiting] : waiting;

  return (
    <Page title={TITLE} scroll={false}>
      <PageList
        data={actions}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<Notice {...NOTICES[trouble ?? 'slow']} />}
        renderItem={({ item }) => <PendingCard action={item} failing={item === failing} />}
      />
    </Page>
  );
}
