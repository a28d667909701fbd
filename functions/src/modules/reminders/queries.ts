import type { Account } from '@/domain/accounts/account';
import type { Commitment } from '@/domain/commitments/commitment';
import type { Notice } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

const accountsDue = (
  field: 'morningDueAt' | 'eveningDueAt' | 'inactivityDueAt',
  shard: number,
  now: number,
): QuerySpec<Account> => ({
  from: paths.accounts,
  where: [
    ['shard', '==', shard],
    [field, '<=', now],
  ],
  orderBy: [field, 'asc'],
  limit: 100,
});

export const accountsWithMorningDue = (shard: number, now: number) => accountsDue('morningDueAt', shard, now);

export const accountsWithEveningDue = (shard: number, now: number) => accountsDue('eveningDueAt', shard, now);

export const accountsWithInactivityDue = (shard: number, now: number) =>
  accountsDue('inactivityDueAt', shard, now);

export const commitmentsWithWarningDue = (shard: number, now: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['shard', '==', shard],
    ['warnAt', '<=', now],
  ],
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

export const noticesSentBy = (shard: number, instant: number): QuerySpec<Notice> => ({
  from: paths.inbox('*'),
  collectionGroup: true,
  where: [
    ['shard', '==', shard],
    ['createdAt', '<=', instant],
  ],
  orderBy: ['createdAt', 'asc'],
  limit: 300,
});
