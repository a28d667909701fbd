import { randomUUID } from 'node:crypto';

import { HOUR, MINUTE } from '@/domain/time';

import type { Person } from './accounts';
import { type Details, HISTORY } from './history';
import { addProof } from './proof';
import type { Story } from './story';

function tellOutcome(
  { server, members, at }: Story,
  owner: Person,
  instant: number,
  title: string,
  details: Details,
) {
  const { missed, visibility = 'peers', caption = '', context = '', reactions = [], comments = [] } = details;
  const id = randomUUID();
  const createdAt = instant - 10 * HOUR;
  const deadline = missed ? instant : (Math.floor(instant / HOUR) + 1) * HOUR;

  at(createdAt, () => server.addCommitment(members[owner], { id, title, deadline, visibility }));
  if (!missed) {
    at(instant, async () => {
      const proof = await addProof(server, members[owner], id, details);
      await server.complete({ id, ownerId: members[owner].id }, { caption, context, ...proof });
    });
  }
  reactions.forEach(([person, emoji], index) =>
    at(instant + (index + 1) * 7 * MINUTE, () => server.react(members[person], { id }, emoji)),
  );
  comments.forEach(([person, body], index) =>
    at(instant + (index + 1) * 18 * MINUTE, () => server.comment(members[person], { id }, body)),
  );
}

export function tellOutcomes(story: Story) {
  for (const [owner, outcomes] of HISTORY) {
    for (const [daysAgo, time, title, details = {}] of outcomes) {
      tellOutcome(story, owner, story.when(owner, daysAgo, time), title, details);
    }
  }
}
