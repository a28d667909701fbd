import type { Account } from '@/domain/accounts/account';
import type { Commitment } from '@/domain/commitments/commitment';
import { MOST_COUNTED } from '@/domain/reminders/words';
import type { Notice } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

const accountsDue = (field: 'morningDueAt' | 'inactivityDueAt', now: number): QuerySpec<Account> => ({
  from: paths.accounts,
  where: [[field, '<=', now]],
  orderBy: [field, 'asc'],
  limit: 100,
});

export const accountsWithMorningDue = (now: number) => accountsDue('morningDueAt', now);

export const accountsWithInactivityDue = (now: number) => accountsDue('inactivityDueAt', now);

export const commitmentsWithWarningDue = (now: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [['warnAt', '<=', now]],
  orderBy: ['warnAt', 'asc'],
  limit: 100,
});

export const openCommitmentsBetween = (
  ownerId: string,
  from: number,
  until: number,
): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', ownerId],
    ['state', '==', 'open'],
    ['deadline', '>', from],
    ['deadline', '<', until],
  ],
  orderBy: ['deadline', 'asc'],
  limit: MOST_COUNTED + 1,
});

export const noticesSentBy = (instant: number): QuerySpec<Notice> => ({
  from: paths.inbox('*'),
  collectionGroup: true,
  where: [['createdAt', '<=', instant]],
  orderBy: ['createdAt', 'asc'],
  limit: 300,
});
