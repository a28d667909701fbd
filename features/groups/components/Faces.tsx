import { View } from 'react-native';

import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { usePeople } from '@/shared/hooks/usePeople';

/** Overlapping avatars, on a card. */
export function Faces({ ids }: { ids: string[] }) {
  const people = usePeople(ids);
  return (
    <View className="flex-row pl-1.5">
      {ids.map((id) => (
        <View key={id} className="-ml-2 rounded-full bg-card p-0.5">
          <PersonAvatar person={people.get(id)} size="sm" />
        </View>
      ))}
    </View>
  );
}
