import { createHash } from 'node:crypto';

import { MINUTE } from '@/domain/time';
import { beginSignIn, redeemTicket, relayAnswer } from '@/functions/src/modules/openId/flow';

import { addresses } from '../support/addresses';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

const verifier = 'known-only-to-the-app';
const request = {
  client_id: 'google',
  redirect_uri: 'upheld://sign-in-return',
  state: 'the-state',
  nonce: 'the-nonce',
  code_challenge: createHash('sha256').update(verifier).digest('base64url'),
};
const REFUSED = { code: 'sign-in-failed' };

const paramsOf = (address: string) => Object.fromEntries(new URL(address).searchParams);

async function providerAnswer(sandbox: Sandbox) {
  const { headers } = await fetch(await beginSignIn(sandbox.context(), request), {
    method: 'POST',
    body: new URLSearchParams({ email: 'ann@upheld.test' }),
    redirect: 'manual',
  });
  return paramsOf(headers.get('location'));
}

test("a ticket works once, and only with the app's verifier", async ({ sandbox }) => {
  const { code: ticket, state } = paramsOf(
    await relayAnswer(sandbox.context(), await providerAnswer(sandbox)),
  );
  const redeem = (given: string) => redeemTicket(sandbox.context(), { ticket, verifier: given });
  expect(state).toBe('the-state');
  await expect(redeem('a-guess')).rejects.toMatchObject(REFUSED);
  await expect(redeem(verifier)).resolves.toEqual({ idToken: expect.any(String) });
  await expect(redeem(verifier)).rejects.toMatchObject(REFUSED);
});

test('an altered or stale state is refused', async ({ sandbox }) => {
  const answer = await providerAnswer(sandbox);
  await expect(relayAnswer(sandbox.context(), { ...answer, state: `x${answer.state}` })).rejects.toThrow(
    "didn't go through",
  );
  sandbox.advance(10 * MINUTE);
  await expect(relayAnswer(sandbox.context(), answer)).rejects.toThrow("didn't go through");
});

test('a sign-in returns only to the app, and only from a configured provider', async ({ sandbox }) => {
  const elsewhere = { ...request, redirect_uri: 'https://elsewhere.example/sign-in-return' };
  await expect(beginSignIn(sandbox.context(), elsewhere)).rejects.toThrow('Sign in from the Upheld app');
  sandbox.services.openId = {};
  await expect(beginSignIn(sandbox.context(), request)).rejects.toThrow("didn't go through");
});

test('in development a sign-in can return to Expo Go', async ({ sandbox }) => {
  const redirect_uri = `exp://${addresses.host}:${addresses.ports.web}/--/sign-in-return`;
  expect(await beginSignIn(sandbox.context(), { ...request, redirect_uri })).toContain('/openid/authorize');
});

test('the return function answers malformed and oversized requests with a refusal', async () => {
  for (const step of ['', '/begin', '/redeem']) {
    for (const data of [null, { state: 7, ticket: [] }, { ticket: 'x'.repeat(200_000), verifier }]) {
      const response = await fetch(`${addresses.functionsUrl}/signInReturn${step}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data }),
      });
      expect(response.status, step).toBe(400);
    }
  }
});
