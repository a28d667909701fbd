import type { Commitment } from '@/domain/commitments/commitment';
import type { Group } from '@/domain/groups/group';
import type { Standing } from '@/domain/groups/leaderboard';
import { GROUP_SEATS, MAX_GROUP_RULES, MAX_GROUPS } from '@/domain/input/limits';
import { membersOf } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';
import { groupsSeating } from '@/domain/store/queries';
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
