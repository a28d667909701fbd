import { Tabs } from 'expo-router/js-tabs';

import { TabBar, type TabOptions } from './TabBar';

/** The navigator of the four tabs. A tab mounts when it is first opened, and then stays mounted. */
export function TabShell(options: TabOptions) {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} {...options} />} />
  );
}
