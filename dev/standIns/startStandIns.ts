import cors from 'cors';
import express, { type RequestHandler } from 'express';
import type { Auth } from 'firebase-admin/auth';

import { type Addresses, LOOPBACK } from '../addresses';
import type { Lifetime } from '../stack/lifetime';
import { listen } from '../stack/network';
import type { SentNotice, StandInsApi } from './api';
import { startMailbox } from './mailbox';
import { createMemoryMediaStore } from './memoryMediaStore';
import { openIdServer } from './openIdServer';

/**
 * The API hands out sign-in codes and tokens, so no other site open in the developer's browser may use it.
 * Every call is a POST, and a browser names the calling page's origin on every POST.
 */
function onlyForTheApp({ host, ports }: Addresses): RequestHandler {
  const appOrigins = [host, LOOPBACK, 'localhost'].map((name) => `http://${name}:${ports.web}`);
  return ({ headers: { origin } }, response, next) => {
    if (origin === undefined || appOrigins.includes(origin)) next();
    else response.status(403).send('Only the app may use the stand-ins.');
  };
}

function routesOf(api: StandInsApi) {
  const router = express.Router();
  for (const [name, handle] of Object.entries(api)) {
    router.post(`/${name}`, (request, response) =>
      handle(request.body).then(
        (result) => response.json({ result }),
        (error: Error) => response.status(500).type('text').send(error.message),
      ),
    );
  }
  return router;
}

export async function startStandIns(lifetime: Lifetime, addresses: Addresses, auth: Auth) {
  const mailbox = await startMailbox(addresses.ports.smtp);
  lifetime.onEnd(mailbox.stop);
  const media = createMemoryMediaStore();
  const openId = openIdServer();
  const notices: SentNotice[] = [];

  const api: StandInsApi = {
    listMail: async ({ to }) => mailbox.list(to),
    putMedia: ({ key, base64 }) => media.put(key, Buffer.from(base64, 'base64')),
    getMedia: async ({ key }) => (await media.get(key))?.toString('base64') ?? null,
    removeMedia: ({ key }) => media.remove(key),
    recordNotice: async (sent) => void notices.push(sent),
    listNotices: async ({ userId }) =>
      notices.filter((sent) => sent.userId === userId).map((sent) => sent.notice),
    hasOpenIdGrant: async ({ email }) => openId.hasGrant(email),
    makeSignInToken: async ({ email }) => auth.createCustomToken((await auth.getUserByEmail(email)).uid),
  };

  const app = express();
  app.use('/api', onlyForTheApp(addresses), cors(), express.json({ limit: '10mb' }), routesOf(api));
  app.use('/openid', openId.router);
  await listen(lifetime, app, addresses, 'standIns');
}
