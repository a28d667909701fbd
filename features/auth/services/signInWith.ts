import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { SIGN_IN_RETURN_PATH, type SignInProvider } from '@/domain/accounts/signIn';
import { Refusal } from '@/domain/input/refusals';
import { useOnline } from '@/shared/services/device/online';
import { OfflineError } from '@/shared/services/failures';
import { callServer } from '@/shared/services/firebase/callServer';
import { services } from '@/shared/services/registry';
import { signInBy } from '@/shared/session/signIn';
import { newId } from '@/shared/utils/newId';

// From here, so that the browser library stays in this lazily loaded module.
export { maybeCompleteAuthSession } from 'expo-web-browser';

/** Firebase joins a provider to an existing account only if it trusts that provider for the address. */
function explainClash(error: { code?: string }): never {
  if (error.code !== 'auth/account-exists-with-different-credential') throw error;
  throw new Refusal(
    'sign-in-failed',
    'That address already has an account. Sign in to it with an e-mailed code.',
  );
}

function explainBlock(error: { code?: string }): never {
  if (error.code !== 'ERR_WEB_BROWSER_BLOCKED') throw error;
  throw new Refusal(
    'sign-in-failed',
    'Your browser blocked the sign-in window. Allow pop-ups and try again.',
  );
}

const ownServer = () => ({ authorizationEndpoint: `${services().backend.functionsUrl}/signInReturn/begin` });

/**
 * Does all that takes time, since a browser blocks a window that opens after the tap. The result opens it
 * at once, and is good for one sign-in.
 */
export async function prepareSignIn(provider: SignInProvider) {
  const rawNonce = newId();
  const request = new AuthRequest({
    clientId: provider,
    redirectUri: makeRedirectUri({ path: SIGN_IN_RETURN_PATH, native: `upheld://${SIGN_IN_RETURN_PATH}` }),
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce) },
  });
  await request.makeAuthUrlAsync(ownServer());
  return () => signInWith(provider, request, rawNonce);
}

/** Does nothing if the person cancels. */
async function signInWith(provider: SignInProvider, request: AuthRequest, rawNonce: string) {
  if (!useOnline.getState()) throw new OfflineError();
  const answer = await request.promptAsync(ownServer()).catch(explainBlock);
  if (answer.type === 'error' && answer.error?.code !== 'access_denied') throw new Refusal('sign-in-failed');
  if (answer.type !== 'success') return;

  const { idToken } = await callServer<{ idToken: string }>('signInReturn/redeem', {
    ticket: answer.params.code,
    verifier: request.codeVerifier,
  });
  const proof = provider === 'apple' ? { idToken, rawNonce } : { idToken };
  await signInBy((client) => client.signInWithProvider(provider, proof)).catch(explainClash);
}
