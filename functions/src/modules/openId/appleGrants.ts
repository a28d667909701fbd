import type { UserRecord } from 'firebase-admin/auth';
import { decodeJwt } from 'jose';

import { collectionAt } from '@/domain/store/paths';

import type { ServerContext } from '../../platform/context';
import { keyedHash } from '../../platform/keyedHash';
import { askProvider } from './clients';

/** Apple requires that deleting an account revokes its sign-in, which takes this token. */
const appleGrants = collectionAt<{ id: string; refreshToken: string }>('appleGrants');

const grantId = (ctx: ServerContext, appleUserId: string) => keyedHash(ctx, 'apple user', appleUserId);

export async function keepAppleGrant(ctx: ServerContext, idToken: string, refreshToken: string) {
  // It came straight from Apple over TLS, and Firebase checks its signature next.
  const id = grantId(ctx, decodeJwt(idToken).sub!);
  await ctx.db.doc(appleGrants.doc(id)).set({ id, refreshToken });
}

export function appleGrantPath(ctx: ServerContext, user: UserRecord | null | undefined) {
  const apple = user?.providerData.find(({ providerId }) => providerId === 'apple.com');
  return apple && appleGrants.doc(grantId(ctx, apple.uid));
}

export async function revokeAppleGrant({ services }: ServerContext, token: string) {
  const client = services.openId.apple;
  if (!client?.revocationUrl) return;
  const { ok, status } = await askProvider(client, client.revocationUrl, {
    token,
    token_type_hint: 'refresh_token',
  });
  if (!ok) throw new Error(`Apple answered a revocation with ${status}.`);
}
