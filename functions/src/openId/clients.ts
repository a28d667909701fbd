import { sign } from 'node:crypto';

import { z } from 'zod/v3';

import type { ServerServices } from '../services';

const text = z.string().min(1);

const appleKeySchema = z.object({ clientId: text, teamId: text, keyId: text, privateKey: text });

export const providerKeysSchema = z.strictObject({
  apple: appleKeySchema.optional(),
  google: z.optional(z.object({ clientId: text, clientSecret: text })),
});

/** Apple's client secret is a short-lived token, signed with the team's key. */
function appleSecret({ clientId, teamId, keyId, privateKey }: z.infer<typeof appleKeySchema>) {
  const iat = Math.floor(Date.now() / 1000);
  const signed = [
    { alg: 'ES256', kid: keyId },
    { iss: teamId, sub: clientId, aud: 'https://appleid.apple.com', iat, exp: iat + 300 },
  ]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signed), { key: privateKey, dsaEncoding: 'ieee-p1363' });
  return `${signed}.${signature.toString('base64url')}`;
}

export const openIdClients = ({
  apple,
  google,
}: z.infer<typeof providerKeysSchema>): ServerServices['openId'] => ({
  apple: apple && {
    clientId: apple.clientId,
    clientSecret: () => appleSecret(apple),
    authorizationUrl: 'https://appleid.apple.com/auth/authorize',
    tokenUrl: 'https://appleid.apple.com/auth/token',
    revocationUrl: 'https://appleid.apple.com/auth/revoke',
  },
  google: google && {
    clientId: google.clientId,
    clientSecret: () => google.clientSecret,
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
  },
});
