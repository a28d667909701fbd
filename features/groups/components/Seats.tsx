import type { Group } from '@/domain/groups/group';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { useCommand } from '@/shared/hooks/useCommand';
import { useMember } from '@/shared/hooks/useMember';
import { sendCommand } from '@/shared/services/firebase/callServer';

import { SeatsSection } from './EditorSections';
import { GroupLinkRow } from './GroupLinkRow';
import { InviteRow } from './InviteRow';
import { SeatRow } from './SeatRow';

const QUESTIONS = {
  Member: (name: string) => ({
    title: `Remove ${name}?`,
    message:
      'They lose sight of the group at once, and their open commitments in it are dropped. Their past outcomes stay in its feed. If the group has a link, it stops working.',
    confirmLabel: 'Remove',
  }),
  Invited: (name: string) => ({
    title: `Withdraw the invitation to ${name}?`,
    message: 'Their seat becomes free. You can invite them again.',
    confirmLabel: 'Withdraw',
  }),
};

function OtherSeat({ group, personId }: { group: Group; personId: string }) {
  const isCreator = useMember().id === group.creatorId;
  // Two, so that a question asked about an invitation can never end a membership.
  const commands = { Member: useCommand('removeFromGroup'), Invited: useCommand('withdrawInvite') };
  const role = group.memberIds.includes(personId) ? 'Member' : 'Invited';
  const { mutate, isPending } = commands[role];

  async function remove(name: string) {
    const confirmed = await askToConfirm({ ...QUESTIONS[role](name), destructive: true });
    if (confirmed) mutate({ groupId: group.id, personId });
  }

  return (
    <SeatRow personId={personId} role={role} onRemove={isCreator ? remove : undefined} busy={isPending} />
  );
}

/** The members, longest-standing first, and then those invited. */
export function Seats({ group }: { group: Group }) {
  const { id: groupId, creatorId, memberIds, seatIds } = group;
  const isCreator = useMember().id === creatorId;
  const otherIds = [...new Set([...memberIds, ...seatIds])].filter((id) => id !== creatorId);
  const invite = (personId: string) => sendCommand('inviteToGroup', { groupId, personId });

  return (
    <SeatsSection taken={seatIds.length}>
      <SeatRow personId={creatorId} role="Creator" />
      {otherIds.map((personId) => (
        <OtherSeat key={personId} group={group} personId={personId} />
      ))}
      {isCreator && <InviteRow seatIds={seatIds} invite={invite} />}
      {isCreator && <GroupLinkRow group={group} />}
    </SeatsSection>
  );
}
