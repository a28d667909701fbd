import { initializeApp } from 'firebase/app';
import * as FirebaseAuth from 'firebase/auth';
import {
  initializeAuth,
  type OAuthCredentialOptions,
  OAuthProvider,
  type Persistence,
  signInWithCredential,
  signInWithCustomToken,
  type UserCredential,
} from 'firebase/auth';
import { type FunctionsError, getFunctions, httpsCallableFromURL } from 'firebase/functions';

import type { SignInProvider } from '@/domain/accounts/signIn';
import type { CommandInput, CommandName, CommandResult, Reply } from '@/domain/api/commands';
import { isRefusalCode, Refusal } from '@/domain/input/refusals';

import type { Clock } from '../clock/createClock';
import { rejectAsUnanswered } from '../failures';
import type { Backend } from '../registry';

function rejectAsRefusalOrFault(error: FunctionsError) {
  const { code, message } = (error.details ?? {}) as Partial<Refusal>;
  return isRefusalCode(code) ? Promise.reject(new Refusal(code, message)) : rejectAsUnanswered(error);
}

/** Firebase Authentication and the callable functions. */
export function createClient(
  backend: Backend & { isInBackground?(): boolean },
  clock: Pick<Clock, 'expectReply'>,
  persistence: Persistence,
  appName?: string,
) {
  const app = initializeApp(backend.options, appName);
  const auth = initializeAuth(app, { persistence });
  backend.prepareAuth?.(auth, FirebaseAuth);

  async function call<Result>(name: string, input: unknown): Promise<Result> {
    const url = `${backend.functionsUrl}/${name}`;
    const send = httpsCallableFromURL<unknown, Reply<Result>>(getFunctions(app), url);
    const learnTime = clock.expectReply();
    const { data } = await send(input).catch(rejectAsRefusalOrFault);
    learnTime(data.serverTime);
    return data.result;
  }

  /** A new token tells the time, so nobody is signed in on a clock that has never been checked. */
  async function signIn(method: () => Promise<UserCredential>) {
    const learnTime = clock.expectReply();
    const credential = await method();
    learnTime(Date.parse((await credential.user.getIdTokenResult()).issuedAtTime));
    return credential;
  }

  return {
    app,
    auth,
    signInWithToken: (token: string) => signIn(() => signInWithCustomToken(auth, token)),
    signInWithProvider: (provider: SignInProvider, proof: OAuthCredentialOptions) =>
      signIn(() => signInWithCredential(auth, new OAuthProvider(`${provider}.com`).credential(proof))),
    call,
    command: <Name extends CommandName>(name: Name, input: CommandInput<Name>) =>
      call<CommandResult<Name>>('api', {
        appVersion: backend.appVersion,
        name,
        input,
        inBackground: backend.isInBackground?.(),
      }),
  };
}

export type Client = ReturnType<typeof createClient>;
