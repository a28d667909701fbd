import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

import { CountDot, labelWithCount } from '@/shared/components/ui/CountDot';
import { Icon } from '@/shared/components/ui/Icon';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useKeyboardOpen } from '@/shared/components/ui/useKeyboardOpen';
import { useSteadyHandler } from '@/shared/components/ui/useSteadyHandler';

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

type Tab = (typeof TABS)[number];
type TabName = Tab['name'];

export type TabOptions = {
  badges?: Partial<Record<TabName, number>>;
  /** This tab mounts out of sight, so that its first opening takes no longer than a return to it. */
  drawAhead?: TabName;
  /** A finger is on this tab, which has yet to open. */
  onTouch?(name: TabName): void;
};

type ButtonProps = Pick<TabOptions, 'onTouch'> & {
  tab: Tab;
  active: boolean;
  badge?: number;
  onPress(name: TabName): void;
};

const TabButton = memo(function TabButton({ tab, active, badge, onTouch, onPress }: ButtonProps) {
  const { name, label, icon, activeIcon } = tab;
  const tone = active ? 'flame' : 'quiet';
  return (
    <Tappable
      role={TAB_ROLE}
      aria-selected={active}
      aria-label={labelWithCount(label, badge)}
      className="ring-inside flex-1 items-center gap-0.5 rounded-2xl pb-1.5 pt-2"
      onPressIn={() => onTouch?.(name)}
      onPress={() => onPress(name)}
    >
      <View
        className={`h-8 w-14 items-center justify-center rounded-2xl ${active ? 'bg-flame-tint' : 'bg-card'}`}
      >
        <Icon name={active ? activeIcon : icon} tone={tone} />
        <CountDot count={badge} className="absolute -top-1 left-8" />
      </View>
      <Text variant="fine" tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tappable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
  badges,
  drawAhead,
  onTouch,
}: BottomTabBarProps & TabOptions) {
  const activeName = state.routes[state.index]?.name;
  const preload = useEffectEvent((name: TabName) => {
    if (name !== activeName) navigation.preload(name);
  });
  useEffect(() => {
    const timer = drawAhead && setTimeout(() => preload(drawAhead), DRAW_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [drawAhead]);

  const touch = useSteadyHandler((name: TabName) => onTouch?.(name));
  const press = useSteadyHandler((name: TabName) => {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== activeName) navigation.navigate(name);
  });

  if (useKeyboardOpen()) return null;

  return (
    <View role="navigation" className="border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="page-column flex-row px-2">
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            active={tab.name === activeName}
            badge={badges?.[tab.name]}
            onTouch={touch}
            onPress={press}
          />
        ))}
      </View>
    </View>
  );
}
