import type { Commitment } from '@/domain/commitment';
import type { StoredFocusSession } from '@/domain/focus';
import type { Standing } from '@/domain/leaderboard';
import type { LedgerYear } from '@/domain/ledger';
import type { Notice } from '@/domain/notices';
import { paths, type StreakDay } from '@/domain/paths';
import type { PeerLink } from '@/domain/people';
import type { PhotoRecord } from '@/domain/photo';
import type { QuerySpec } from '@/domain/query';
import type { RecurringRule } from '@/domain/recurring';
import type { Comment, Reaction } from '@/domain/thread';

// All that is a member's own. Their export and the purge of their account both walk these.

const limit = 300;

export const commitmentsOf = (uid: string): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [['ownerId', '==', uid]],
  limit,
});

export const commentsOf = (uid: string): QuerySpec<Comment> => ({
  from: paths.comments('*'),
  everywhere: true,
  where: [['userId', '==', uid]],
  limit,
});

export const reactionsOf = (uid: string): QuerySpec<Reaction> => ({
  from: paths.reactions('*'),
  everywhere: true,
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
  everywhere: true,
  where: [['id', '==', uid]],
  limit,
});

export const routinesOf = (uid: string): QuerySpec<RecurringRule> => ({
  from: paths.recurring({ holderId: uid, groupId: null }),
  limit,
});

export const inboxOf = (uid: string): QuerySpec<Notice> => ({ from: paths.inbox(uid), limit });

export const ledgerOf = (uid: string): QuerySpec<LedgerYear> => ({ from: paths.ledger(uid), limit });
