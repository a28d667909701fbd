import { createHash, createPublicKey } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest, type RequestListener } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';

import { generate } from 'selfsigned';
import sirv from 'sirv';

import { LOOPBACK, PROJECT_ID } from '@/dev/addresses';
import { PRODUCTION_PREFIX } from '@/dev/server/names';

import { addresses } from '../support/addresses';

export const SETTINGS = {
  UPHELD_FIREBASE_PROJECT_ID: PROJECT_ID,
  UPHELD_FIREBASE_API_KEY: 'demo-key',
  UPHELD_FUNCTIONS_URL: 'https://functions.upheld.test',
  UPHELD_WEB_URL: 'https://app.upheld.test',
  UPHELD_SUPPORT_EMAIL: 'support@upheld.test',
  UPHELD_SIGN_IN_PROVIDERS: '',
  UPHELD_SENTRY_DSN: 'https://key@sentry.upheld.test/1',
};

const passTo =
  (urlOf: (path: string) => string): RequestListener =>
  (request, response) => {
    const { method, headers, url = '/' } = request;
    const onward = httpRequest(urlOf(url.slice(1)), { method, headers }, (reply) => {
      response.writeHead(reply.statusCode ?? 502, reply.headers).flushHeaders();
      pipeline(reply, response, () => {});
    });
    request.pipe(onward.on('error', () => response.destroy()));
  };

/** One TLS server on loopback that answers for every host that the production app may ask. */
export async function startLocalInternet(webFolder: string) {
  const crashReports: string[] = [];
  const hosts: Record<string, RequestListener> = {
    'app.upheld.test': sirv(webFolder, { single: true, dev: true }),
    'functions.upheld.test': passTo((path) => `${addresses.functionsUrl}/${PRODUCTION_PREFIX}${path}`),
    'firestore.googleapis.com': passTo((path) => `http://${addresses.firestoreHost}/${path}`),
    'identitytoolkit.googleapis.com': passTo(
      (path) => `${addresses.authUrl}/identitytoolkit.googleapis.com/${path}`,
    ),
    'securetoken.googleapis.com': passTo((path) => `${addresses.authUrl}/securetoken.googleapis.com/${path}`),
    async 'sentry.upheld.test'(request, response) {
      crashReports.push(await text(request));
      response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end();
    },
  };

  let up = true;
  const { private: key, cert } = await generate();
  const publicKey = createPublicKey(cert).export({ type: 'spki', format: 'der' });
  const server = createServer({ key, cert }, (request, response) => {
    const answer = up && hosts[request.headers.host ?? ''];
    if (answer) answer(request, response);
    else response.destroy();
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return {
    crashReports,
    hostNames: Object.keys(hosts),
    chromiumArgs: [
      `--host-resolver-rules=MAP * ${LOOPBACK}:${(server.address() as AddressInfo).port}`,
      `--ignore-certificate-errors-spki-list=${createHash('sha256').update(publicKey).digest('base64')}`,
      '--no-proxy-server',
    ],
    setUp(isUp: boolean) {
      up = isUp;
      if (!up) server.closeAllConnections();
    },
    close: () => server.close().closeAllConnections(),
  };
}
