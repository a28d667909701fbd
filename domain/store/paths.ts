import type { SharedAbsence } from '../accounts/absence';
import type { Account, Preferences } from '../accounts/account';
import type { Commitment, Completion } from '../commitments/commitment';
import type { StoredFocusSession } from '../commitments/focus';
import type { LoosePhoto, PhotoRecord, Rendition } from '../commitments/photo';
import type { ChallengeResult } from '../groups/challenge';
import type { Group, GroupMember } from '../groups/group';
import type { GroupLink } from '../groups/groupLink';
import type { Standing } from '../groups/leaderboard';
import type { RecurringRule } from '../recurrence/rule';
import type { TrackRecord } from '../recurrence/trackRecord';
import type { Access } from '../social/access';
import type { Notice } from '../social/notices';
import type { PeerLink, Profile } from '../social/people';
import type { Comment, Mute, Reaction, ThreadSweep } from '../social/thread';
import type { LedgerYear } from '../streaks/ledger';
import type { SharedStreak } from '../streaks/streak';
import type { LocalDate } from '../time';

/** Every stored document repeats its own id. */
export type Doc = { id: string };

/** A document's path, typed by what is stored there. */
export type DocPath<T> = string & { readonly holds?: T };

export type Collection<T> = { path: string; doc(id: string): DocPath<T> };

export const collectionAt = <T extends Doc>(path: string): Collection<T> => ({
  path,
  doc: (id) => `${path}/${id}`,
});

export type StreakDay = { id: string; userId: string; date: LocalDate; completions: number };

/** The collections that the app and the server share. docs/architecture.md says who reads and writes each. */
export const paths = {
  profiles: collectionAt<Profile>('profiles'),
  access: collectionAt<Access>('access'),
  accounts: collectionAt<Account>('accounts'),
  settings: collectionAt<Preferences & Doc>('settings'),
  streaks: collectionAt<SharedStreak>('streaks'),
  streakDays: collectionAt<StreakDay>('streakDays'),
  absences: collectionAt<SharedAbsence>('absences'),
  trackRecords: collectionAt<TrackRecord>('trackRecords'),
  inbox: (userId: string) => collectionAt<Notice>(`accounts/${userId}/inbox`),
  ledger: (userId: string) => collectionAt<LedgerYear>(`accounts/${userId}/ledger`),
  /** Ids of deleted commitments and comments, which keep a create that is sent again from bringing one back. */
  tombstones: (userId: string) => collectionAt<Doc>(`accounts/${userId}/tombstones`),
  threadSweeps: collectionAt<ThreadSweep>('threadSweeps'),
  peerLinks: collectionAt<PeerLink>('peerLinks'),
  commitments: collectionAt<Commitment>('commitments'),
  completions: (commitmentId: string) => collectionAt<Completion>(`commitments/${commitmentId}/completions`),
  comments: (commitmentId: string) => collectionAt<Comment>(`commitments/${commitmentId}/comments`),
  reactions: (commitmentId: string) => collectionAt<Reaction>(`commitments/${commitmentId}/reactions`),
  mutes: (commitmentId: string) => collectionAt<Mute>(`commitments/${commitmentId}/mutes`),
  focusSessions: collectionAt<StoredFocusSession>('focusSessions'),
  photos: collectionAt<PhotoRecord>('photos'),
  renditions: collectionAt<Rendition>('renditions'),
  loosePhotos: collectionAt<LoosePhoto>('loosePhotos'),
  groups: collectionAt<Group>('groups'),
  groupLinks: collectionAt<GroupLink>('groupLinks'),
  results: (groupId: string) => collectionAt<ChallengeResult>(`groups/${groupId}/results`),
  members: (groupId: string) => collectionAt<GroupMember>(`groups/${groupId}/members`),
  standings: (groupId: string) => collectionAt<Standing>(`groups/${groupId}/standings`),
  recurring: ({ holderId, groupId }: Pick<RecurringRule, 'holderId' | 'groupId'>) =>
    collectionAt<RecurringRule>(`${groupId ? 'groups' : 'accounts'}/${holderId}/recurring`),
};
