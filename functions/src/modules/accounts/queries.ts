import type { Commitment } from '@/domain/commitments/commitment';
import type { StoredFocusSession } from '@/domain/commitments/focus';
import type { PhotoRecord } from '@/domain/commitments/photo';
import type { ChallengeResult } from '@/domain/groups/challenge';
import type { Standing } from '@/domain/groups/leaderboard';
import type { RecurringRule } from '@/domain/recurrence/rule';
import type { TrackRecord } from '@/domain/recurrence/trackRecord';
import type { Notice } from '@/domain/social/notices';
import type { PeerLink } from '@/domain/social/people';
import type { Comment, Mute, Reaction } from '@/domain/social/thread';
import { paths, type StreakDay } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import type { LedgerYear } from '@/domain/streaks/ledger';

// All that is a member's own. Their export and the purge of their account both walk these.

const limit = 300;

export const commitmentsOf = (uid: string): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [['ownerId', '==', uid]],
  limit,
});

export const commentsOf = (uid: string): QuerySpec<Comment> => ({
  from: paths.comments('*'),
  collectionGroup: true,
  where: [['userId', '==', uid]],
  limit,
});

export const reactionsOf = (uid: string): QuerySpec<Reaction> => ({
  from: paths.reactions('*'),
  collectionGroup: true,
  where: [['userId', '==', uid]],
  limit,
});

export const mutesOf = (uid: string): QuerySpec<Mute> => ({
  from: paths.mutes('*'),
  collectionGroup: true,
  where: [['userId', '==', uid]],
  limit,
});

export const focusSessionsOf = (uid: string): QuerySpec<StoredFocusSession> => ({
  from: paths.focusSessions,
  where: [['ownerId', '==', uid]],
  limit,
});

export const streakDaysOf = (uid: string): QuerySpec<StreakDay> => ({
  from: paths.streakDays,
  where: [['userId', '==', uid]],
  limit,
});

export const photosOf = (uid: string): QuerySpec<PhotoRecord> => ({
  from: paths.photos,
  where: [['ownerId', '==', uid]],
  limit,
});

export const linksOf = (uid: string): QuerySpec<PeerLink> => ({
  from: paths.peerLinks,
  where: [['memberIds', 'array-contains', uid]],
  limit,
});

export const standingsOf = (uid: string): QuerySpec<Standing> => ({
  from: paths.standings('*'),
  collectionGroup: true,
  where: [['id', '==', uid]],
  limit,
});

export const resultsOf = (uid: string): QuerySpec<ChallengeResult> => ({
  from: paths.results('*'),
  collectionGroup: true,
  where: [['memberIds', 'array-contains', uid]],
  limit,
});

export const trackRecordsOf = (uid: string): QuerySpec<TrackRecord> => ({
  from: paths.trackRecords,
  where: [['ownerId', '==', uid]],
  limit,
});

export const routinesOf = (uid: string): QuerySpec<RecurringRule> => ({
  from: paths.recurring({ holderId: uid, groupId: null }),
  limit,
});

export const inboxOf = (uid: string): QuerySpec<Notice> => ({ from: paths.inbox(uid), limit });

export const ledgerOf = (uid: string): QuerySpec<LedgerYear> => ({ from: paths.ledger(uid), limit });
