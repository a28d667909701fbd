import { useState } from 'react';
import { View } from 'react-native';

import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Icon } from '@/shared/components/ui/Icon';
import { Row } from '@/shared/components/ui/Row';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';
import { listNames } from '@/shared/utils/format/words';

import type { Reactor } from '../services/reactions';

const NAMED = 2;

/** Names the first who reacted, and opens the list of them all. Only then are the others' profiles read. */
export function Reactors({ reactors }: { reactors: Reactor[] }) {
  const memberId = useMember().id;
  const [listed, setListed] = useState(false);
  const named = reactors.slice(0, NAMED);
  const people = usePeople((listed ? reactors : named).map(({ id }) => id));
  const nameFor = ({ id }: Reactor) => (id === memberId ? 'You' : nameOf(people.get(id)));

  return (
    <>
      <Tappable
        onPress={() => setListed(true)}
        className="min-h-11 flex-row items-center gap-2 rounded-xl py-2"
      >
        <View className="flex-row gap-0.5">
          {named.map(({ id }) => (
            <PersonAvatar key={id} person={people.get(id)} size="xs" />
          ))}
        </View>
        <Text variant="caption" tone="quiet" leftToRight className="flex-1">
          {`${listNames(named.map(nameFor), reactors.length)} reacted`}
        </Text>
        <Icon name="chevron-forward" size={18} tone="edge" />
      </Tappable>
      <Sheet visible={listed} title="Reactions" onClose={() => setListed(false)}>
        <View className="-mx-4">
          {reactors.map((reactor) => (
            <Row
              key={reactor.id}
              title={nameFor(reactor)}
              leading={<PersonAvatar person={people.get(reactor.id)} size="sm" />}
              trailing={<Text className="text-[22px] leading-[30px]">{reactor.emoji}</Text>}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
