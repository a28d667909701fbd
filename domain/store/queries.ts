import type { Commitment } from '../commitments/commitment';
import type { StoredFocusSession } from '../commitments/focus';
import type { Group } from '../groups/group';
import type { GroupLink } from '../groups/groupLink';
import { MAX_COMMENTS, MAX_GROUP_RULES, MAX_GROUPS } from '../input/limits';
import { MAX_STORED_RULES, type RecurringRule } from '../recurrence/rule';
import type { Notice } from '../social/notices';
import type { Profile } from '../social/people';
import { paths } from './paths';
import type { QuerySpec } from './query';

/** The rules of one member or group, and of any further groups. */
export const rulesOf = (holderId: string, groupIds: string[] = []): QuerySpec<RecurringRule> => ({
  from: paths.recurring({ holderId, groupId: null }),
  collectionGroup: true,
  where: [['holderId', 'in', [holderId, ...groupIds]]],
  limit: (1 + MAX_GROUPS) * MAX_STORED_RULES,
});

/** A person's groups and invitations. One who is invited first can still make a full number of groups. */
export const groupsSeating = (personId: string): QuerySpec<Group> => ({
  from: paths.groups,
  where: [['seatIds', 'array-contains', personId]],
  limit: 2 * MAX_GROUPS,
});

export const groupLinksBy = (creatorId: string): QuerySpec<GroupLink> => ({
  from: paths.groupLinks,
  where: [['creatorId', '==', creatorId]],
  limit: MAX_GROUPS,
});

export const rulesWithIds = (ruleIds: string[]): QuerySpec<RecurringRule> => ({
  from: paths.recurring({ holderId: '*', groupId: null }),
  collectionGroup: true,
  where: [['id', 'in', ruleIds]],
  limit: MAX_GROUP_RULES,
});

/** What a track record starts from. Only a rule of format 1 has outcomes before it has a record. */
export const occurrencesOf = (
  ruleId: string,
  ownerId: string,
  groupId: string | null,
): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', ownerId],
    ['recurringId', '==', ruleId],
    ['groupId', '==', groupId],
    ['visibility', 'in', groupId ? ['group'] : ['peers', 'private']],
  ],
  limit: 2000,
});

/** The member's sessions that were used as proof, latest first. */
export const proofSessionsBefore = (
  ownerId: string,
  instant: number,
  limit: number,
): QuerySpec<StoredFocusSession> => ({
  from: paths.focusSessions,
  where: [
    ['ownerId', '==', ownerId],
    ['usedAsProof', '==', true],
    ['startedAt', '<', instant],
  ],
  orderBy: ['startedAt', 'desc'],
  limit,
});

export const ownOpenCommitments = (memberId: string): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', memberId],
    ['state', '==', 'open'],
  ],
  orderBy: ['deadline', 'asc'],
  limit: 60,
});

export const ownOutcomesSince = (memberId: string, since: number, limit: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', memberId],
    ['resolvedAt', '>=', since],
  ],
  orderBy: ['resolvedAt', 'desc'],
  limit,
});

export const peerProfiles = (peerIds: string[]): QuerySpec<Profile> => ({
  from: paths.profiles,
  where: [['id', 'in', peerIds]],
  limit: 30,
});

export const replyNotices = (memberId: string, commitmentId: string): QuerySpec<Notice> => ({
  from: paths.inbox(memberId),
  where: [
    ['commitmentId', '==', commitmentId],
    ['kind', '==', 'reply'],
  ],
  limit: MAX_COMMENTS,
});
