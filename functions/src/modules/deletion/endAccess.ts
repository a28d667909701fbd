import { FieldValue } from 'firebase-admin/firestore';

import { peerLinkId } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';

import { findAuthUser } from '../../platform/authUsers';
import type { ServerContext } from '../../platform/context';
import { transact } from '../../platform/store';
import { handleClaimId, handleClaims } from '../accounts/handles';
import { appleGrantPath } from '../openId/appleGrants';
import { codeRecordId, codeRecords } from '../signIn/codeRecords';
import { deletions } from './deletions';

/** One transaction ends all access and makes the purge due, so the minute job finishes whatever happens next. */
export async function endAccess(ctx: ServerContext, uid: string) {
  const { now } = ctx;
  const user = await findAuthUser(ctx.auth, uid);
  await transact(ctx.db, async (tx) => {
    const [access, profile] = await tx.getAll(paths.access.doc(uid), paths.profiles.doc(uid));
    if (!access?.active || !profile) return;

    const grantPath = appleGrantPath(ctx, user);
    const grant = grantPath ? await tx.get(grantPath) : undefined;

    tx.set(deletions.doc(uid), {
      id: uid,
      deletedAt: now,
      dueAt: now,
      appleToken: grant?.refreshToken ?? null,
    });
    tx.update(paths.access.doc(uid), { active: false, peerIds: [], blockedIds: [] });
    for (const peerId of access.peerIds) {
      tx.update(paths.access.doc(peerId), { peerIds: FieldValue.arrayRemove(uid) });
      tx.remove(paths.peerLinks.doc(peerLinkId(uid, peerId)));
    }
    for (const { doc } of [paths.profiles, paths.accounts, paths.settings, paths.streaks, paths.absences])
      tx.remove(doc(uid));
    // These go now or never: by the time of the purge they may be a new account's.
    tx.remove(handleClaims.doc(handleClaimId(profile.handle)));
    if (user?.email) tx.remove(codeRecords.doc(codeRecordId(ctx, user.email)));
    if (grantPath) tx.remove(grantPath);
  });
}
