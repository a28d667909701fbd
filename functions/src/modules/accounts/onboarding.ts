import { DEFAULT_PREFERENCES, DEFAULT_REMINDERS } from '@/domain/accounts/account';
import { Refusal } from '@/domain/input/refusals';
import { nextInactivity, nextTimeOfDay } from '@/domain/reminders/times';
import { newAccess } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';
import { NO_STREAK } from '@/domain/streaks/streak';

import { findAuthUser } from '../../platform/authUsers';
import type { Handler } from '../../platform/module';
import { reader, transact } from '../../platform/store';
import { handleClaimId, handleClaims } from './handles';

export const checkHandle: Handler<'checkHandle'> = async ({ db, uid }, { handle }) => {
  const claim = await reader(db).get(handleClaims.doc(handleClaimId(handle)));
  return { available: !claim || claim.userId === uid };
};

export const onboard: Handler<'onboard'> = async (
  { db, auth, now, uid: id },
  { handle, displayName, timezone },
) => {
  // A token outlives its user, and must not bring a deleted account back.
  const user = await findAuthUser(auth, id);
  if (!user) throw new Refusal('no-account');
  if (!user.emailVerified) {
    throw new Refusal('sign-in-failed', "Your address isn't confirmed. Sign in with an e-mailed code.");
  }

  const claimId = handleClaimId(handle);
  await transact(db, async (tx) => {
    const [access, claim] = await tx.getAll(paths.access.doc(id), handleClaims.doc(claimId));
    if (access?.active) return;
    if (access) throw new Refusal('no-account');
    if (claim) throw new Refusal('handle-taken');

    tx.set(handleClaims.doc(claimId), { id: claimId, userId: id });
    tx.set(paths.profiles.doc(id), { id, handle, displayName, avatarKey: null });
    tx.set(paths.access.doc(id), newAccess(id));
    tx.set(paths.settings.doc(id), { id, ...DEFAULT_PREFERENCES });
    tx.set(paths.streaks.doc(id), { id, current: 0, best: 0, lapsesAt: null });
    tx.set(paths.accounts.doc(id), {
      id,
      ...DEFAULT_REMINDERS,
      timezone,
      formerZones: [],
      createdAt: now,
      lastSeenAt: now,
      streak: NO_STREAK,
      dayDueAt: null,
      morningDueAt: nextTimeOfDay(DEFAULT_REMINDERS.reminderTime, timezone, now),
      eveningDueAt: nextTimeOfDay(DEFAULT_REMINDERS.eveningTime, timezone, now),
      inactivityDueAt: nextInactivity(DEFAULT_REMINDERS.inactivityOn, now),
    });
  });
};
