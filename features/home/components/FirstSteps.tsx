import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/shared/components/ui/Button';
import { Icon } from '@/shared/components/ui/Icon';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';

const STARTERS = ['Read 10 pages', 'Go for a walk', 'Study for an hour', 'Tidy my desk'];

export const Starters = () => (
  <View
    role="group"
    aria-label="Ideas to start with"
    className="flex-row flex-wrap justify-center gap-2 px-4"
  >
    {STARTERS.map((title) => (
      <Button
        key={title}
        compact
        variant="neutral"
        label={title}
        onPress={() => router.navigate({ pathname: '/commitments/new', params: { title } })}
      />
    ))}
  </View>
);

/** For a member with no peers, until they dismiss it on any device. */
export function InviteLine() {
  const { access, preferences } = useMember();
  const enqueue = useEnqueue();
  if (access.peerIds.length > 0 || preferences.inviteDismissed) return null;

  return (
    <View className="mt-2 flex-row items-center rounded-2xl bg-calm-tint">
      <Tappable
        onPress={() => router.navigate('/qr')}
        className="ring-inside min-h-11 flex-1 flex-row items-center gap-2.5 rounded-2xl py-2 pl-4"
      >
        <Icon name="people-outline" size={20} tone="calm" />
        <Text variant="label" tone="calm" className="shrink">
          Invite a friend to hold you to it
        </Text>
      </Tappable>
      <IconButton
        icon="close"
        tone="calm"
        label="Dismiss"
        onPress={() => enqueue({ kind: 'prefer', payload: { changes: { inviteDismissed: true } } })}
      />
    </View>
  );
}
