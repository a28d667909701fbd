import type { Commitment } from '@/domain/commitments/commitment';
import { isolate } from '@/domain/input/text';
import { hasBlocked } from '@/domain/social/access';
import { Button } from '@/shared/components/ui/Button';
import { useAbsence } from '@/shared/hooks/useAbsence';
import { useCommand } from '@/shared/hooks/useCommand';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';

type Props = {
  commitment: Commitment;
  /** For a row in a list. */
  compact?: boolean;
  className?: string;
};

/** It draws nothing unless the commitment is open, and a friend's who is not away. */
export function NudgeButton({ commitment, compact, className }: Props) {
  const { id: commitmentId, ownerId, title, state, nudgerIds } = commitment;
  const { id, access } = useMember();
  const owner = usePerson(ownerId);
  const haptics = useHaptics();
  const { mutate, variables, isError } = useCommand('nudge');
  const away = useAbsence(ownerId);
  if (state !== 'open' || away || ownerId === id || hasBlocked(access, ownerId)) return null;

  // A list may have recycled this row since the tap.
  const nudged = nudgerIds.includes(id) || (variables?.commitmentId === commitmentId && !isError);
  const label = nudged ? 'Nudged' : 'Nudge';

  function nudge() {
    haptics.tap();
    mutate({ commitmentId });
  }

  return (
    <Button
      {...{ compact, label, className }}
      variant={compact ? 'secondary' : 'primary'}
      icon={compact ? undefined : 'hand-right-outline'}
      accessibilityLabel={`${label} ${nameOf(owner)} about ${isolate(title)}`}
      disabled={nudged}
      onPress={nudge}
    />
  );
}
