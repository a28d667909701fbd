import { FieldValue } from 'firebase-admin/firestore';

import { cleanHandle } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import { handleClaimId, handleClaims } from '@/functions/src/modules/accounts/handles';
import { deletions } from '@/functions/src/modules/deletion/deletions';
import { findAuthUser } from '@/functions/src/platform/authUsers';
import { pagesOf, type Reader, reader, transact } from '@/functions/src/platform/store';

import { type Acting, HOW_TO_APPEAL, type Project, record, tell } from './context';
import { activeAccounts } from './queries';

async function lookUp({ db, auth }: Project, name: string) {
  if (/^@\w+$/.test(name)) {
    return (await reader(db).get(handleClaims.doc(handleClaimId(cleanHandle(name)))))?.userId;
  }
  const { users } = await auth.getUsers([name.includes('@') ? { email: name.toLowerCase() } : { uid: name }]);
  return users[0]?.uid;
}

/** By @handle, e-mail address or id. */
export async function requireMemberId(project: Project, name: string) {
  const id = await lookUp(project, name.trim());
  if (!id) throw new Error(`No member is ${name}. Give an @handle, an e-mail address or an id.`);
  return id;
}

async function requireAccess(read: Reader, memberId: string) {
  const access = await read.get(paths.access.doc(memberId));
  if (!access?.active) throw new Error('That account has no profile, or is deleted.');
  return access;
}

export const suspend = (ctx: Acting, memberId: string, reason: string) =>
  transact(ctx.db, async (tx) => {
    if ((await requireAccess(tx, memberId)).suspension) throw new Error('That account is already suspended.');
    tx.update(paths.access.doc(memberId), { suspension: { reason } });
    record(tx, ctx, { act: 'suspend', memberId, reason });
    tell(tx, ctx, { memberId }, 'your account is suspended', [
      'We suspended your account, for breaking our terms of use. You can still export your data or delete the account.',
      `The reason: ${reason}`,
      HOW_TO_APPEAL,
    ]);
  });

export const restore = (ctx: Acting, memberId: string, reason: string) =>
  transact(ctx.db, async (tx) => {
    if (!(await requireAccess(tx, memberId)).suspension) throw new Error('That account is not suspended.');
    tx.update(paths.access.doc(memberId), { suspension: FieldValue.delete() });
    record(tx, ctx, { act: 'restore', memberId, reason });
    tell(tx, ctx, { memberId }, 'your account is restored', [
      'Your suspension is over, and you can use Upheld as before.',
      `The reason: ${reason}`,
    ]);
  });

/** The minute job then closes the account as if its member had, with the keys that only the server holds. */
export async function orderDeletion(ctx: Acting, memberId: string, reason: string) {
  const { db, auth, now } = ctx;
  const address = (await findAuthUser(auth, memberId))?.email;
  await transact(db, async (tx) => {
    if (await tx.get(deletions.doc(memberId))) return;
    tx.set(deletions.doc(memberId), { id: memberId, deletedAt: now, dueAt: now, appleToken: null });
    record(tx, ctx, { act: 'delete', memberId, reason });
    if (!address) return;
    tell(tx, ctx, { address }, 'your account is deleted', [
      'We deleted your Upheld account. Its data is erased within 30 days.',
      `The reason: ${reason}`,
    ]);
  });
}

/** A backup holds no sign-ins, so after a restore these are the accounts that were deleted since it was made. */
export async function accountsWithoutSignIn({ db, auth }: Project) {
  const ids: string[] = [];
  for await (const page of pagesOf(db, activeAccounts())) {
    const { users } = await auth.getUsers(page.map(({ id }) => ({ uid: id })));
    ids.push(...page.map(({ id }) => id).filter((id) => !users.some(({ uid }) => uid === id)));
  }
  return ids;
}
