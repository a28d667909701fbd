import { randomUUID } from 'node:crypto';

import { paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';

import { addProof } from './proof';
import type { Story } from './story';

/** Two commitments that Maya nudged: Theo kept his and then took its photo down, and Priya deleted hers. */
export function tellFriends({ server, members, now, at }: Story) {
  const [kept, deleted] = [randomUUID(), randomUUID()];
  const stored = async (id: string) => (await server.get(paths.commitments.doc(id)))!;

  at(now - 20 * HOUR, async () => {
    const deadline = now + DAY;
    await server.addCommitment(members.theo, { id: kept, title: 'Post the tax return', deadline });
    await server.addCommitment(members.priya, { id: deleted, title: 'Deep-clean the oven', deadline });
    for (const commitmentId of [kept, deleted]) await server.command(members.maya, 'nudge', { commitmentId });
  });
  at(now - 7 * HOUR, async () => {
    await server.act(members.priya, { kind: 'delete', payload: { commitment: await stored(deleted) } });
  });
  at(now - 6 * HOUR, async () => {
    const [post, proof] = [
      await stored(kept),
      await addProof(server, members.theo, kept, { photo: 'chapter' }),
    ];
    await server.complete(post, { caption: 'In the postbox, with a day to spare.', ...proof });
    await server.act(members.theo, { kind: 'removePhoto', payload: { post, photoKey: proof.photoKey! } });
  });
  at(now - 5 * HOUR, () => server.comment(members.maya, { id: kept }, 'Where did the photo go?'));
  at(now - 4 * HOUR, () => server.comment(members.theo, { id: kept }, 'It had my tax number on it. Oops.'));
  at(now - 3 * HOUR, () => server.command(members.theo, 'thinkOf', { personId: members.jonas.id }));
}
