import { hasBlocked } from '@/domain/social/access';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { showToast } from '@/shared/components/feedback/toast';
import { useCommand } from '@/shared/hooks/useCommand';
import { useMember } from '@/shared/hooks/useMember';

const WORDS = {
  block: {
    verb: 'Block',
    outcome: 'is blocked',
    message:
      'You will no longer be peers, and they can’t find, nudge or invite you. Their posts, comments and reactions are hidden from you. In a group that you share, they still see your group commitments. They aren’t told.',
  },
  unblock: {
    verb: 'Unblock',
    outcome: 'is unblocked',
    message:
      'You will see their comments and reactions again, and either of you can send a peer request. They aren’t told.',
  },
};

/** Blocks the person, or unblocks them if they are blocked, after saying what that does. */
export function useBlocking(personId: string, name: string) {
  const blocked = hasBlocked(useMember().access, personId);
  const command = blocked ? 'unblock' : 'block';
  const { mutateAsync, isPending } = useCommand(command);
  const removeComments = useCommand('removeCommentsBy');
  const { verb, outcome, message } = WORDS[command];

  async function offerToRemoveComments() {
    const confirmed = await askToConfirm({
      title: 'Remove their comments too?',
      message: `${name} has commented on your posts, where your friends can still read it. Removing deletes those comments for everyone.`,
      confirmLabel: 'Remove comments',
      cancelLabel: 'Keep them',
      destructive: true,
    });
    if (!confirmed) return;
    await removeComments.mutateAsync({ personId });
    showToast('Their comments are removed.', 'success');
  }

  // The row that asked is gone before the reply, so only the promise can tell.
  async function change() {
    const result = await mutateAsync({ personId });
    showToast(`${name} ${outcome}.`, 'success');
    if (result?.hasComments) await offerToRemoveComments();
  }

  async function toggle() {
    const question = { title: `${verb} ${name}?`, message, confirmLabel: verb, destructive: !blocked };
    // A failure has its own toast.
    if (await askToConfirm(question)) await change().catch(() => undefined);
  }

  return { blocked, verb, toggle, busy: isPending };
}
