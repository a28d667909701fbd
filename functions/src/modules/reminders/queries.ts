import type { Account } from '@/domain/accounts/account';
import type { Commitment } from '@/domain/commitments/commitment';
import type { Notice } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

const accountsDue = (
  field: 'morningDueAt' | 'eveningDueAt' | 'inactivityDueAt',
  now: number,
): QuerySpec<Account> => ({
  from: paths.accounts,
  where: [[field, '<=', now]],
  orderBy: [field, 'asc'],
  limit: 100,
});

export const accountsWithMorningDue = (now: number) => accountsDue('morningDueAt', now);

export const accountsWithEveningDue = (now: number) => accountsDue('eveningDueAt', now);

export const accountsWithInactivityDue = (now: number) => accountsDue('inactivityDueAt', now);

export const commitmentsWithWarningDue = (now: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [['warnAt', '<=', now]],
  orderBy: ['warnAt', 'asc'],
  limit: 100,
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

export const noticesSentBy = (instant: number): QuerySpec<Notice> => ({
  from: paths.inbox('*'),
  collectionGroup: true,
  where: [['createdAt', '<=', instant]],
  orderBy: ['createdAt', 'asc'],
  limit: 300,
});
