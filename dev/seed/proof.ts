import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { FocusSession } from '@/domain/commitments/focus';
import { photoKey } from '@/domain/commitments/photo';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { storeUpload } from '@/functions/src/modules/photos/storeUpload';

import { fromRoot } from '../stack/paths';
import type { Person } from './accounts';
import type { Identified } from './actions';
import type { ClockedServer } from './clockedServer';
import type { Details } from './history';
import type { Story } from './story';

const WITH_AVATARS: Person[] = ['maya', 'theo', 'priya', 'lucia'];

async function upload(server: ClockedServer, owner: Identified, picture: string) {
  const bytes = await readFile(fromRoot(`dev/seed/pictures/${picture}.jpg`));
  const { key } = await storeUpload(
    { ...server.context(), uid: owner.id },
    photoKey(owner.id, randomUUID()),
    bytes,
  );
  return key;
}

/** A session that lasted that many minutes, and has just ended. */
async function addSession(
  server: ClockedServer,
  owner: Identified,
  minutes: number,
  fields?: Partial<FocusSession>,
) {
  const id = randomUUID();
  const session: FocusSession = {
    id,
    ownerId: owner.id,
    commitmentId: null,
    plannedMinutes: minutes,
    startedAt: server.now() - minutes * MINUTE,
    endedAt: server.now(),
    state: 'finished',
    ...fields,
  };
  await server.act(owner, { kind: 'focus', payload: { session } });
  return id;
}

/** Stores the proof of a completion that is about to be sent. */
export async function addProof(
  server: ClockedServer,
  owner: Identified,
  commitmentId: string,
  details: Details,
) {
  const { photo, focusMinutes } = details;
  return {
    photoKey: photo ? await upload(server, owner, photo) : null,
    focusSessionId: focusMinutes ? await addSession(server, owner, focusMinutes, { commitmentId }) : null,
  };
}

export function tellAvatars({ server, members, now, at }: Story) {
  for (const person of WITH_AVATARS) {
    at(now - 15 * DAY, async () =>
      server.command(members[person], 'setAvatar', {
        photoKey: await upload(server, members[person], person),
      }),
    );
  }
}

/** Maya's sessions that prove no commitment, and one of Priya's that she can join. */
export function tellFocus({ server, members, now, when, at }: Story) {
  at(now - MINUTE, async () => {
    const terms = { title: 'Go through the ECG slides', deadline: now + 2 * HOUR };
    const { id } = await server.addCommitment(members.priya, terms);
    const running = { startedAt: server.now(), endedAt: null, state: 'running' } as const;
    await addSession(server, members.priya, 90, { ...running, commitmentId: id, shownOn: id });
  });
  at(when('maya', 4, '16:20'), () => addSession(server, members.maya, 25));
  at(when('maya', 2, '15:05'), () =>
    addSession(server, members.maya, 18, { plannedMinutes: 50, state: 'interrupted' }),
  );
}
