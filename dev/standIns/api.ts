import type { Notice } from '@/domain/social/notices';
import type { Mail } from '@/functions/src/platform/context';

export type ReceivedMail = Mail & { receivedAt: number };
export type SentNotice = { userId: string; notice: Notice };

export type StandInsApi = {
  /** Newest first. */
  listMail(input: { to?: string }): Promise<ReceivedMail[]>;
  putMedia(input: { key: string; base64: string }): Promise<void>;
  getMedia(input: { key: string }): Promise<string | null>;
  removeMedia(input: { key: string }): Promise<void>;
  recordNotice(input: SentNotice): Promise<void>;
  listNotices(input: { userId: string }): Promise<Notice[]>;
  hasOpenIdGrant(input: { email: string }): Promise<boolean>;
  makeSignInToken(input: { email: string }): Promise<string>;
};

/** The app, the emulated functions and the tests are separate processes, and reach the stand-ins through this. */
export function connectStandIns(url: string) {
  return async <Name extends keyof StandInsApi>(
    name: Name,
    input: Parameters<StandInsApi[Name]>[0],
  ): Promise<Awaited<ReturnType<StandInsApi[Name]>>> => {
    const response = await fetch(`${url}/api/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(input),
    });
    if (!response.ok) throw new Error(await response.text());
    return (await response.json()).result;
  };
}

export const codeIn = (mail: Mail) => /\b\d{6}\b/.exec(mail.text)?.[0];
