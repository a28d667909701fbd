import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { GlobalOptions } from 'firebase-functions/options';

import type { SignInProvider } from '@/domain/accounts/signIn';
import type { Notice } from '@/domain/social/notices';

import type { OutboxMail } from './outbox';

export type Mail = { to: string; subject: string; text: string; unsubscribeUrl?: string };

export type Mailer = { send(mail: Mail): Promise<void> };

export type MailPool = Mailer & { close(): void };

/** Where photo bytes are kept. The media function decides who may reach them. */
export type MediaStore = {
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  remove(key: string): Promise<void>;
};

/** The server's half of the push service. Sending a notice with the same id again changes nothing. */
export type PushService = { send(userId: string, notice: Notice, mail?: OutboxMail): Promise<void> };

export type OpenIdClient = {
  clientId: string;
  clientSecret(): Promise<string>;
  authorizationUrl: string;
  tokenUrl: string;
  revocationUrl?: string;
};

export type ServerServices = {
  /** Sends at once, on a connection of its own. It is for sign-in codes: all other mail goes by the outbox. */
  mailer: Mailer;
  openMailPool(): MailPool;
  media: MediaStore;
  push: PushService;
  openId: Partial<Record<SignInProvider, OpenIdClient>>;
  /** Keys the hashes of sign-in codes and addresses. */
  hashKey: string;
  /** How many sign-in codes one IP address, or IPv6 network, may ask for in an hour. */
  codesPerNetwork: number;
  /** Receives members' reports. */
  operatorEmail: string;
  webUrl: string;
  /** How the links that open the app on a phone begin. */
  appLinkStarts: string[];
  functionsUrl: string;
};

/** All that server code may touch. `now` is fixed for one request or job run. */
export type ServerContext = { db: Firestore; auth: Auth; services: ServerServices; now: number };

/** What a folder needs to declare its Cloud Functions. */
export type Deployment = {
  context(): ServerContext;
  options: Pick<GlobalOptions, 'secrets' | 'maxInstances'>;
};
