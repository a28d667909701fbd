import { router } from 'expo-router';
import { View } from 'react-native';

import { isolate } from '@/domain/input/text';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import type { DiscSize } from '@/shared/components/ui/InitialsDisc';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';
import { formatAgo } from '@/shared/utils/format/dates';

type Props = {
  personId: string;
  at: number;
  /** Follows the time. */
  note?: string;
  size?: Extract<DiscSize, 'sm' | 'md'>;
};

export function useByline({ personId, at, note }: Omit<Props, 'size'>) {
  const { id, zone } = useMember();
  const person = usePerson(personId);
  const ago = useClock((now) => formatAgo(at, now, zone));
  const own = personId === id;
  return {
    person,
    name: own ? 'You' : nameOf(person),
    when: note ? `${ago} · ${isolate(note)}` : ago,
    openPerson: () => router.navigate(own ? '/profile' : `/people/${personId}`),
  };
}

/** Who and when, above a post or a comment. It opens the person. */
export function Byline({ size = 'md', ...about }: Props) {
  const { person, name, when, openPerson } = useByline(about);

  return (
    <Tappable
      role="link"
      onPress={openPerson}
      className="min-h-11 shrink flex-row items-center gap-3 rounded-xl"
    >
      <PersonAvatar person={person} size={size} />
      <View className="shrink">
        <Text variant={size === 'md' ? 'strong' : 'label'} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {when}
        </Text>
      </View>
    </Tappable>
  );
}
