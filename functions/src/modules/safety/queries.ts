import type { Comment } from '@/domain/social/thread';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import { type Decision, decisions } from './decisions';
import { type Report, reports } from './reports';

export const unmailedReports = (now: number): QuerySpec<Report> => ({
  from: reports,
  where: [['mailDueAt', '<=', now]],
  orderBy: ['mailDueAt', 'asc'],
  limit: 10,
});

export const commentsBetween = (authorId: string, postOwnerId: string): QuerySpec<Comment> => ({
  from: paths.comments('*'),
  collectionGroup: true,
  where: [
    ['userId', '==', authorId],
    ['postOwnerId', '==', postOwnerId],
  ],
  limit: 50,
});

export const oldestCommentsBy = (authorId: string): QuerySpec<Comment> => ({
  from: paths.comments('*'),
  collectionGroup: true,
  where: [['userId', '==', authorId]],
  orderBy: ['createdAt', 'asc'],
  limit: 50,
});

export const decisionsAbout = (uid: string): QuerySpec<Decision> => ({
  from: decisions,
  where: [['erasedWith', '==', uid]],
  limit: 300,
});
