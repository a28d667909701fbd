import type { Preferences } from './account';
import type { Commitment, CommitmentTerms, Completion } from './commitment';
import type { FocusSession } from './focus';
import type { Photo } from './photo';
import type { RuleVersion } from './recurring';
import type { Comment, Emoji } from './thread';

/** The queue outlasts a removed peer, so a payload names other people's items by id alone. */
type Payloads = {
  /** `folded` holds the edits that are already in `commitment`, in case the server has it without them. */
  create: { commitment: Commitment; folded?: Partial<CommitmentTerms> };
  edit: { commitment: Commitment; changes: Partial<CommitmentTerms> };
  delete: { commitment: Commitment };
  complete: { commitment: Commitment; completion: Completion };
  react: { commitmentId: string; ownerId?: string; emoji: Emoji | null };
  /** `countAfter` is the number on the card once this is done, as adding one could not be applied twice. */
  comment: { commitmentId: string; comment: Comment; countAfter: number };
  uncomment: { commitmentId: string; commentId: string; countAfter: number };
  focus: { session: FocusSession };
  sessionPhoto: { sessionId: string; photo: Photo };
  saveRoutine: { ruleId: string; version: RuleVersion };
  endRoutine: { ruleId: string };
  rename: { displayName: string };
  prefer: { changes: Partial<Preferences> };
};

export type ActionKind = keyof Payloads;

/** Something a member did. Sending it twice, or laying it over data twice, is the same as once. */
export type Action<Kind extends ActionKind = ActionKind> = {
  [K in Kind]: { kind: K; payload: Payloads[K] };
}[Kind];

export type PendingAction = Action & {
  id: string;
  /** Strictly rising, so it is also the place in the queue. */
  createdAt: number;
  attempts: number;
  /** The server has it. It stays laid over the cache until the listeners have caught up. */
  delivered: boolean;
};

export const payloadsOf = <Kind extends ActionKind>(actions: Action[], kind: Kind) =>
  actions.filter((action) => action.kind === kind).map(({ payload }) => payload as Payloads[Kind]);

export function commitmentIdOf({ payload }: Action): string | null {
  if ('commitment' in payload) return payload.commitment.id;
  return 'commitmentId' in payload ? payload.commitmentId : null;
}

export function photoOf({ kind, payload }: Action): Photo | null {
  if (kind === 'complete') return payload.completion.photo;
  return kind === 'sessionPhoto' ? payload.photo : null;
}
