import type { CommitmentTerms } from '@/domain/commitments/commitment';
import { HOUR } from '@/domain/time';

import type { Person } from './accounts';
import type { Story } from './story';

const OPEN: [owner: Person, hoursLeft: number, terms: Partial<CommitmentTerms>][] = [
  ['maya', 1, { title: 'Write 500 words of chapter 4', note: 'A rough draft counts. No editing.' }],
  ['maya', 3, { title: 'Clear the desk', requiresProof: true }],
  ['maya', 24, { title: 'Renew my passport', visibility: 'private' }],
  ['maya', 72, { title: 'Sign up for the spring 10K' }],
  ['theo', 2, { title: 'Record the nocturne in one take' }],
  ['theo', 48, { title: 'Book the piano tuner' }],
  ['priya', 4, { title: '100 cardiology flashcards' }],
  ['jonas', 5, { title: 'Put my portfolio online', note: 'Any font will do.', requiresProof: true }],
  ['lucia', 6, { title: 'German lesson 15' }],
];

export function tellOpenCommitments({ server, members, now, at }: Story) {
  const nextFullHour = Math.ceil(now / HOUR) * HOUR;
  for (const [owner, hoursLeft, terms] of OPEN) {
    const deadline = nextFullHour + hoursLeft * HOUR;
    at(now - 2 * HOUR, () => server.addCommitment(members[owner], { ...terms, deadline }));
  }
}
