import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { paths } from '@/domain/paths';
import { peerLinkId } from '@/domain/people';
import { Refusal } from '@/domain/refusals';

import { handleClaimId, handleClaims } from '../accounts/handles';
import { findAuthUser, removeAuthUser } from '../signIn/authUsers';
import { codeRecordId, codeRecords } from '../signIn/codeRecords';
import { transact } from '../store/transact';
import type { Handler, MemberContext } from '../subject';
import { deletions } from './deletions';
import { purge } from './purge';

/** Few enough that the member isn't kept waiting. */
const DOCUMENTS_BEFORE_REPLY = 200;

/** One transaction ends all access and makes the purge due, so the minute job finishes whatever happens next. */
const endAccess = (ctx: MemberContext, handle: string, email: string | undefined) =>
  transact(ctx.db, async (tx) => {
    const { uid, now } = ctx;
    const [access, profile] = await tx.getAll(paths.access.doc(uid), paths.profiles.doc(uid));
    if (!access?.active || !profile) throw new Refusal('no-account');
    if (profile.handle !== handle) throw new Refusal('handle-mismatch');

    tx.set(deletions.doc(uid), { id: uid, deletedAt: now, dueAt: now });
    tx.update(paths.access.doc(uid), { active: false, peerIds: [], blockedIds: [] });
    for (const peerId of access.peerIds) {
      tx.update(paths.access.doc(peerId), { peerIds: FieldValue.arrayRemove(uid) });
      tx.remove(paths.peerLinks.doc(peerLinkId(uid, peerId)));
    }
    for (const { doc } of [paths.profiles, paths.accounts, paths.settings, paths.streaks])
      tx.remove(doc(uid));
    // These two go now or never: by the time of the purge they may be a new account's.
    tx.remove(handleClaims.doc(handleClaimId(handle)));
    if (email) tx.remove(codeRecords.doc(codeRecordId(ctx, email)));
  });

export const closeAccount: Handler<'deleteAccount'> = async (ctx, { handle }) => {
  const user = await findAuthUser(ctx.auth, ctx.uid);
  await endAccess(ctx, handle, user?.email);
  await removeAuthUser(ctx.auth, ctx.uid);
  await purge(ctx, ctx.uid, DOCUMENTS_BEFORE_REPLY).catch((error: unknown) =>
    logger.error('A purge stopped early, and the minute job will resume it', error),
  );
};
