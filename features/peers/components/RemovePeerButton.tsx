import type { Group } from '@/domain/groups';
import type { Profile } from '@/domain/people';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useCommand } from '@/shared/data/useCommand';
import { useGroups } from '@/shared/data/useGroups';
import { askToConfirm } from '@/shared/feedback/confirm';
import { useMember } from '@/shared/session/MemberProvider';

function whatStays([first, ...others]: Group[]) {
  if (!first) return 'They are not notified.';
  const groups =
    others.length > 0 ? `the ${others.length + 1} groups that you share` : `your group “${first.name}”`;
  return `You will still see each other’s items in ${groups}.`;
}

export function RemovePeerButton({ peer }: { peer: Profile }) {
  const { groupIds } = useMember().access;
  const shared = useGroups().docs.filter(
    ({ id, memberIds }) => groupIds.includes(id) && memberIds.includes(peer.id),
  );
  const { mutate, isPending } = useCommand('removePeer');

  async function remove() {
    const confirmed = await askToConfirm({
      title: `Remove ${peer.displayName}?`,
      message: `You will no longer see each other’s streak or commitments. ${whatStays(shared)}`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) mutate({ personId: peer.id });
  }

  return (
    <IconButton
      variant="card"
      icon="person-remove-outline"
      tone="failed"
      label="Remove peer"
      disabled={isPending}
      onPress={remove}
    />
  );
}
