import { randomBytes, randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import type { Intent } from '@/domain/actions';
import { createClient } from '@/shared/services/firebase/createClient';
import { createDatabase } from '@/shared/services/firebase/createDatabase';
import type { Bytes } from '@/shared/services/media/photoFolder';
import { transferPhoto } from '@/shared/services/media/transferPhoto';
import type { Backend } from '@/shared/services/registry';

/** The app's own client, for a throwaway account whose mail goes to a plus address of the mailbox. */
export function openDevice(backend: Backend, mailbox: string) {
  const handle = `smoke_${randomBytes(4).readUInt32BE()}`;
  let clockOffset = 0;
  const clock = { expectReply: () => (serverTime: number) => void (clockOffset = serverTime - Date.now()) };
  const now = () => Date.now() + clockOffset;
  const client = createClient(backend, clock, inMemoryPersistence, handle);
  const media = { url: `${backend.functionsUrl}/media`, fetch, loadClient: async () => client };

  return {
    ...client,
    database: createDatabase(client.app, backend.firestoreSettings),
    handle,
    email: mailbox.replace('@', `+${handle}@`),
    get id() {
      return client.auth.currentUser!.uid;
    },
    now,
    async act(intent: Intent) {
      const actions = [{ ...intent, id: randomUUID(), madeAt: now() }];
      const [result] = await client.command('sendActions', { actions, deviceTime: now() });
      if (result?.status !== 'applied')
        throw new Error(`A ${intent.kind} came back ${JSON.stringify(result)}.`);
    },
    transferPhoto: (key: string, bytes?: Bytes) => transferPhoto(media, key, bytes),
    close: () => deleteApp(client.app),
  };
}

export type Device = ReturnType<typeof openDevice>;
