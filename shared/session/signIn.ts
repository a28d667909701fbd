import type { UserCredential } from 'firebase/auth';

import { withTimeLimit } from '@/shared/services/failures';
import { loadClient } from '@/shared/services/firebase/callServer';
import type { Client } from '@/shared/services/firebase/createClient';

import { beginSession, endSession } from './lifecycle';
import { useSession } from './sessionStore';

export async function signOut() {
  const { sync } = useSession.getState();
  if (sync) await endSession(sync.memberId, 'signedOut');
}

export async function signInBy(method: (client: Client) => Promise<UserCredential>) {
  await signOut();
  const { user } = await withTimeLimit(loadClient().then(method));
  await beginSession(user.uid);
}

export const signInWithToken = (token: string) => signInBy((client) => client.signInWithToken(token));
