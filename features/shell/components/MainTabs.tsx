import { Tabs } from 'expo-router/js-tabs';

import { useSeats } from '@/features/groups';
import { useIncomingRequestCount } from '@/features/peers';
import { useReadAhead } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { feedList } from '@/shared/sync/queries/posts';

import { TabBar, type TabOptions } from './TabBar';

function useGroupNewsCount() {
  const { invitations, withNewResult } = useSeats();
  return invitations.length + withNewResult.length;
}

/** The navigator of the four tabs. A tab mounts when it is first opened, and then stays mounted. */
function TabShell(options: TabOptions) {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} {...options} />} />
  );
}

export function MainTabs() {
  const badges = { peers: useIncomingRequestCount(), groups: useGroupNewsCount() };
  const feed = feedList(useMember());
  const readAhead = useReadAhead();
  return <TabShell badges={badges} drawAhead="feed" onTouch={(name) => name === 'feed' && readAhead(feed)} />;
}
