import { type ActiveMember, asActiveMember } from '@/domain/accounts/account';
import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';

import type { Reader } from './store';

/** Leaves out deleted accounts, for which nothing may be written. */
export async function activeMembers(read: Reader, ids: string[]): Promise<ActiveMember[]> {
  const [accesses, accounts] = await Promise.all([
    read.getAll(...ids.map(paths.access.doc)),
    read.getAll(...ids.map(paths.accounts.doc)),
  ]);
  return accounts.flatMap((account, index) => asActiveMember(accesses[index], account) ?? []);
}

export async function activeMember(read: Reader, uid: string): Promise<ActiveMember | undefined> {
  return asActiveMember(...(await read.getAll(paths.access.doc(uid), paths.accounts.doc(uid))));
}

export async function activeCaller(read: Reader, uid: string): Promise<ActiveMember> {
  const member = await activeMember(read, uid);
  if (!member) throw new Refusal('no-account');
  return member;
}
