import type { Group } from '@/domain/groups/group';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

export const groupsWithChallengeDue = (now: number): QuerySpec<Group> => ({
  from: paths.groups,
  where: [['challengeDueAt', '<=', now]],
  orderBy: ['challengeDueAt', 'asc'],
  limit: 50,
});
