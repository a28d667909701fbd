import type { Commitment } from '@/domain/commitments/commitment';
import type { Access } from '@/domain/social/access';
import type { Notice } from '@/domain/social/notices';
import { collectionAt, type Doc, paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import { outbox, type OutboxMail } from '../../platform/outbox';
import { type Report, reports } from '../safety/reports';
import { type Deletion, deletions } from './deletions';

export const PURGE_PAGE = 50;

export const dueDeletions = (now: number): QuerySpec<Deletion> => ({
  from: deletions,
  where: [['dueAt', '<=', now]],
  orderBy: ['dueAt', 'asc'],
  limit: 5,
});

export const everythingIn = (path: string): QuerySpec<Doc> => ({
  from: collectionAt(path),
  limit: PURGE_PAGE,
});

export const commitmentsNudgedBy = (uid: string): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [['nudgerIds', 'array-contains', uid]],
  limit: PURGE_PAGE,
});

export const commitmentsJoinedBy = (uid: string): QuerySpec<Commitment> => ({
  ...commitmentsNudgedBy(uid),
  where: [['joinerIds', 'array-contains', uid]],
});

export const noticesCausedBy = (uid: string): QuerySpec<Notice> => ({
  from: paths.inbox('*'),
  collectionGroup: true,
  where: [['actorId', '==', uid]],
  limit: PURGE_PAGE,
});

export const noticesAboutPostsOf = (uid: string): QuerySpec<Notice> => ({
  ...noticesCausedBy(uid),
  where: [['ownerId', '==', uid]],
});

export const blockersOf = (uid: string): QuerySpec<Access> => ({
  from: paths.access,
  where: [['blockedIds', 'array-contains', uid]],
  limit: PURGE_PAGE,
});

export const reportsMentioning = (uid: string): QuerySpec<Report> => ({
  from: reports,
  where: [['personIds', 'array-contains', uid]],
  limit: PURGE_PAGE,
});

export const mailMentioning = (uid: string): QuerySpec<OutboxMail> => ({
  from: outbox,
  where: [['personIds', 'array-contains', uid]],
  limit: PURGE_PAGE,
});
