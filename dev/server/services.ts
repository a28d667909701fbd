import type {
  MediaStore,
  OpenIdClient,
  ServerContext,
  ServerServices,
} from '@/functions/src/platform/context';
import { createFirestoreMediaStore } from '@/functions/src/platform/firestoreMediaStore';
import { createInboxPush } from '@/functions/src/platform/inboxPush';
import { smtpServices } from '@/functions/src/platform/smtpMailer';

import { type Addresses, LOOPBACK } from '../addresses';
import { connectStandIns } from '../standIns/api';
import { recordPush } from '../standIns/recordingPush';

type Project = Pick<ServerContext, 'db' | 'auth'>;

function localSmtp({ ports }: Addresses) {
  // The local mailbox speaks TLS with a self-signed certificate.
  const transport = {
    host: LOOPBACK,
    port: ports.smtp,
    requireTLS: true,
    tls: { rejectUnauthorized: false },
  };
  return smtpServices(transport, 'Upheld <hello@upheld.test>');
}

const localOpenIdClient = (clientId: string, { host, ports }: Addresses): OpenIdClient => ({
  clientId,
  clientSecret: async () => 'a-secret-for-development-only',
  authorizationUrl: `http://${host}:${ports.standIns}/openid/authorize`,
  tokenUrl: `http://${LOOPBACK}:${ports.standIns}/openid/token`,
  revocationUrl: `http://${LOOPBACK}:${ports.standIns}/openid/revoke`,
});

const standInsAt = ({ ports }: Addresses) => connectStandIns(`http://${LOOPBACK}:${ports.standIns}`);

/** Each emulated function is a process of its own, so the files are kept in the stand-ins' process. */
export function sharedMemoryMediaStore(addresses: Addresses): MediaStore {
  const standIns = standInsAt(addresses);
  return {
    put: (key, bytes) => standIns('putMedia', { key, base64: bytes.toString('base64') }),
    async get(key) {
      const base64 = await standIns('getMedia', { key });
      return base64 === null ? null : Buffer.from(base64, 'base64');
    },
    remove: (key) => standIns('removeMedia', { key }),
  };
}

/** The services that production runs, pointed at servers on this computer. */
export function productionServices(
  { db }: Project,
  addresses: Addresses,
  mail = localSmtp(addresses),
): ServerServices {
  return {
    ...mail,
    media: createFirestoreMediaStore(db),
    push: createInboxPush(db),
    openId: { apple: localOpenIdClient('apple', addresses), google: localOpenIdClient('google', addresses) },
    hashKey: 'a-key-for-development-only',
    // Nothing here names a caller's address, so all devices and tests share one allowance.
    codesPerNetwork: 2000,
    operatorEmail: 'operator@upheld.test',
    webUrl: addresses.webUrl,
    // The second is Expo Go's.
    appLinkStarts: ['upheld://', `exp://${addresses.host}:${addresses.ports.web}/--/`],
    functionsUrl: addresses.functionsUrl,
  };
}

export function standInServices(project: Project, addresses: Addresses): ServerServices {
  const production = productionServices(project, addresses);
  return {
    ...production,
    media: sharedMemoryMediaStore(addresses),
    push: recordPush(production.push, (sent) => standInsAt(addresses)('recordNotice', sent)),
  };
}
