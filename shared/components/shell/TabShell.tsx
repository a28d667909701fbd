import { Tabs } from 'expo-router/js-tabs';

import { TabBar, type TabCounts } from './TabBar';

/** The navigator of the four tabs. A tab mounts when it is first opened, and then stays mounted. */
export function TabShell({ badges }: { badges?: TabCounts }) {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} badges={badges} />} />
  );
}
