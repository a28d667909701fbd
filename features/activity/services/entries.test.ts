import type { Notice } from '@/domain/social/notices';
import type { Emoji } from '@/domain/social/thread';

import { describeEntry, entriesOf } from './entries';

const about = (subject: string, actorId: string, createdAt: number) => ({
  id: String(createdAt),
  commitmentId: subject,
  subject,
  actorId,
  createdAt,
});
const reaction = (emoji: Emoji, ...rest: Parameters<typeof about>): Notice => ({
  kind: 'reaction',
  emoji,
  ...about(...rest),
});
const comment = (...rest: Parameters<typeof about>): Notice => ({ kind: 'comment', ...about(...rest) });

test('repeats join by kind and commitment, and what is new stays apart from what was seen', () => {
  const notices = [
    reaction('🔥', 'Run', 'theo', 9),
    comment('Run', 'theo', 8),
    reaction('👏', 'Swim', 'ann', 7),
    reaction('❤️', 'Run', 'ann', 6),
    comment('Run', 'theo', 5),
    reaction('🔥', 'Run', 'bo', 4),
    reaction('💪', 'Run', 'cy', 1),
  ];
  expect(entriesOf(notices, ({ createdAt }) => createdAt > 1).map(describeEntry)).toEqual([
    { actorIds: ['theo', 'ann', 'bo'], deed: 'reacted 🔥❤️', detail: 'Run' },
    { actorIds: ['theo'], deed: 'commented', detail: 'Run' },
    { actorIds: ['ann'], deed: 'reacted 👏', detail: 'Swim' },
    { actorIds: ['cy'], deed: 'reacted 💪', detail: 'Run' },
  ]);
});
