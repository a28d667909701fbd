import type { Access } from '@/domain/social/access';
import { type PeerLink, peerLinkId, type Profile } from '@/domain/social/people';

import { rosterOf } from './roster';

const person = (handle: string, displayName: string): Profile => ({
  id: handle,
  handle,
  displayName,
  avatarKey: null,
});

const request = (requesterId: string, addresseeId: string, createdAt = 0): PeerLink => ({
  id: peerLinkId(requesterId, addresseeId),
  requesterId,
  addresseeId,
  memberIds: [requesterId, addresseeId],
  status: 'pending',
  createdAt,
  answeredAt: null,
});

const access: Access = {
  id: 'me',
  active: true,
  peerIds: ['zed', 'runner'],
  groupIds: [],
  joinedAt: {},
  blockedIds: [],
};
const pending = [request('ann', 'me', 1), request('me', 'anton'), request('bea', 'me', 2)];
const known = [
  person('zed', 'Zed'),
  person('runner', 'Émile Roux'),
  person('ann', 'Ann'),
  person('anton', 'Anton'),
  person('bea', 'Bea'),
];
const people = new Map<string, Profile | null>(known.map((profile) => [profile.id, profile]));

const listed = (changes: Partial<Parameters<typeof rosterOf>[0]>) =>
  rosterOf({ access, pending, people, found: [], typed: '', ...changes })
    .map(({ kind, id }) => (kind === 'heading' ? `${id}:` : id))
    .join(' ');

it('lists the newest requests first, then peers by name', () => {
  expect(listed({})).toBe('incoming: bea ann outgoing: anton peer: runner zed');
});

it.each([' EMILE  r', 'ｒｏｕｘ', '@Runn'])('finds a peer by name or handle from %j', (typed) => {
  expect(listed({ typed })).toBe('peer: runner');
});

it('shows someone whom a search finds once, under what they already are', () => {
  const found = [person('ann', 'Ann'), person('anna', 'Hanna')];
  expect(listed({ typed: 'ann', found })).toBe('incoming: ann none: anna');
});

it('goes by the access document while the list of requests lags', () => {
  const newer = { ...access, peerIds: ['ann'], blockedIds: ['bea'] };
  expect(listed({ access: newer })).toBe('outgoing: anton peer: ann');
});

it('keeps a row for a name that is still loading, and none for someone who has left', () => {
  expect(listed({ pending: [], people: new Map([['zed', null]]) })).toBe('peer: runner');
});
