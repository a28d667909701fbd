import type { UserRecord } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { Refusal } from '@/domain/input/refusals';
import { peerLinkId } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';

import { findAuthUser, removeAuthUser } from '../../platform/authUsers';
import type { Handler, MemberContext } from '../../platform/module';
import { transact } from '../../platform/store';
import { handleClaimId, handleClaims } from '../accounts/handles';
import { appleGrantPath } from '../openId/appleGrants';
import { codeRecordId, codeRecords } from '../signIn/codeRecords';
import { deletions } from './deletions';
import { purge } from './purge';

/** Few enough that the member isn't kept waiting. */
const DOCUMENTS_BEFORE_REPLY = 200;

/** One transaction ends all access and makes the purge due, so the minute job finishes whatever happens next. */
const endAccess = (ctx: MemberContext, handle: string, user: UserRecord | null | undefined) =>
  transact(ctx.db, async (tx) => {
    const { uid, now } = ctx;
    const [access, profile] = await tx.getAll(paths.access.doc(uid), paths.profiles.doc(uid));
    if (!access?.active || !profile) throw new Refusal('no-account');
    if (profile.handle !== handle) throw new Refusal('handle-mismatch');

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
    for (const { doc } of [paths.profiles, paths.accounts, paths.settings, paths.streaks])
      tx.remove(doc(uid));
    // These go now or never: by the time of the purge they may be a new account's.
    tx.remove(handleClaims.doc(handleClaimId(handle)));
    if (user?.email) tx.remove(codeRecords.doc(codeRecordId(ctx, user.email)));
    if (grantPath) tx.remove(grantPath);
  });

export const closeAccount: Handler<'deleteAccount'> = async (ctx, { handle }) => {
  const user = await findAuthUser(ctx.auth, ctx.uid);
  await endAccess(ctx, handle, user);
  await removeAuthUser(ctx.auth, ctx.uid);
  await purge(ctx, ctx.uid, DOCUMENTS_BEFORE_REPLY).catch((error: unknown) =>
    logger.error('A purge stopped early, and the minute job will resume it', error),
  );
};
