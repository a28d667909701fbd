import { callServer } from '@/shared/services/firebase/callServer';
import { signInWithToken } from '@/shared/session/signIn';

import { mailedAddress } from './notes';

export async function mailCodeTo(email: string) {
  await callServer('requestCode', { email });
  await mailedAddress.write(email);
}

/** A code works once, so its token is held for another try until Firebase has taken it. */
let redeemed: { email: string; code: string; token: string } | undefined;

export async function signInWithCode(email: string, code: string) {
  if (redeemed?.email !== email || redeemed.code !== code) {
    const { token } = await callServer<{ token: string }>('verifyCode', { email, code });
    redeemed = { email, code, token };
  }
  await signInWithToken(redeemed.token);
  redeemed = undefined;
  await mailedAddress.erase();
}
