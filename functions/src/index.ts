import { projectID } from 'firebase-functions/params';

import { buildServer } from './buildServer';
import { migrationTriggers } from './modules/migration';
import { openIdClients } from './modules/openId/clients';
import { jobFunctions, readParameters, secrets, servesRelease1 } from './parameters';
import { createFirestoreMediaStore } from './platform/firestoreMediaStore';
import { createInboxPush } from './platform/inboxPush';
import { smtpServices } from './platform/smtpMailer';

const IMPLICIT_TLS_PORT = 465;

/** An instance answers 80 requests at once. Without a limit, each function may start a hundred. */
const maxInstances = 10;

const server = buildServer(
  (db) => {
    const given = readParameters();
    const mail = smtpServices(
      {
        host: given.SMTP_HOST,
        port: given.SMTP_PORT,
        secure: given.SMTP_PORT === IMPLICIT_TLS_PORT,
        requireTLS: true,
        auth: { user: given.SMTP_USER, pass: given.SMTP_PASSWORD },
      },
      given.MAIL_FROM,
    );
    return {
      ...mail,
      media: createFirestoreMediaStore(db),
      push: createInboxPush(db),
      openId: openIdClients(given.PROVIDER_KEYS),
      hashKey: given.HASH_KEY,
      // As many as the sign-ups that Firebase Authentication allows one IP address.
      codesPerNetwork: 100,
      operatorEmail: given.OPERATOR_EMAIL,
      webUrl: given.WEB_URL,
      appLinkStarts: ['upheld://'],
      functionsUrl: `https://us-central1-${projectID.value()}.cloudfunctions.net`,
    };
  },
  { secrets, maxInstances },
  jobFunctions,
);

module.exports = {
  ...server,
  ...migrationTriggers({ maxInstances, omit: servesRelease1.equals(false) }, jobFunctions),
};
