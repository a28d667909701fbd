import type { Notice } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import { outbox, type OutboxMail } from '../../platform/outbox';
import { MAILED_KINDS } from './mailedEvents';

export const dueMail = (now: number): QuerySpec<OutboxMail> => ({
  from: outbox,
  where: [['dueAt', '<=', now]],
  orderBy: ['dueAt', 'asc'],
  limit: 50,
});

/** Reminders have no actor, which keeps a morning's rush of them out of this index. */
export const mailedNoticesBetween = (after: number, through: number): QuerySpec<Notice> => ({
  from: paths.inbox('*'),
  collectionGroup: true,
  where: [
    ['kind', 'in', MAILED_KINDS],
    ['createdAt', '>', after],
    ['createdAt', '<=', through],
  ],
  orderBy: ['createdAt', 'asc'],
  thenBy: 'actorId',
  limit: 200,
});

export const mailedNoticesOf = (memberId: string, after: number): QuerySpec<Notice> => ({
  from: paths.inbox(memberId),
  where: [
    ['kind', 'in', MAILED_KINDS],
    ['createdAt', '>', after],
  ],
  orderBy: ['createdAt', 'desc'],
  limit: 50,
});
