import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod/v3';

import { SECOND } from '@/domain/time';

import type { OpenIdClient, ServerServices } from '../../platform/context';

const text = z.string().min(1);

const appleKeySchema = z.object({ clientId: text, teamId: text, keyId: text, privateKey: text });

export const providerKeysSchema = z.strictObject({
  apple: appleKeySchema.optional(),
  google: z.optional(z.object({ clientId: text, clientSecret: text })),
});

/** Apple's client secret is a short-lived token, signed with the team's key. */
const appleSecret = async ({ clientId, teamId, keyId, privateKey }: z.infer<typeof appleKeySchema>) =>
  new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience('https://appleid.apple.com')
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(await importPKCS8(privateKey, 'ES256'));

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
    clientSecret: async () => google.clientSecret,
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
  },
});

export const askProvider = async (client: OpenIdClient, url: string, form: Record<string, string>) =>
  fetch(url, {
    method: 'POST',
    body: new URLSearchParams({
      ...form,
      client_id: client.clientId,
      client_secret: await client.clientSecret(),
    }),
    signal: AbortSignal.timeout(5 * SECOND),
  });
