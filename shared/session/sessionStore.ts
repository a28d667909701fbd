import { create } from 'zustand';

import type { Account, Preferences } from '@/domain/accounts/account';
import type { Access } from '@/domain/social/access';
import type { Profile } from '@/domain/social/people';
import type { Sync } from '@/shared/sync/openSync';

/** The documents without which no screen behind sign-in can draw. */
export type MemberDocs = { access: Access; account: Account; profile: Profile; preferences: Preferences };

export type Session =
  | { stage: 'starting' | 'signedOut'; sync?: undefined }
  | { stage: 'loading' | 'onboarding'; sync: Sync }
  | { stage: 'ready'; sync: Sync; docs: MemberDocs };

export const useSession = create<Session>(() => ({ stage: 'starting' }));

export const setSession = (session: Session) => useSession.setState(session, true);
