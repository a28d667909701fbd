import { router } from 'expo-router';

import type { Commitment } from '@/domain/commitment';
import { useClock } from '@/shared/clock/clock';
import { Button } from '@/shared/components/ui/Button';
import { Row } from '@/shared/components/ui/Row';
import { useCommand } from '@/shared/data/useCommand';
import { useHaptics } from '@/shared/device/useHaptics';
import { formatCountdown } from '@/shared/format/durations';
import { PersonAvatar } from '@/shared/people/PersonAvatar';
import { nameOf, usePerson } from '@/shared/people/usePeople';
import { useMember } from '@/shared/session/MemberProvider';

export function DueSoonRow({ commitment }: { commitment: Commitment }) {
  const { id: commitmentId, ownerId, title, deadline, nudgerIds } = commitment;
  const owner = usePerson(ownerId);
  const left = useClock((now) => formatCountdown(deadline, now));
  const haptics = useHaptics();
  const { mutate, isPending, isSuccess } = useCommand('nudge');
  const nudged = nudgerIds.includes(useMember().id) || isPending || isSuccess;
  const label = nudged ? 'Nudged' : 'Nudge';

  function nudge() {
    haptics.tap();
    mutate({ commitmentId });
  }

  return (
    <Row
      title={title}
      subtitle={`${left} · ${nameOf(owner)}`}
      lines={2}
      leading={<PersonAvatar person={owner} size="sm" />}
      onPress={() => router.navigate(`/commitments/${commitmentId}`)}
      trailing={
        <Button
          compact
          variant="secondary"
          label={label}
          accessibilityLabel={`${label} ${nameOf(owner)} about ${title}`}
          disabled={nudged}
          onPress={nudge}
        />
      }
    />
  );
}
