import { generateKeyPairSync, verify } from 'node:crypto';

import { openIdClients } from './clients';

test("Apple's client secret is an ES256 token that names the team, the key and the app", async () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  const clients = openIdClients({
    apple: { clientId: 'app.web', teamId: 'TEAM', keyId: 'KEY', privateKey: pem },
  });
  const [header, claims, signature] = (await clients.apple.clientSecret()).split('.');
  const bytes = (part: string) => Buffer.from(part, 'base64url');

  expect(JSON.parse(`${bytes(header)}`)).toEqual({ alg: 'ES256', kid: 'KEY' });
  expect(JSON.parse(`${bytes(claims)}`)).toMatchObject({
    iss: 'TEAM',
    sub: 'app.web',
    aud: 'https://appleid.apple.com',
  });
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' } as const;
  expect(verify('sha256', Buffer.from(`${header}.${claims}`), key, bytes(signature))).toBe(true);
  expect(clients.google).toBeUndefined();
});
