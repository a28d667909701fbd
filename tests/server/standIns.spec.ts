import { randomUUID } from 'node:crypto';

import { productionServices } from '@/dev/server/services';

import { addresses } from '../support/addresses';
import { expect, test } from '../support/server';

test('the production mailer delivers to the local mailbox over TLS', async ({ live }) => {
  const mail = { to: `${randomUUID()}@upheld.test`, subject: 'Grüße 🔥', text: 'Your code is 042517.\n' };
  await productionServices(live, addresses).mailer.send(mail);

  expect(await live.mailsTo(mail.to)).toMatchObject([mail]);
  expect(await live.lastCodeFor(mail.to)).toBe('042517');
});

test('the push stand-in records what the deployed functions send', async ({ live }) => {
  const [ann, bob] = [await live.addMember(), await live.addMember()];
  await live.command(ann, 'requestPeer', { personId: bob.id });

  expect(await live.noticesTo(bob)).toMatchObject([{ kind: 'peerRequest', actorId: ann.id }]);
  expect(await live.noticesTo(ann)).toEqual([]);
});

test('the stand-ins answer the app and refuse every other site', async () => {
  const statusFor = async (origin: string) => {
    const headers = { Origin: origin, 'Content-Type': 'application/json' };
    return (await fetch(`${addresses.standInsUrl}/api/listMail`, { method: 'POST', headers, body: '{}' }))
      .status;
  };

  expect(await statusFor(addresses.webUrl)).toBe(200);
  expect(await statusFor('https://elsewhere.example')).toBe(403);
  expect(await statusFor(`http://elsewhere.example:${addresses.ports.web}`)).toBe(403);
  expect(await statusFor('http://localhost:3000')).toBe(403);
  expect(await statusFor('null')).toBe(403);
  expect((await fetch(`${addresses.standInsUrl}/api/listMail`)).status).toBe(404);
});
