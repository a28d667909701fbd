import { router } from 'expo-router';
import { View } from 'react-native';

import { ActivityBell } from '@/features/activity/components/ActivityBell';
import { FlameButton } from '@/features/streak/components/FlameButton';
import { Button } from '@/shared/components/ui/Button';
import { Icon } from '@/shared/components/ui/Icon';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { PersonAvatar } from '@/shared/people/PersonAvatar';
import { useMember } from '@/shared/session/MemberProvider';

export function HeaderButtons() {
  const { profile } = useMember();
  return (
    <>
      <FlameButton />
      <ActivityBell />
      <Tappable aria-label="Profile" onPress={() => router.navigate('/profile')} className="rounded-full">
        <PersonAvatar person={profile} />
      </Tappable>
    </>
  );
}

export const FooterButtons = () => (
  <View className="flex-row gap-2">
    <Button
      label="New commitment"
      icon="add"
      onPress={() => router.navigate('/commitments/new')}
      className="flex-1"
    />
    <Tappable
      onPress={() => router.navigate('/focus')}
      className="min-w-[68px] items-center justify-center rounded-2xl border border-calm/20 bg-calm-tint px-3 py-1"
    >
      <Icon name="timer-outline" tone="calm" />
      <Text variant="fine" tone="calm" maxFontSizeMultiplier={1.3}>
        Focus
      </Text>
    </Tappable>
  </View>
);
