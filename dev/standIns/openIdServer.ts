import { createHash, randomUUID } from 'node:crypto';

import express from 'express';

type Form = Record<string, string | undefined>;

const page = (body: string) =>
  `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Local sign-in</title>
  <body style="font: 16px/2 system-ui; max-width: 22em; margin: 3em auto; padding: 0 1em">${body}`;

const attribute = (text = '') => text.replace(/[&"<]/g, (character) => `&#${character.charCodeAt(0)};`);

/** The Auth emulator takes a token with no signature. */
const unsignedToken = (claims: object) =>
  `${[{ alg: 'none', typ: 'JWT' }, claims].map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.')}.`;

/** Stands in for Apple and Google: it vouches for whatever address is typed. */
export function openIdServer() {
  const grants = new Map<string, Form>();
  const unrevoked = new Map<string, string | undefined>();
  const router = express.Router().use(express.urlencoded({ extended: false }));

  router.get('/authorize', (_, response) => {
    response.send(
      page(`<h1>Local sign-in</h1><p>This stands in for Apple and Google.</p><form method="post">
        <label>Address <input name="email" type="email" required autofocus></label>
        <button>Allow</button> <button name="cancel" value="yes" formnovalidate>Cancel</button></form>`),
    );
  });

  router.post('/authorize', (request, response) => {
    const [asked, typed] = [request.query as Form, request.body as Form];
    const likeApple = asked.response_mode === 'form_post';
    const code = randomUUID();
    grants.set(code, { ...asked, email: typed.email });
    const answer = new URLSearchParams({ state: asked.state ?? '' });
    if (typed.cancel) answer.set('error', likeApple ? 'user_cancelled_authorize' : 'access_denied');
    else answer.set('code', code);

    if (!likeApple) return response.redirect(303, `${asked.redirect_uri}?${answer}`);
    const fields = [...answer].map(
      ([name, value]) => `<input type="hidden" name="${name}" value="${attribute(value)}">`,
    );
    response.send(
      page(`<form method="post" action="${attribute(asked.redirect_uri)}">${fields.join('')}</form>
        <script>document.forms[0].submit()</script>`),
    );
  });

  router.post('/token', (request, response) => {
    const { code = '', code_verifier = '', client_id, redirect_uri } = request.body as Form;
    const grant = grants.get(code);
    grants.delete(code);
    const challenge = createHash('sha256').update(code_verifier).digest('base64url');
    const fits = grant?.client_id === client_id && grant?.redirect_uri === redirect_uri;
    if (!grant || !fits || (grant.code_challenge ?? challenge) !== challenge) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const { email, nonce } = grant;
    const refreshToken = randomUUID();
    unrevoked.set(refreshToken, email);
    response.json({
      id_token: unsignedToken({
        sub: `${client_id}:${email}`,
        aud: client_id,
        email,
        email_verified: true,
        nonce,
      }),
      refresh_token: refreshToken,
    });
  });

  router.post('/revoke', (request, response) => {
    unrevoked.delete((request.body as Form).token ?? '');
    response.end();
  });

  return { router, hasGrant: (email: string) => [...unrevoked.values()].includes(email) };
}
