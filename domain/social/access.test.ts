import { type Access, type Audience, canSee, membersOf, peersOf } from './access';

const ann: Access = {
  id: 'ann',
  active: true,
  peerIds: ['peer'],
  groupIds: ['club'],
  joinedAt: { club: 0 },
  blockedIds: [],
};

const privateTo = (ownerId: string): Audience => ({ ownerId, visibility: 'private', groupId: null });

test.each<[string, Audience]>([
  ['her own private item', privateTo('ann')],
  ["a peer's item", peersOf('peer')],
  ["a group mate's item in their group", { ...membersOf('club'), ownerId: 'mate' }],
  ['her own item in a group that she left', { ...membersOf('choir'), ownerId: 'ann' }],
])('a member sees %s, until her account is deleted', (_, audience) => {
  expect(canSee(ann, audience)).toBe(true);
  expect(canSee({ ...ann, active: false }, audience)).toBe(false);
});

test.each<[string, Audience]>([
  ["a peer's private item", privateTo('peer')],
  ["a group mate's item for peers", peersOf('mate')],
  ["a peer's item in another group", { ...membersOf('choir'), ownerId: 'peer' }],
])('a member does not see %s', (_, audience) => {
  expect(canSee(ann, audience)).toBe(false);
});
