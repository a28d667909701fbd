import type { Account } from '@/domain/accounts/account';
import type { Commitment } from '@/domain/commitments/commitment';
import type { Notice } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import type { SharedStreak } from '@/domain/streaks/streak';

const limit = 300;

/** No job asks for a finished one. */
export const everyOpenCommitment = (): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [['state', '==', 'open']],
  limit,
});

export const everyAccount = (): QuerySpec<Account> => ({ from: paths.accounts, limit });

export const everyStreak = (): QuerySpec<SharedStreak> => ({ from: paths.streaks, limit });

export const everyNotice = (): QuerySpec<Notice> => ({
  from: paths.inbox('*'),
  collectionGroup: true,
  limit,
});
