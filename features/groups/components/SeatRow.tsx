import { router } from 'expo-router';

import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Row } from '@/shared/components/ui/Row';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';

type Props = {
  personId: string;
  role: 'Creator' | 'Member' | 'Invited' | 'Will be invited';
  onRemove?: (name: string) => void;
  busy?: boolean;
};

export function SeatRow({ personId, role, onRemove, busy }: Props) {
  const person = usePerson(personId);
  const own = useMember().id === personId;
  const name = nameOf(person);

  return (
    <Row
      title={name}
      subtitle={own ? `${role} · you` : role}
      lines={2}
      leading={<PersonAvatar person={person} size="sm" className="mx-0.5" />}
      onPress={own ? undefined : () => router.navigate(`/people/${personId}`)}
      trailing={
        onRemove && (
          <IconButton
            icon="close"
            tone="quiet"
            label={role === 'Invited' ? `Withdraw the invitation to ${name}` : `Remove ${name}`}
            disabled={busy}
            onPress={() => onRemove(name)}
            className="-mr-2"
          />
        )
      }
    />
  );
}
