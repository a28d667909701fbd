import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { joiningPlan } from '@/domain/commitments/focusTimer';
import { withoutBlocked } from '@/domain/social/access';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Button } from '@/shared/components/ui/Button';
import { Row } from '@/shared/components/ui/Row';
import { useClock } from '@/shared/hooks/useClock';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';
import { clock } from '@/shared/services/clock/clock';
import { useOnline } from '@/shared/services/device/online';
import { formatTime } from '@/shared/utils/format/dates';

import { useStartSession } from '../hooks/useStartSession';
import { useActiveTimer } from '../services/activeTimer';
import type { Timer } from '../services/openTimer';

type Props = { commitment: Commitment };

function JoinButton({ commitment: { id, focusUntil }, name, timer }: Props & { name: string; timer: Timer }) {
  const start = useStartSession(timer);
  const joining = useMutation({
    async mutationFn() {
      await start({ ...joiningPlan(focusUntil!, clock.now()), commitmentId: null, shownOn: id });
      if (timer.store.getState().session?.state === 'running') router.navigate('/focus');
    },
  });
  return (
    <Button
      compact
      variant="calm"
      label="Join"
      accessibilityLabel={`Join ${name}`}
      busy={joining.isPending}
      onPress={joining.mutate}
    />
  );
}

function FocusingFriend({ commitment }: Props) {
  const person = usePerson(commitment.ownerId);
  const until = formatTime(commitment.focusUntil!, useMember().zone);
  const idleTimer = useActiveTimer((active) => active?.session?.state !== 'running' && active?.timer);
  return (
    <Row
      title={`${nameOf(person)} is focusing until ${until}`}
      subtitle={commitment.title}
      leading={<PersonAvatar person={person} size="sm" />}
      trailing={idleTimer && <JoinButton commitment={commitment} name={nameOf(person)} timer={idleTimer} />}
    />
  );
}

/** Invites the member to join whoever is focusing on one of these commitments. */
export function FocusingFriends({ among, className = '' }: { among: Commitment[]; className?: string }) {
  const { id, access } = useMember();
  const candidates = withoutBlocked(access, among, ({ ownerId }) => ownerId)
    .filter(({ ownerId, focusUntil }) => ownerId !== id && focusUntil)
    .sort((a, b) => b.focusUntil! - a.focusUntil!);
  const stillRunning = useClock((now) => candidates.filter(({ focusUntil }) => focusUntil! > now).length);
  // Offline, there is no telling whether they have stopped.
  if (!useOnline() || stillRunning === 0) return null;

  return (
    <View className={`rounded-card bg-calm-tint ${className}`}>
      {candidates.slice(0, stillRunning).map((commitment) => (
        <FocusingFriend key={commitment.id} commitment={commitment} />
      ))}
    </View>
  );
}
