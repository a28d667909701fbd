import { initializeApp } from 'firebase/app';
import {
  initializeAuth,
  type OAuthCredentialOptions,
  OAuthProvider,
  type Persistence,
  signInWithCredential,
  signInWithCustomToken,
} from 'firebase/auth';
import { type FunctionsError, getFunctions, httpsCallableFromURL } from 'firebase/functions';

import type { Reply } from '@/domain/commands';
import { isRefusalCode, Refusal } from '@/domain/refusals';
import type { SignInProvider } from '@/domain/signIn';
import type { Clock } from '@/shared/clock/createClock';
import type { Backend } from '@/shared/services/types';

function asRefusal(error: unknown) {
  const { code, message } = ((error as FunctionsError).details ?? {}) as Partial<Refusal>;
  return isRefusalCode(code) ? new Refusal(code, message) : null;
}

/** Firebase Authentication and the callable functions. */
export function createClient(backend: Backend, clock: Clock, persistence: Persistence, appName?: string) {
  const app = initializeApp(backend.options, appName);
  const auth = initializeAuth(app, { persistence });
  backend.prepareAuth?.(auth);

  return {
    app,
    auth,
    signInWithToken: (token: string) => signInWithCustomToken(auth, token),
    signInWithProvider: (provider: SignInProvider, proof: OAuthCredentialOptions) =>
      signInWithCredential(auth, new OAuthProvider(`${provider}.com`).credential(proof)),
    async call<Result>(name: string, input: unknown): Promise<Result> {
      const send = httpsCallableFromURL<unknown, Reply<Result>>(
        getFunctions(app),
        `${backend.functionsUrl}/${name}`,
      );
      const learnTime = clock.expectReply();
      const { data } = await send(input).catch((error: unknown) => Promise.reject(asRefusal(error) ?? error));
      learnTime(data.serverTime);
      return data.result;
    },
  };
}

export type Client = ReturnType<typeof createClient>;
