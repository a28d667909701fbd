import { randomUUID } from 'node:crypto';

import { DEFAULT_PREFERENCES } from '@/domain/accounts/account';
import type { Commitment } from '@/domain/commitments/commitment';
import { type Doc, paths } from '@/domain/store/paths';

import { sampleCommitment, sampleSession } from '../support/domainSamples';
import { ACCESS, type Filter, GROUP_ID, type Role } from './cast';

export type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

export type Row = {
  in: { path: string };
  /** One of the owner's documents. `create` tries to write exactly this. */
  doc: Doc & Record<string, unknown>;
  /** The filters that `list` tries. */
  where?: Filter[];
  /** The fields that `update` tries. */
  change?: object;
  /** An operation that is left out is open to nobody. */
  open: Partial<Record<Operation, Role[]>>;
};

const OWNER: Role[] = ['owner'];
const PEERS: Role[] = ['owner', 'peer'];
const MEMBERS: Role[] = ['owner', 'creator', 'groupMate'];
const ACTIVE = Object.values(ACCESS).flatMap(({ id, active }) => (active ? [id as Role] : []));

const readBy = (roles: Role[]) => ({ get: roles, list: roles });

const commitment = (fields?: Partial<Commitment>) =>
  sampleCommitment({ id: randomUUID(), ownerId: 'owner', ...fields });
const forPeers = commitment();
const commentBy = (userId: Role) => ({
  id: randomUUID(),
  commitmentId: forPeers.id,
  userId,
  body: 'Well done',
  createdAt: Date.now(),
});
const serverOnly = (path: string): Row => ({
  in: { path },
  doc: { id: 'owner', ownerId: 'owner' },
  open: {},
});

