import { router } from 'expo-router';

import { payloadsOf } from '@/domain/actions/payloadsOf';
import type { Group } from '@/domain/groups/group';
import { quoted } from '@/domain/input/text';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { useCommand } from '@/shared/hooks/useCommand';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';
import { useWaitingActions } from '@/shared/hooks/useQueue';

import { leavingWords } from '../services/leavingWords';

export function LeaveButton({ group }: { group: Group }) {
  const { id } = useMember();
  const people = usePeople(group.memberIds);
  const { mutateAsync, isPending } = useCommand('leaveGroup');
  const syncing = payloadsOf(useWaitingActions(), 'complete').some(
    ({ commitment }) => commitment.groupId === group.id,
  );

  async function leave() {
    // After leaving, it would be a private outcome, and the group would never see it.
    if (syncing) return showToast('A completion in this group has yet to sync. Leave once it has.', 'error');
    const confirmed = await askToConfirm({
      title: `Leave ${quoted(group.name)}?`,
      message: leavingWords(group, id, (memberId) => nameOf(people.get(memberId))),
      confirmLabel: group.memberIds.length > 1 ? 'Leave' : 'Leave and delete',
      destructive: true,
    });
    if (!confirmed) return;
    // This button may be gone before the reply, and `mutate` would then call nothing back.
    await mutateAsync({ groupId: group.id }).then(
      () => router.dismissTo('/groups'),
      () => undefined,
    );
  }

  return (
    <Button
      variant="danger"
      icon="exit-outline"
      label="Leave group"
      busy={isPending}
      onPress={leave}
      className="mt-2"
    />
  );
}
