import { actionsOn, type Identified } from '@/dev/seed/actions';
import { connectAdmin } from '@/dev/stack/admin';
import { callFunction } from '@/dev/stack/callFunction';
import { codeIn, connectStandIns } from '@/dev/standIns/api';
import type { Reply } from '@/domain/api/commands';
import manifest from '@/package.json';

import { addresses } from './addresses';

/** The project that the app uses: the deployed functions over HTTP, and the real time. */
export function connectLive() {
  const { db, auth, disconnect } = connectAdmin(addresses);
  const standIns = connectStandIns(addresses.standInsUrl);
  const idTokens = new Map<string, Promise<string>>();

  async function signIn(uid: string): Promise<string> {
    const method = 'identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken';
    const response = await fetch(`${addresses.authUrl}/${method}?key=demo-key`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token: await auth.createCustomToken(uid), returnSecureToken: true }),
    });
    if (!response.ok) throw new Error(await response.text());
    return (await response.json()).idToken;
  }

  /** The member keeps their first token, as a device would, also after the account is deleted. */
  function idTokenOf({ id }: Identified) {
    const token = idTokens.get(id) ?? signIn(id);
    idTokens.set(id, token);
    return token;
  }

  async function call<Result>(name: string, data: unknown, caller?: Identified) {
    const token = caller && (await idTokenOf(caller));
    return (await callFunction<Reply<Result>>(`${addresses.functionsUrl}/${name}`, data, token)).result;
  }

  const mailsTo = (to: string) => standIns('listMail', { to });

  return {
    ...actionsOn({
      db,
      auth,
      now: Date.now,
      command: (caller, name, input) => call('api', { appVersion: manifest.version, name, input }, caller),
    }),
    standIns,
    idTokenOf,
    call,
    mailsTo,
    async lastCodeFor(email: string) {
      const code = (await mailsTo(email)).map(codeIn).find(Boolean);
      if (!code) throw new Error(`No code has been mailed to ${email}.`);
      return code;
    },
    noticesTo: ({ id }: Identified) => standIns('listNotices', { userId: id }),
    runJob: () => callFunction<null>(`${addresses.functionsUrl}/runMinuteJob`, null),
    disconnect,
  };
}

export type Live = ReturnType<typeof connectLive>;
