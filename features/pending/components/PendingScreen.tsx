import { Callout } from '@/shared/components/ui/Callout';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useRefusedActions, useWaitingActions } from '@/shared/hooks/useQueue';
import { useSyncTrouble } from '@/shared/hooks/useSyncTrouble';
import { HOW_TO_UPDATE } from '@/shared/services/updates/keepAppOnDevice';
import { isRefused, type QueuedAction } from '@/shared/sync/queue/queuedAction';

import { NotSentCard } from './NotSentCard';
import { PendingCard } from './PendingCard';

const TITLE = 'Pending actions';

const CALLOUTS = {
  offline: {
    tone: 'quiet',
    icon: 'phone-portrait-outline',
    message: 'These are saved on this device, and go out in this order when you reconnect.',
  },
  slow: { tone: 'quiet', icon: 'cloud-upload-outline', message: 'These are going out now, in this order.' },
  failing: {
    tone: 'quiet',
    message: 'Something isn’t getting through. Upheld keeps trying, and sends whatever doesn’t depend on it.',
  },
  outdated: {
    tone: 'calm',
    icon: 'sparkles-outline',
    title: 'Update Upheld',
    message: `This version can no longer sync. ${HOW_TO_UPDATE} What you do is saved on this device, and goes out once you have.`,
  },
} as const;

type ListRow = QueuedAction | 'notSent' | 'waiting' | 'notice';

export function PendingScreen() {
  const waiting = useWaitingActions();
  const refused = useRefusedActions();
  const trouble = useSyncTrouble();

  const rows: ListRow[] = [];
  if (refused.length > 0) rows.push('notSent', ...refused);
  if (refused.length > 0 && waiting.length > 0) rows.push('waiting');
  if (waiting.length > 0 || trouble === 'outdated') rows.push('notice', ...waiting);

  if (rows.length === 0) {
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

  function renderRow(row: ListRow) {
    if (row === 'notSent') return <SectionHeading title="Not sent" detail="Kept until you dismiss them" />;
    if (row === 'waiting') return <SectionHeading title="Waiting" />;
    if (row === 'notice') return <Callout {...CALLOUTS[trouble ?? 'slow']} />;
    if (isRefused(row)) return <NotSentCard key={row.id} action={row} />;
    return (
      <PendingCard action={row} trouble={trouble === 'slow' || trouble === 'failing' ? trouble : undefined} />
    );
  }

  return (
    <Page title={TITLE} scroll={false}>
      <PageList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        renderItem={({ item }) => renderRow(item)}
      />
    </Page>
  );
}