/** Every collection in `paths` must have a row. */
export const MATRIX: Record<keyof typeof paths, Row> & Record<string, Row> = {
  access: { in: paths.access, doc: ACCESS.owner, change: { peerIds: ['stranger'] }, open: { get: OWNER } },
  accounts: { in: paths.accounts, doc: { id: 'owner' }, change: { timezone: 'UTC' }, open: { get: OWNER } },
  inbox: { in: paths.inbox('owner'), doc: { id: 'notice' }, open: readBy(OWNER) },
  ledger: { in: paths.ledger('owner'), doc: { id: '2027', days: {} }, open: readBy(OWNER) },
  settings: {
    in: paths.settings,
    doc: { id: 'owner', ...DEFAULT_PREFERENCES },
    change: { haptics: false },
    open: { get: OWNER },
  },
  profiles: {
    in: paths.profiles,
    doc: { id: 'owner', handle: 'owner', displayName: 'Olive', avatarKey: null },
    where: [['id', 'in', ['owner']]],
    change: { displayName: 'Liv' },
    open: { get: ACTIVE, list: PEERS },
  },
  streaks: {
    in: paths.streaks,
    doc: { id: 'owner', current: 1 },
    change: { current: 99 },
    open: { get: PEERS },
  },
  absences: {
    in: paths.absences,
    doc: { id: 'owner', until: '2027-01-01' },
    where: [['id', 'in', ['owner']]],
    change: { until: '2027-02-01' },
    open: { get: ['owner', 'peer', 'creator', 'groupMate'], list: PEERS },
  },
  trackRecords: {
    in: paths.trackRecords,
    doc: { id: 'rule_owner', ownerId: 'owner', groupId: GROUP_ID, visibility: 'group', months: {} },
    change: { months: { '2027-01': { kept: [1] } } },
    open: { get: MEMBERS },
  },
  "routines' track records": {
    in: paths.trackRecords,
    doc: { id: 'routine_owner', ownerId: 'owner', groupId: null, visibility: 'private', months: {} },
    open: { get: OWNER },
  },
  streakDays: {
    in: paths.streakDays,
    doc: { id: 'owner_2027-01-01', userId: 'owner', date: '2027-01-01', completions: 1 },
    where: [['userId', '==', 'owner']],
    open: readBy(OWNER),
  },
  peerLinks: {
    in: paths.peerLinks,
    doc: { id: 'owner_pendingPeer', memberIds: ['owner', 'pendingPeer'], status: 'pending' },
    where: [['memberIds', 'array-contains', 'owner']],
    change: { status: 'accepted' },
    open: { get: ['owner', 'pendingPeer'], list: OWNER },
  },
  photos: {
    in: paths.photos,
    doc: { id: 'owner_photo', ownerId: 'owner', use: null },
    where: [['ownerId', '==', 'owner']],
    change: { use: { kind: 'avatar' } },
    open: readBy(OWNER),
  },
  focusSessions: {
    in: paths.focusSessions,
    doc: sampleSession(forPeers, { id: randomUUID(), state: 'running', endedAt: null }),
    where: [['ownerId', '==', 'owner']],
    change: { state: 'abandoned', endedAt: Date.now() },
    open: readBy(OWNER),
  },

  commitments: {
    in: paths.commitments,
    doc: forPeers,
    where: [
      ['ownerId', '==', 'owner'],
      ['visibility', '==', 'peers'],
    ],
    change: { note: 'Before bed' },
    open: readBy(PEERS),
  },
  'private commitments': {
    in: paths.commitments,
    doc: commitment({ visibility: 'private' }),
    where: [['ownerId', '==', 'owner']],
    change: { note: 'Before bed' },
    open: readBy(OWNER),
  },
  'group occurrences': {
    in: paths.commitments,
    doc: { ...commitment({ visibility: 'group' }), groupId: GROUP_ID, recurringId: 'rule' },
    where: [
      ['groupId', '==', GROUP_ID],
      ['visibility', '==', 'group'],
    ],
    change: { note: 'Before bed' },
    open: readBy(MEMBERS),
  },
  completions: { in: paths.completions(forPeers.id), doc: { id: 'completion' }, open: readBy(PEERS) },
  comments: {
    in: paths.comments(forPeers.id),
    doc: commentBy('peer'),
    change: { body: 'Reworded' },
    open: readBy(PEERS),
  },
  "a removed peer's comments": {
    in: paths.comments(forPeers.id),
    doc: commentBy('removedPeer'),
    open: readBy(PEERS),
  },
  reactions: {
    in: paths.reactions(forPeers.id),
    doc: { id: 'peer', userId: 'peer', emoji: '🔥' },
    change: { emoji: '👏' },
    open: readBy(PEERS),
  },
  "a removed peer's reactions": {
    in: paths.reactions(forPeers.id),
    doc: { id: 'removedPeer', userId: 'removedPeer', emoji: '🔥' },
    change: { emoji: '👏' },
    open: readBy(PEERS),
  },
  mutes: { in: paths.mutes(forPeers.id), doc: { id: 'peer', userId: 'peer' }, open: { get: ['peer'] } },

  groups: {
    in: paths.groups,
    doc: {
      id: GROUP_ID,
      creatorId: 'creator',
      memberIds: MEMBERS,
      seatIds: [...MEMBERS, 'invited', 'deleted'],
    },
    where: [['seatIds', 'array-contains', 'invited']],
    change: { creatorId: 'owner' },
    open: { get: [...MEMBERS, 'invited'], list: ['invited'] },
  },
  members: {
    in: paths.members(GROUP_ID),
    doc: { id: 'invited', role: 'member', status: 'invited', joinedAt: null },
    change: { role: 'creator', status: 'active' },
    open: readBy(MEMBERS),
  },
  standings: { in: paths.standings(GROUP_ID), doc: { id: 'removedMember' }, open: readBy(MEMBERS) },
  recurring: {
    in: paths.recurring({ holderId: GROUP_ID, groupId: GROUP_ID }),
    doc: { id: 'rule', holderId: GROUP_ID },
    open: readBy([...MEMBERS, 'invited']),
  },
  results: {
    in: paths.results(GROUP_ID),
    doc: { id: 'challenge', memberIds: ['owner', 'removedMember'] },
    change: { places: [] },
    open: readBy(MEMBERS),
  },
  groupLinks: {
    in: paths.groupLinks,
    doc: { id: GROUP_ID, token: 'secret', creatorId: 'creator' },
    where: [['creatorId', '==', 'creator']],
    change: { expiresAt: Number.MAX_SAFE_INTEGER },
    open: readBy(['creator']),
  },
  routines: {
    in: paths.recurring({ holderId: 'owner', groupId: null }),
    doc: { id: 'routine', holderId: 'owner' },
    open: readBy(OWNER),
  },

  tombstones: serverOnly(paths.tombstones('owner').path),
  renditions: serverOnly(paths.renditions.path),
  loosePhotos: serverOnly(paths.loosePhotos.path),
  threadSweeps: serverOnly(paths.threadSweeps.path),
  ...Object.fromEntries(
    [
      'mediaChunks',
      'codes',
      'appleGrants',
      'handles',
      'reports',
      'decisions',
      'deletions',
      'outbox',
      'cursors',
      'accounts/owner/receipts',
      'accounts/owner/rates',
      'anythingElse',
    ].map((path) => [path, serverOnly(path)]),
  ),
};
