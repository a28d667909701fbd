import type { Account } from '@/domain/account';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusals';

import { transact, type Writer } from '../store/transact';
import type { MemberContext } from '../subject';

/** A transaction on the caller's own account. */
export const withAccount = <Result>(
  { db, uid }: MemberContext,
  work: (account: Account, tx: Writer) => Result,
) =>
  transact(db, async (tx) => {
    const account = await tx.get(paths.accounts.doc(uid));
    if (!account) throw new Refusal('no-account');
    return work(account, tx);
  });
