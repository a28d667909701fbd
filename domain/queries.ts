import type { StoredFocusSession } from './focus';
import type { Group } from './groups';
import { MAX_GROUP_RULES, MAX_GROUPS } from './limits';
import { paths } from './paths';
import type { QuerySpec } from './query';
import { MAX_STORED_RULES, type RecurringRule } from './recurring';

/** The rules of one member or group, and of any further groups. */
export const rulesHeldBy = (holderId: string, groupIds: string[] = []): QuerySpec<RecurringRule> => ({
  from: paths.recurring({ holderId, groupId: null }),
  everywhere: true,
  where: [['holderId', 'in', [holderId, ...groupIds]]],
  limit: (1 + MAX_GROUPS) * MAX_STORED_RULES,
});

/** A person's groups and invitations. One who is invited first can still make a full number of groups. */
export const groupsSeating = (personId: string): QuerySpec<Group> => ({
  from: paths.groups,
  where: [['seatIds', 'array-contains', personId]],
  limit: 2 * MAX_GROUPS,
});

export const rulesWithIds = (ruleIds: string[]): QuerySpec<RecurringRule> => ({
  from: paths.recurring({ holderId: '*', groupId: null }),
  everywhere: true,
  where: [['id', 'in', ruleIds]],
  limit: MAX_GROUP_RULES,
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
