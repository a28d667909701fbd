import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabBar, type TabCounts } from './TabBar';

// On the web a tab that was left stays in the document, where the keyboard would still reach it.
function TabScene({ children }: { children: ReactNode }) {
  return <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>{children}</View>;
}

/** The navigator of the four tabs. A tab mounts when it is first opened, and then stays mounted. */
export function TabShell({ badges }: { badges?: TabCounts }) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} badges={badges} />}
    />
  );
}
