import { type Commitment, failedFields } from '@/domain/commitments/commitment';
import { MAX_PEERS } from '@/domain/input/limits';
import { selectLocally } from '@/domain/store/query';
import { sampleCommitment } from '@/tests/support/domainSamples';

import { dueSoonList, feedList } from './posts';

const feedSources = (access) => feedList({ access } as never).queries;
const dueSoonSources = (access) => dueSoonList({ access } as never).queries;

const circleOf = (peers: number, groupIds: string[] = []) => ({
  id: 'me',
  peerIds: Array.from({ length: peers }, (_, index) => `peer${index}`),
  groupIds,
});

const firstPages = (peers: number) => [...feedSources(circleOf(peers)), ...dueSoonSources(circleOf(peers))];
const mostDocs = (specs: { limit: number }[]) => specs.reduce((total, { limit }) => total + limit, 0);

const missed = (id: string, deadline: number, fields: Partial<Commitment>) =>
  sampleCommitment({ id, deadline, ...failedFields({ deadline }), ...fields });

test('with 20 peers the feed opens with two queries, and two pages of it cost 70 documents with the profiles', () => {
  const page = mostDocs(feedSources(circleOf(20)));
  expect(firstPages(20)).toHaveLength(2);
  expect(2 * page).toBeGreaterThan(40);
  expect(mostDocs(firstPages(20)) + page + 20).toBeLessThanOrEqual(70);
});

test('groups share the feed’s page with the peers', () => {
  expect(mostDocs(feedSources(circleOf(20, ['club'])))).toBeLessThanOrEqual(24);
});

test('with the most peers that a member can have, the feed opens with at most 70 commitments', () => {
  expect(mostDocs(firstPages(MAX_PEERS))).toBeLessThanOrEqual(70);
});

test.each([0, 29, 30, 31, MAX_PEERS])(
  'the member and %i peers are each in one query of at most 30',
  (peers) => {
    const circle = circleOf(peers);
    const chunks = feedSources(circle).map(({ where }) => where?.[0]?.[2] as string[]);
    expect(chunks.flat()).toEqual(['me', ...circle.peerIds]);
    expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThanOrEqual(30);
  },
);

test('a member with nobody asks nothing about what is due', () => {
  expect(dueSoonSources(circleOf(0))).toEqual([]);
});

test('the feed holds shared outcomes, newest first, and nothing private, open or a stranger’s', () => {
  const commitments = [
    missed('own', 1, { ownerId: 'me' }),
    missed('peer', 3, { ownerId: 'peer0' }),
    missed('peer in group', 2, { ownerId: 'peer0', visibility: 'group', groupId: 'club' }),
    missed('mate in group', 4, { ownerId: 'mate', visibility: 'group', groupId: 'club' }),
    missed('mate alone', 5, { ownerId: 'mate' }),
    missed('other group', 6, { ownerId: 'peer0', visibility: 'group', groupId: 'choir' }),
    missed('private', 7, { ownerId: 'me', visibility: 'private' }),
    sampleCommitment({ ownerId: 'peer0' }),
  ];
  const shown = selectLocally(commitments, feedSources(circleOf(1, ['club'])));
  expect(shown.map(({ id }) => id)).toEqual(['mate in group', 'peer', 'peer in group', 'own']);
});
