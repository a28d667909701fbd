import type { Commitment } from '@/domain/commitments/commitment';
import type { ChallengeResult } from '@/domain/groups/challenge';
import type { Group } from '@/domain/groups/group';
import type { GroupLink } from '@/domain/groups/groupLink';
import type { Standing } from '@/domain/groups/leaderboard';
import { GROUP_SEATS, MAX_GROUP_RULES, MAX_GROUPS } from '@/domain/input/limits';
import { MAX_STORED_RULES, type RecurringRule } from '@/domain/recurrence/rule';
import { membersOf } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';
import { groupLinksBy, groupsSeating } from '@/domain/store/queries';
import { inChunks } from '@/domain/store/query';
import { dayStart } from '@/domain/time';

import type { ListDescriptor, Viewer } from './descriptor';

export const groupsList = ({ id }: Viewer): ListDescriptor<Group> => ({
  key: 'groups',
  queries: [groupsSeating(id)],
  keep: 'always',
});

/** Everyone's occurrences in the member's groups. The member's day overlaps two of someone in another zone. */
export const groupsTodayList = ({ access, today, zone }: Viewer): ListDescriptor<Commitment> => ({
  key: 'groups:today',
  queries: inChunks(access.groupIds).map((groupIds) => ({
    from: paths.commitments,
    where: [
      ['groupId', 'in', groupIds],
      ['visibility', '==', 'group'],
      ['dayEndsAt', '>', dayStart(today, zone)],
    ],
    orderBy: ['dayEndsAt', 'desc'],
    limit: 2 * MAX_GROUPS * GROUP_SEATS * MAX_GROUP_RULES,
  })),
  keep: 'always',
});

export const standingsList = (_: Viewer, { id, memberIds }: Group): ListDescriptor<Standing> => ({
  key: `group:${id}:standings`,
  queries: [{ from: paths.standings(id), where: [['id', 'in', memberIds]], limit: GROUP_SEATS }],
  keep: 'recent',
  audience: membersOf(id),
});

/** The rules of a group that the member is invited to. They are never saved, so none is accepted out of date. */
export const invitationRulesList = (_: Viewer, groupId: string): ListDescriptor<RecurringRule> => ({
  key: `group:${groupId}:offered`,
  queries: [{ from: paths.recurring({ holderId: groupId, groupId }), limit: MAX_STORED_RULES }],
});

export const groupLinksList = ({ id }: Viewer): ListDescriptor<GroupLink> => ({
  key: 'groups:links',
  queries: [groupLinksBy(id)],
});

export const resultsList = (_: Viewer, groupId: string): ListDescriptor<ChallengeResult> => ({
  key: `group:${groupId}:results`,
  queries: [{ from: paths.results(groupId), orderBy: ['settledAt', 'desc'], limit: 5 }],
  keep: 'recent',
  audience: membersOf(groupId),
});
