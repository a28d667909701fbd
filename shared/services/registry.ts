import type { FirebaseOptions } from 'firebase/app';
import type * as FirebaseAuth from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';

import type { SignInProvider } from '@/domain/accounts/signIn';
import type { RenditionKind } from '@/domain/commitments/photoSize';

import { isExpected } from './failures';

export type Backend = {
  options: FirebaseOptions;
  /** The address under which each Cloud Function answers by name, with no trailing slash. */
  functionsUrl: string;
  /** The server refuses an app that is older than it can serve. */
  appVersion: string;
  firestoreSettings?: FirestoreSettings;
  /** Runs once, in the tick that creates the Auth client. An entry that imported `sdk` would load it at launch. */
  prepareAuth?: (auth: FirebaseAuth.Auth, sdk: typeof FirebaseAuth) => void;
};

/** 'small' is enough for a card or a list. */
export type PhotoDetail = 'small' | 'whole';

export type MediaStore = {
  upload(localUri: string, key: string, kind?: RenditionKind): Promise<string>;
  /** An address on this device for the photo, if the member may see it. */
  urlFor(key: string, detail?: PhotoDetail): Promise<string>;
  /** The same at once, if it has been found before and the copy is still there. */
  knownUrlFor(key: string, detail?: PhotoDetail): string | undefined;
  /** Takes in a rendition that came with a document, and gives its address. */
  keepRendition(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** The photo itself, of which no copy is kept. */
  download(key: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Drops this device's downloaded copies of the given photos, or of all. */
  forget(keys?: string[]): Promise<void>;
};

export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export type LocalNotification = { id: string; at: number; title: string; body: string; path: string };

export type Alarm = Omit<LocalNotification, 'id'>;

/** The device's half of the push service. The server's half sends. */
export type PushService = {
  permission(): Promise<PushPermission>;
  /** Asks for permission where the system still allows asking. */
  register(): Promise<PushPermission>;
  /** Replaces everything that is scheduled. */
  schedule(notifications: LocalNotification[]): Promise<void>;
  announce(notification: LocalNotification): Promise<void>;
  /** Sets or cancels the one alarm, which is apart from the schedule and rings only if the app is not in front. */
  setAlarm(alarm: Alarm | null): Promise<void>;
  /** Cancels what is scheduled and dismisses what is shown. */
  clear(): Promise<void>;
  onOpen(open: (path: string) => void): () => void;
};

export type CrashReporter = { start(): void; report(error: unknown): void };

export type Services = {
  backend: Backend;
  media: MediaStore;
  push: PushService;
  crashes: CrashReporter;
  /** The providers that get a sign-in button. */
  signInProviders: SignInProvider[];
  /** Where the web build is served. Invite links point there. */
  webUrl: string;
  supportEmail: string;
};

let current: Services | undefined;

export function provideServices(handedIn: Services) {
  current = handedIn;
}

export function services(): Services {
  if (!current) throw new Error('The entry point has not handed in its services.');
  return current;
}

/** For a catch that carries on. A refusal or a bad connection is no crash, and anything else may be one. */
export function reportUnexpected(error: unknown) {
  if (!isExpected(error)) current?.crashes.report(error);
}
