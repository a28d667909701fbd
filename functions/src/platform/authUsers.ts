import { type Auth, FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';

const nullOn = (code: string) => (error: unknown) => {
  if (error instanceof FirebaseAuthError && error.hasCode(code)) return null;
  throw error;
};

export const findAuthUser = (auth: Auth, uid: string) => auth.getUser(uid).catch(nullOn('user-not-found'));

export const removeAuthUser = (auth: Auth, uid: string) =>
  auth.deleteUser(uid).catch(nullOn('user-not-found'));

/** Finds or makes the address's user. It is verified, so Apple and Google reach the same one. */
export async function userWithProvenAddress(auth: Auth, email: string): Promise<UserRecord> {
  const holder = await auth.getUserByEmail(email).catch(nullOn('user-not-found'));
  if (holder?.emailVerified) return holder;
  // Whoever claimed the address without proof still holds tokens for that user, so its owner gets a new one.
  if (holder) await auth.updateUser(holder.uid, { email: `${holder.uid}@unproven.invalid`, disabled: true });

  const made = await auth.createUser({ email, emailVerified: true }).catch(nullOn('email-already-exists'));
  return made ?? userWithProvenAddress(auth, email);
}
