import { randomUUID } from 'node:crypto';

import { paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';

import { type Person, TEST_ACCOUNTS } from './accounts';
import { type Story, zoneOf } from './story';

const PEERS: [Person, Person][] = [
  ['maya', 'theo'],
  ['maya', 'priya'],
  ['maya', 'jonas'],
  ['maya', 'lucia'],
  ['theo', 'priya'],
  ['theo', 'jonas'],
  ['priya', 'lucia'],
];

/** Five friends, and Sam, who has just joined and asked Maya to be a peer. Jonas's report waits for the operator. */
export function tellPeople({ server, members, now, at }: Story) {
  for (const person of Object.keys(TEST_ACCOUNTS) as Person[]) {
    at(now - (person === 'sam' ? 3 * HOUR : 25 * DAY), async () => {
      members[person] = await server.addMember({ ...TEST_ACCOUNTS[person], timezone: zoneOf(person) });
    });
    at(now, () => server.command(members[person], 'checkIn', {}));
    at(now, () => server.update(paths.settings.doc(members[person].id), { activitySeenAt: now - DAY }));
  }
  for (const [one, other] of PEERS) at(now - 24 * DAY, () => server.makePeers(members[one], members[other]));
  at(now - 2 * HOUR, () => server.command(members.sam, 'requestPeer', { personId: members.maya.id }));
  at(now - HOUR, () =>
    server.command(members.jonas, 'report', {
      reportId: randomUUID(),
      target: { kind: 'person', personId: members.sam.id },
      reason: 'spam',
      details: 'Nobody I know has heard of this account.',
    }),
  );
}
