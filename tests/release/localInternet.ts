import { createHash, createPublicKey } from 'node:crypto';
import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { generate } from 'selfsigned';

import { LOOPBACK, PROJECT_ID } from '@/dev/addresses';

import { addresses } from '../support/addresses';
import { passTo, productionFunctions } from '../support/passTo';

export const SETTINGS = {
  UPHELD_FIREBASE_PROJECT_ID: PROJECT_ID,
  UPHELD_FIREBASE_API_KEY: 'demo-key',
  UPHELD_FUNCTIONS_URL: 'https://functions.upheld.test',
  UPHELD_WEB_URL: 'https://app.upheld.test',
  UPHELD_SUPPORT_EMAIL: 'support@upheld.test',
  UPHELD_SIGN_IN_PROVIDERS: 'google',
  UPHELD_SENTRY_DSN: 'https://key@sentry.upheld.test/1',
};

/** One TLS server on loopback that answers for every host that the production app may ask. */
export async function startLocalInternet(webHostUrl: string) {
  const crashReports: string[] = [];
  const hosts: Record<string, RequestListener> = {
    'app.upheld.test': passTo((path) => `${webHostUrl}/${path}`),
    'functions.upheld.test': productionFunctions,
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
