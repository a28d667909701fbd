import { createHash } from 'node:crypto';

import { logger } from 'firebase-functions/logger';
import { z } from 'zod/v3';

import { SIGN_IN_PROVIDERS, SIGN_IN_RETURN_PATH, type SignInProvider } from '@/domain/accounts/signIn';
import { parseInput } from '@/domain/input/parse';
import { Refusal } from '@/domain/input/refusals';

import type { ServerContext } from '../../platform/context';
import { keepAppleGrant } from './appleGrants';
import { askProvider } from './clients';
import { sealed } from './seal';

// Apple and Google return only to an https address, so the server stands between them and the app. The app
// gets a ticket that is worth nothing without the verifier it holds, and that works once, as the code in it does.

const token = z.string().min(1).max(4000);

const requestSchema = z.object({
  client_id: z.enum(SIGN_IN_PROVIDERS),
  redirect_uri: token,
  state: token,
  code_challenge: token,
  nonce: token,
});

type AppRequest = z.infer<typeof requestSchema>;

const states = sealed<AppRequest>('sign-in state');
const tickets = sealed<{ provider: SignInProvider; challenge: string; code: string }>('sign-in ticket');

const ownAddress = ({ services }: ServerContext) => `${services.functionsUrl}/signInReturn`;

function clientOf({ services }: ServerContext, provider: SignInProvider) {
  const client = services.openId[provider];
  if (!client) throw new Refusal('sign-in-failed');
  return client;
}

/** Returns the provider's page. Each is given what it supports to tie its code to this request. */
export async function beginSignIn(ctx: ServerContext, query: unknown) {
  const request = parseInput(requestSchema, query);
  const starts = [...ctx.services.appLinkStarts, `${ctx.services.webUrl}/`];
  if (!starts.some((start) => request.redirect_uri === start + SIGN_IN_RETURN_PATH)) {
    throw new Refusal('sign-in-failed', `Sign in from the Upheld app, or at ${ctx.services.webUrl}.`);
  }

  const { clientId, authorizationUrl } = clientOf(ctx, request.client_id);
  const { nonce, code_challenge } = request;
  const particulars: Record<SignInProvider, Record<string, string>> = {
    apple: { scope: 'openid email', response_mode: 'form_post', nonce },
    google: {
      scope: 'openid email',
      prompt: 'select_account',
      code_challenge,
      code_challenge_method: 'S256',
    },
  };
  return `${authorizationUrl}?${new URLSearchParams({
    client_id: clientId,
    redirect_uri: ownAddress(ctx),
    response_type: 'code',
    state: await states.seal(ctx, request),
    ...particulars[request.client_id],
  })}`;
}

const answerSchema = z.object({ state: token, code: token.optional(), error: token.optional() });

/** Returns the app's address. */
export async function relayAnswer(ctx: ServerContext, answer: unknown) {
  const { state, code, error = 'server_error' } = parseInput(answerSchema, answer);
  const request = await states.open(ctx, state);
  const outcome: Record<string, string> = code
    ? {
        code: await tickets.seal(ctx, {
          provider: request.client_id,
          challenge: request.code_challenge,
          code,
        }),
      }
    : { error: error === 'user_cancelled_authorize' ? 'access_denied' : error };
  return `${request.redirect_uri}?${new URLSearchParams({ ...outcome, state: request.state })}`;
}

export async function redeemTicket(ctx: ServerContext, input: unknown) {
  const { ticket, verifier } = parseInput(z.object({ ticket: token, verifier: token }), input);
  const { provider, challenge, code } = await tickets.open(ctx, ticket);
  if (createHash('sha256').update(verifier).digest('base64url') !== challenge)
    throw new Refusal('sign-in-failed');

  const client = clientOf(ctx, provider);
  const response = await askProvider(client, client.tokenUrl, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: ownAddress(ctx),
    ...(provider === 'google' && { code_verifier: verifier }),
  });
  if (!response.ok) {
    logger.warn(`${provider} refused a sign-in code`, await response.text());
    throw new Refusal('sign-in-failed');
  }

  const tokens = (await response.json()) as { id_token: string; refresh_token: string };
  if (provider === 'apple') await keepAppleGrant(ctx, tokens.id_token, tokens.refresh_token);
  return { idToken: tokens.id_token };
}
