import type { Commitment } from '@/domain/commitments/commitment';
import type { PhotoRecord } from '@/domain/commitments/photo';
import type { RecurringRule } from '@/domain/recurrence/rule';
import { paths, type StreakDay } from '@/domain/store/paths';
import { ownOpenCommitments, ownOutcomesSince, rulesOf } from '@/domain/store/queries';
import type { LedgerYear } from '@/domain/streaks/ledger';
import { addDays, dayEnd, dayStart } from '@/domain/time';
import type { Month } from '@/domain/time/calendar';

import { OWN_LISTS } from '../cache/entry';
import type { ListDescriptor, Viewer } from './descriptor';

/** What is due within this many days is all on the device, however much that is. */
const DAYS_KEPT_AHEAD = 7;

export const ownOpenList = ({ id, today, zone }: Viewer): ListDescriptor<Commitment> => ({
  key: OWN_LISTS.open,
  queries: [ownOpenCommitments(id)],
  loadThrough: dayEnd(addDays(today, DAYS_KEPT_AHEAD), zone),
  keep: 'whole',
});

const MAX_OUTCOMES_A_DAY = 300;

export const todaysOutcomesList = ({ id, today, zone }: Viewer): ListDescriptor<Commitment> => ({
  key: OWN_LISTS.outcomes,
  queries: [ownOutcomesSince(id, dayStart(today, zone), MAX_OUTCOMES_A_DAY)],
  keep: 'whole',
});

/** It tells whether there is a history at all. */
export const lastOutcomeList = ({ id }: Viewer): ListDescriptor<Commitment> => ({
  key: 'own/last-outcome',
  queries: [ownOutcomesSince(id, 0, 1)],
  keep: 'always',
});

export const historyList = ({ id }: Viewer): ListDescriptor<Commitment> => ({
  key: 'own/history',
  queries: [ownOutcomesSince(id, 0, 20)],
  keep: 'recent',
});

/** The member's routines and their groups' recurring commitments, lately ended ones included. */
export const rulesList = ({ id, access }: Viewer): ListDescriptor<RecurringRule> => ({
  key: OWN_LISTS.rules,
  queries: [rulesOf(id, access.groupIds)],
  keep: 'whole',
});

export const ledgerList = ({ id }: Viewer): ListDescriptor<LedgerYear> => ({
  key: 'own/ledger',
  queries: [{ from: paths.ledger(id), orderBy: ['id', 'desc'], limit: 100 }],
  keep: 'always',
});

export const countedDaysList = ({ id }: Viewer, month: Month): ListDescriptor<StreakDay> => ({
  key: `own/days/${month}`,
  queries: [
    {
      from: paths.streakDays,
      where: [
        ['userId', '==', id],
        ['date', '>=', `${month}-01`],
        ['date', '<=', `${month}-31`],
      ],
      orderBy: ['date', 'asc'],
      limit: 31,
    },
  ],
  keep: 'recent',
});

export const proofPhotosList = ({ id }: Viewer): ListDescriptor<PhotoRecord> => ({
  key: 'own/photos',
  queries: [
    {
      from: paths.photos,
      where: [
        ['ownerId', '==', id],
        ['use.kind', '==', 'proof'],
      ],
      orderBy: ['createdAt', 'desc'],
      limit: 18,
    },
  ],
  keep: 'recent',
});
