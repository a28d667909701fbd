import { type Group, invitedIds } from '@/domain/groups/group';

const OWN_ITEMS = 'Your open commitments in it are dropped. Your outcomes stay in your history.';

/** What follows if the member leaves. */
export function leavingWords(group: Group, memberId: string, nameOf: (id: string) => string) {
  const heir = group.memberIds.find((id) => id !== memberId);
  if (!heir) {
    const lost = group.seatIds.length > 1 ? 'leaderboard and invitations' : 'leaderboard';
    return `You are its last member, so the group is deleted with its ${lost}. ${OWN_ITEMS}`;
  }
  const handover = group.creatorId === memberId ? `${nameOf(heir)} takes over as its creator. ` : '';
  const lapsing = handover && invitedIds(group).length > 0 ? 'The invitations that you sent lapse. ' : '';
  return `${handover}${lapsing}${OWN_ITEMS} Coming back takes a new invitation.`;
}
