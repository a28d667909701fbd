import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { APIRequestContext } from '@playwright/test';
import { createRemoteJWKSet, jwtVerify } from 'jose';

import { SIGN_IN_PROVIDERS, type SignInProvider } from '@/domain/accounts/signIn';
import { revokeAppleGrant } from '@/functions/src/modules/openId/appleGrants';
import { askProvider } from '@/functions/src/modules/openId/clients';
import { beginSignIn, redeemTicket, relayAnswer } from '@/functions/src/modules/openId/flow';

import type { Sandbox } from '../support/sandbox';
import { test as base, expect } from '../support/server';

// The stand-in in dev/ agrees with whatever we believed. oidc-provider holds the server to the standard.

const EMAIL = 'ann@upheld.test';
const SECRET = 'known-to-the-server';

const test = base.extend<{ issuer: string }>({
  issuer: [
    async ({ sandbox: { services } }, use) => {
      const { default: Provider, interactionPolicy } = await import('oidc-provider');
      const selectAccount = new interactionPolicy.Prompt({ name: 'select_account', requestable: true });
      // Its login page does for Google's choice of account.
      selectAccount.checks.clear();
      const server = createServer().listen(0, '127.0.0.1');
      await once(server, 'listening');
      const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
      const provider = new Provider(issuer, {
        clients: SIGN_IN_PROVIDERS.map((name) => ({
          client_id: name,
          client_secret: SECRET,
          token_endpoint_auth_method: 'client_secret_post',
          grant_types: ['authorization_code', 'refresh_token'],
          redirect_uris: [`${services.functionsUrl}/signInReturn`],
        })),
        claims: { email: ['email', 'email_verified'] },
        findAccount: (_, sub) => ({
          accountId: sub,
          claims: () => ({ sub, email: sub, email_verified: true }),
        }),
        features: { revocation: { enabled: true } },
        // As Apple and Google document themselves.
        interactions: { policy: [...interactionPolicy.base(), selectAccount] },
        conformIdTokenClaims: false,
        pkce: { required: (_, { clientId }) => clientId === 'google' },
        issueRefreshToken: (_, { clientId }) => clientId === 'apple',
      });
      server.on('request', provider.callback());

      const client = (clientId: string) => ({
        clientId,
        clientSecret: async () => SECRET,
        authorizationUrl: `${issuer}/auth`,
        tokenUrl: `${issuer}/token`,
        revocationUrl: `${issuer}/token/revocation`,
      });
      services.openId = { apple: client('apple'), google: client('google') };
      await use(issuer);
      server.close().closeAllConnections();
    },
    { auto: true },
  ],
});

const paramsOf = (address: string) => Object.fromEntries(new URL(address).searchParams);

const hiddenFields = (html: string) =>
  Object.fromEntries(
    [...html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)].map((match) => match.slice(1)),
  );

/** Goes through the provider's pages as a person would, and gives what it then sends to our server. */
async function answerAt(browser: APIRequestContext, address: string, allow: boolean): Promise<object> {
  if (new URL(address).pathname.endsWith('/signInReturn')) return paramsOf(address);
  let response = await browser.get(address, { maxRedirects: 0 });
  if (!response.headers().location) {
    const fields = hiddenFields(await response.text());
    if (!fields.prompt) return fields;
    response = allow
      ? await browser.post(address, { form: { ...fields, login: EMAIL }, maxRedirects: 0 })
      : await browser.get(`${address}/abort`, { maxRedirects: 0 });
  }
  return answerAt(browser, new URL(response.headers().location, address).href, allow);
}

async function signIn(sandbox: Sandbox, browser: APIRequestContext, provider: SignInProvider, allow = true) {
  const verifier = randomUUID() + randomUUID();
  const page = await beginSignIn(sandbox.context(), {
    client_id: provider,
    redirect_uri: 'upheld://sign-in-return',
    state: 'the-state',
    nonce: 'the-nonce',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
  });
  const returned = paramsOf(await relayAnswer(sandbox.context(), await answerAt(browser, page, allow)));
  return { returned, redeem: () => redeemTicket(sandbox.context(), { ticket: returned.code, verifier }) };
}

for (const provider of SIGN_IN_PROVIDERS) {
  test(`the ${provider} flow ends in a signed token for the address, once`, async ({
    sandbox,
    request,
    issuer,
  }) => {
    const { returned, redeem } = await signIn(sandbox, request, provider);
    expect(returned).toEqual({ code: expect.any(String), state: 'the-state' });

    const keys = createRemoteJWKSet(new URL(`${issuer}/jwks`));
    const { payload } = await jwtVerify((await redeem()).idToken, keys, { issuer, audience: provider });
    expect(payload).toMatchObject({ email: EMAIL, email_verified: true });
    expect(payload.nonce).toBe(provider === 'apple' ? 'the-nonce' : undefined);
    await expect(redeem()).rejects.toMatchObject({ code: 'sign-in-failed' });
  });

  test(`cancelling the ${provider} flow returns to the app`, async ({ sandbox, request }) => {
    const { returned } = await signIn(sandbox, request, provider, false);
    expect(returned).toEqual({ error: 'access_denied', state: 'the-state' });
  });
}

test('a wrong client secret is a refusal', async ({ sandbox, request }) => {
  sandbox.services.openId.google.clientSecret = async () => 'mistyped';
  const { redeem } = await signIn(sandbox, request, 'google');
  await expect(redeem()).rejects.toMatchObject({ code: 'sign-in-failed' });
});

test('the grant that is kept for Apple can be revoked', async ({ sandbox, request }) => {
  await (await signIn(sandbox, request, 'apple')).redeem();
  const [{ refreshToken }] = await sandbox.all({ path: 'appleGrants' });
  const { apple } = sandbox.services.openId;
  const refresh = () =>
    askProvider(apple, apple.tokenUrl, { grant_type: 'refresh_token', refresh_token: refreshToken });

  expect((await refresh()).status).toBe(200);
  await revokeAppleGrant(sandbox.context(), refreshToken);
  expect((await refresh()).status).toBe(400);
});
