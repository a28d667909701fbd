import { randomUUID } from 'node:crypto';

import { clockedServer } from '@/dev/seed/clockedServer';
import { productionServices } from '@/dev/server/services';
import { connectAdmin } from '@/dev/stack/admin';
import type { SentNotice } from '@/dev/standIns/api';
import { createMemoryMediaStore } from '@/dev/standIns/memoryMediaStore';
import { recordPush } from '@/dev/standIns/recordingPush';
import type { Mail } from '@/functions/src/platform/context';

import { addresses } from './addresses';

/** An empty project on the emulators, with a clock of its own. */
export function openSandbox() {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const { db, auth, disconnect } = connectAdmin(addresses, projectId);
  const mails: Mail[] = [];
  const notices: SentNotice[] = [];
  const files = new Map<string, Buffer>();

  const mailer = { send: async (mail: Mail) => void mails.push(mail), close() {} };
  const production = productionServices({ db, auth }, addresses, {
    mailer,
    openMailPool: () => mailer,
  });
  const services = {
    ...production,
    media: createMemoryMediaStore(files),
    push: recordPush(production.push, (sent) => notices.push(sent)),
  };

  async function close() {
    await disconnect();
    const documents = `projects/${projectId}/databases/(default)/documents`;
    await fetch(`http://${addresses.firestoreHost}/emulator/v1/${documents}`, { method: 'DELETE' });
  }

  return { ...clockedServer({ db, auth, services }), projectId, mails, notices, files, close };
}

export type Sandbox = ReturnType<typeof openSandbox>;
