import { asOf } from '@/domain/commitments/commitment';
import { type Access, canSee } from '@/domain/social/access';
import type { ActivityEvent, GroupChange } from '@/domain/social/notices';
import { peerLinkId } from '@/domain/social/people';
import type { Documents } from '@/domain/store/changeSet';
import { paths } from '@/domain/store/paths';

// Which of the things that friends do are mailed, and in what words. Those name no title, group or comment.

type Kind = ActivityEvent['kind'];

export type Recipient = { docs: Documents; member: Access; now: number };

/** What follows the actor's name, or false once the event is past use. */
type Deed<Event> = (event: Event, recipient: Recipient) => string | false;

const GROUP_DEEDS: Record<GroupChange, string> = {
  admitted: 'let you into a group',
  removed: 'removed you from a group',
  joined: 'joined your group',
  left: 'left your group',
  ruleAdded: 'added a commitment to your group',
  ruleChanged: 'changed a commitment in your group',
  rulePaused: 'paused a commitment in your group',
  ruleResumed: 'resumed a commitment in your group',
  ruleEnded: 'ended a commitment in your group',
  challengeSet: 'set a challenge for your group',
  challengeCalledOff: 'called off your group’s challenge',
  rematchAsked: 'asked for a rematch',
};

const whileVisible =
  (deed: string): Deed<{ commitmentId: string }> =>
  ({ commitmentId }, { docs, member }) => {
    const post = docs.get(paths.commitments.doc(commitmentId));
    return post !== undefined && canSee(member, post) && deed;
  };

/** Null is for what can wait until the member next opens the app. */
const DEEDS: { [One in Kind]: Deed<ActivityEvent & { kind: One }> | null } = {
  peerRequest: ({ actorId, subject }, { docs, member }) =>
    docs.get(paths.peerLinks.doc(peerLinkId(actorId, member.id)))?.status === 'pending' &&
    (subject ? 'asked to be your peer and join your group' : 'asked to be your peer'),
  groupInvite: ({ groupId }, { docs, member }) =>
    docs.get(paths.members(groupId).doc(member.id))?.status === 'invited' && 'invited you to a group',
  groupChange({ groupId, change }, { member }) {
    const belongs = member.groupIds.includes(groupId);
    return (change === 'removed' ? !belongs : belongs) && GROUP_DEEDS[change];
  },
  nudge({ commitmentId }, { docs, now }) {
    const commitment = docs.get(paths.commitments.doc(commitmentId));
    return commitment !== undefined && asOf(commitment, now).state === 'open' && 'nudged you';
  },
  comment: whileVisible('commented on your commitment'),
  reply: whileVisible('replied in a thread that you’re in'),
  thinkingOfYou: ({ actorId }, { member }) => member.peerIds.includes(actorId) && 'is thinking of you',
  reaction: null,
  kept: null,
  deleted: null,
  peerAccepted: null,
};

export const MAILED_KINDS = (Object.keys(DEEDS) as Kind[]).filter((kind) => DEEDS[kind]);

export const deedOf = (event: ActivityEvent, recipient: Recipient) =>
  (DEEDS[event.kind] as Deed<ActivityEvent> | null)?.(event, recipient);
