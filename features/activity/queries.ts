import { HAPPENING_KINDS, type Notice } from '@/domain/notices';
import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';

export const latestNotices = (memberId: string): QuerySpec<Notice> => ({
  from: paths.inbox(memberId),
  orderBy: ['createdAt', 'desc'],
  limit: 25,
});

/** As many as the bell can count. */
export const happeningsAfter = (memberId: string, instant: number): QuerySpec<Notice> => ({
  from: paths.inbox(memberId),
  where: [
    ['kind', 'in', HAPPENING_KINDS],
    ['createdAt', '>', instant],
  ],
  orderBy: ['createdAt', 'desc'],
  limit: 10,
});
