import { router } from 'expo-router';
import { View } from 'react-native';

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

/** Who and when, above a post or a comment. It opens the person. */
export function Byline({ personId, at, note, size = 'md' }: Props) {
  const { id, zone } = useMember();
  const person = usePerson(personId);
  const ago = useClock((now) => formatAgo(at, now, zone));
  const own = personId === id;

  return (
    <Tappable
      role="link"
      onPress={() => router.navigate(own ? '/profile' : `/people/${personId}`)}
      className="min-h-11 shrink flex-row items-center gap-3 rounded-xl"
    >
      <PersonAvatar person={person} size={size} />
      <View className="shrink">
        <Text variant={size === 'md' ? 'strong' : 'label'} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {own ? 'You' : nameOf(person)}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {note ? `${ago} · ${note}` : ago}
        </Text>
      </View>
    </Tappable>
  );
}
