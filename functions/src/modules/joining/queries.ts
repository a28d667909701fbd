import type { GroupLink } from '@/domain/groups/groupLink';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

export const linkWithToken = (token: string): QuerySpec<GroupLink> => ({
  from: paths.groupLinks,
  where: [['token', '==', token]],
  limit: 1,
});
