import { type ActiveMember, asActiveMember } from '@/domain/accounts/account';
import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';
import { chunksOf } from '@/domain/store/query';

import type { Reader } from './store';

/** Leaves out deleted accounts, for which nothing may be written. */
export async function activeMembers(read: Reader, ids: string[]): Promise<ActiveMember[]> {
  // In one request, since a transaction's second read waits for its first.
  const found = await read.getAll(...ids.flatMap((id) => [paths.access.doc(id), paths.accounts.doc(id)]));
  return chunksOf(found, 2).flatMap(
    (pair) => asActiveMember(...(pair as Parameters<typeof asActiveMember>)) ?? [],
  );
}

export async function activeMember(read: Reader, uid: string): Promise<ActiveMember | undefined> {
  return (await activeMembers(read, [uid]))[0];
}

export async function activeCaller(read: Reader, uid: string): Promise<ActiveMember> {
  const member = await activeMember(read, uid);
  if (!member) throw new Refusal('no-account');
  return member;
}
