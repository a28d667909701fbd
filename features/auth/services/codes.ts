import { callServer } from '@/shared/services/firebase/callServer';
import { signInWithToken } from '@/shared/session/signIn';
import { newId } from '@/shared/utils/newId';

import { codeAttempt, mailedAddress } from './notes';

export async function mailCodeTo(email: string) {
  await callServer('requestCode', { email });
  await mailedAddress.write(email);
}

let attemptId: string | undefined;

/** A code works once, but the server repeats its answer to the same attempt, so trying again is safe. */
export async function signInWithCode(email: string, code: string) {
  attemptId ??= (await codeAttempt.read()) ?? newId();
  await codeAttempt.write(attemptId);
  const { token } = await callServer<{ token: string }>('verifyCode', { email, code, attemptId });
  await signInWithToken(token);
  attemptId = undefined;
  await Promise.all([mailedAddress.erase(), codeAttempt.erase()]);
}
