import { type Commitment, openCommitment } from '@/domain/commitments/commitment';
import { type FocusSession, sessionEnd } from '@/domain/commitments/focus';
import { newRule, type RecurringRule, type RuleTerms } from '@/domain/recurrence/rule';

export const at = (iso: string) => Date.parse(iso);

/** Ann's, made on 10 February 2027 at 09:00 UTC and due at 18:00. */
export const sampleCommitment = (fields: Partial<Commitment> = {}): Commitment => ({
  ...openCommitment({
    id: 'run',
    ownerId: 'ann',
    createdAt: at('2027-02-10T09:00Z'),
    deadline: at('2027-02-10T18:00Z'),
    title: 'Run 5 km',
    note: '',
    visibility: 'peers',
    requiresProof: false,
  }),
  ...fields,
});

/** A finished session that began when its commitment was made. */
export function sampleSession(commitment: Commitment, fields: Partial<FocusSession> = {}): FocusSession {
  const plan = { startedAt: commitment.createdAt, plannedMinutes: 25, ...fields };
  const { id: commitmentId, ownerId } = commitment;
  return { id: 'focus', ownerId, commitmentId, state: 'finished', endedAt: sessionEnd(plan), ...plan };
}

export const sampleTerms = (terms: Partial<RuleTerms> = {}): RuleTerms => ({
  title: 'Read ten pages',
  note: '',
  visibility: 'peers',
  requiresProof: false,
  cadence: 'daily',
  weekdays: [],
  dueTime: '18:00',
  focusMinutes: null,
  active: true,
  ...terms,
});

export const sampleRule = (savedAt: number, terms?: Partial<RuleTerms>): RecurringRule =>
  newRule({ id: 'read', holderId: 'club', groupId: 'club' }, { ...sampleTerms(terms), id: 'first', savedAt });
