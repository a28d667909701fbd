import type { Account } from '@/domain/accounts/account';
import type { Commitment } from '@/domain/commitments/commitment';
import type { Notice } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import { inShards } from '../../platform/shards';

const accountsDue = (
  field: 'morningDueAt' | 'eveningDueAt' | 'inactivityDueAt',
  shards: number[],
  now: number,
): QuerySpec<Account> => ({
  from: paths.accounts,
  where: [inShards(shards), [field, '<=', now]],
  orderBy: [field, 'asc'],
  limit: 100,
});

export const accountsWithMorningDue = (shards: number[], now: number) =>
  accountsDue('morningDueAt', shards, now);

export const accountsWithEveningDue = (shards: number[], now: number) =>
  accountsDue('eveningDueAt', shards, now);

export const accountsWithInactivityDue = (shards: number[], now: number) =>
  accountsDue('inactivityDueAt', shards, now);

export const commitmentsWithWarningDue = (shards: number[], now: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [inShards(shards), ['warnAt', '<=', now]],
  orderBy: ['warnAt', 'asc'],
  limit: 500,
});

/** The member's open weekly targets that can be kept on a date. */
export const openWeeksOn = (ownerId: string, date: string, limit: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', ownerId],
    ['state', '==', 'open'],
    ['week.days', 'array-contains', date],
  ],
  limit,
});

export const openCommitmentsBetween = (
  ownerId: string,
  from: number,
  through: number,
  limit: number,
): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', ownerId],
    ['state', '==', 'open'],
    ['deadline', '>', from],
    ['deadline', '<=', through],
  ],
  orderBy: ['deadline', 'asc'],
  limit,
});

export const noticesSentBy = (shards: number[], instant: number): QuerySpec<Notice> => ({
  from: paths.inbox('*'),
  collectionGroup: true,
  where: [inShards(shards), ['createdAt', '<=', instant]],
  orderBy: ['createdAt', 'asc'],
  limit: 300,
});
