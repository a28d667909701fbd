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
  const change = blocked ? 'unblock' : 'block';
  const { mutateAsync, isPending } = useCommand(change);
  const { verb, outcome, message } = WORDS[change];

  async function toggle() {
    const question = { title: `${verb} ${name}?`, message, confirmLabel: verb, destructive: !blocked };
    if (!(await askToConfirm(question))) return;
    // The row that asked is gone before the reply, so only the promise can tell. A failure has its own toast.
    await mutateAsync({ personId }).then(
      () => showToast(`${name} ${outcome}.`, 'success'),
      () => undefined,
    );
  }

  return { blocked, verb, toggle, busy: isPending };
}
