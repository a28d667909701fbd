import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

import { CountDot, labelWithCount } from '@/shared/components/ui/CountDot';
import { Icon } from '@/shared/components/ui/Icon';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useKeyboardOpen } from '@/shared/components/ui/useKeyboardOpen';

const TABS = [
  { name: 'index', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { name: 'feed', label: 'Feed', icon: 'albums-outline', activeIcon: 'albums' },
  { name: 'peers', label: 'Peers', icon: 'people-outline', activeIcon: 'people' },
  { name: 'groups', label: 'Groups', icon: 'trophy-outline', activeIcon: 'trophy' },
] as const;

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** By then the first tab has drawn, and is still being read. */
const DRAW_AHEAD_AFTER_MS = 1000;

type TabName = (typeof TABS)[number]['name'];

export type TabOptions = {
  badges?: Partial<Record<TabName, number>>;
  /** This tab mounts out of sight, so that its first opening takes no longer than a return to it. */
  drawAhead?: TabName;
};

export function TabBar({ state, navigation, insets, badges, drawAhead }: BottomTabBarProps & TabOptions) {
  const preload = useEffectEvent((name: TabName) => {
    if (state.routes[state.index]?.name !== name) navigation.preload(name);
  });
  useEffect(() => {
    const timer = drawAhead && setTimeout(() => preload(drawAhead), DRAW_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [drawAhead]);

  if (useKeyboardOpen()) return null;

  return (
    <View role="navigation" className="border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="page-column flex-row px-2">
        {TABS.map(({ name, label, icon, activeIcon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route) return null;
          const active = route === state.routes[state.index];
          const tone = active ? 'flame' : 'quiet';
          return (
            <Tappable
              key={name}
              role={TAB_ROLE}
              aria-selected={active}
              aria-label={labelWithCount(label, badges?.[name])}
              className="ring-inside flex-1 items-center gap-0.5 rounded-2xl pb-1.5 pt-2"
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!active) navigation.navigate(name);
              }}
            >
              <View
                className={`h-8 w-14 items-center justify-center rounded-2xl ${active ? 'bg-flame-tint' : 'bg-card'}`}
              >
                <Icon name={active ? activeIcon : icon} tone={tone} />
                <CountDot count={badges?.[name]} className="absolute -top-1 left-8" />
              </View>
              <Text variant="fine" tone={tone} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
