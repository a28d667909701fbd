import { router } from 'expo-router';
import { useState } from 'react';

import type { Group } from '@/domain/groups/group';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Page } from '@/shared/components/ui/Page';
import { Segmented } from '@/shared/components/ui/Segmented';
import { plural } from '@/shared/utils/format/words';

import { useGroupHistory } from '../hooks/useGroupHistory';
import { GroupFeed } from './GroupFeed';
import { GroupGate } from './GroupGate';
import { GroupToday } from './GroupToday';
import { NewPodium } from './Podium';
import { Ranking } from './Ranking';

const VIEWS = (['Today', 'Feed', 'Leaderboard'] as const).map((label) => ({ value: label, label }));

function GroupPage({ group }: { group: Group }) {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('Today');
  // Asked for here, so that one visit saves all three views for offline.
  const { feed, standings } = useGroupHistory(group);
  const members = plural(group.memberIds.length, 'member');
  const invited = group.seatIds.length - group.memberIds.length;

  return (
    <Page
      title={group.name}
      subtitle={invited > 0 ? `${members} · ${invited} invited` : members}
      scroll={false}
      actions={
        <IconButton
          variant="card"
          icon="options-outline"
          label="Group settings"
          onPress={() => router.navigate(`/groups/${group.id}/edit`)}
        />
      }
    >
      <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'Today' && <GroupToday group={group} />}
      {view === 'Feed' && <GroupFeed feed={feed} />}
      {view === 'Leaderboard' && <Ranking group={group} standings={standings} />}
      <NewPodium group={group} />
    </Page>
  );
}

export const GroupScreen = ({ id }: { id: unknown }) => (
  <GroupGate id={id}>{(group) => <GroupPage key={group.id} group={group} />}</GroupGate>
);
