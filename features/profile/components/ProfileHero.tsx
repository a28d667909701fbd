import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Profile } from '@/domain/social/people';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { nameOf } from '@/shared/hooks/usePeople';
import { PALETTES } from '@/shared/theme/tokens';

type Props = {
  person: Profile;
  /** A control on the avatar's corner. */
  avatarAction?: ReactNode;
  /** A control at the right, above the name. */
  nameAction?: ReactNode;
  /** Stat pills. */
  children?: ReactNode;
};

const HALO_DIAMETERS = [164, 240, 330];

export function ProfileHero({ person, avatarAction, nameAction, children }: Props) {
  return (
    <Card className="p-0">
      <View
        className="h-[96px] items-center overflow-hidden rounded-t-[21px]"
        style={{ backgroundColor: PALETTES.light.flame }}
      >
        {HALO_DIAMETERS.map((size) => (
          <View
            key={size}
            className="absolute rounded-full opacity-30"
            style={{ width: size, height: size, bottom: -size / 2, backgroundColor: PALETTES.dark.flame }}
          />
        ))}
      </View>
      <View className="-mt-[52px] self-center px-4">
        <View className="rounded-full bg-card p-[4px]">
          <PersonAvatar person={person} size="xl" />
        </View>
        <View className="absolute bottom-0 right-0">{avatarAction}</View>
      </View>
      <View className="absolute right-2 top-[102px]">{nameAction}</View>
      <View className="items-center px-4 pb-4 pt-2">
        <Text variant="title" className="max-w-full text-center">
          {nameOf(person)}
        </Text>
        <Text tone="quiet" className="max-w-full text-center">{`@${person.handle}`}</Text>
        {Boolean(children) && <View className="mt-4 flex-row gap-2 self-stretch">{children}</View>}
      </View>
    </Card>
  );
}
