import { router } from 'expo-router';

import type { Group } from '@/domain/groups';
import { Button } from '@/shared/components/ui/Button';
import { useCommand } from '@/shared/data/useCommand';
import { askToConfirm } from '@/shared/feedback/confirm';
import { nameOf, usePeople } from '@/shared/people/usePeople';
import { useMember } from '@/shared/session/MemberProvider';

import { leavingWords } from '../leavingWords';

export function LeaveButton({ group }: { group: Group }) {
  const { id } = useMember();
  const people = usePeople(group.memberIds);
  const { mutateAsync, isPending } = useCommand('leaveGroup');

  async function leave() {
    const confirmed = await askToConfirm({
      title: `Leave “${group.name}”?`,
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
