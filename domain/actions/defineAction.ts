import type { z } from 'zod/v3';

import type { ActiveMember } from '../accounts/account';
import type { Photo } from '../commitments/photo';
import type { ChangeSet, Documents } from '../store/changeSet';
import type { Doc } from '../store/paths';

export type ActionContext = {
  member: ActiveMember;
  /** When the device says that it was made. It can be a few seconds after `arrivedAt`. */
  madeAt: number;
  /** The moment that it is judged at: when it was made if it arrived within a day, and else its arrival. */
  judgedAt: number;
  /** When the server got it. A device takes the present, so it shows what the server would grant now. */
  arrivedAt: number;
  /** What the server held before this action and those that came with it. */
  committed: Documents;
};

export type ActionDefinition<Payload> = {
  schema: z.ZodType<Payload, z.ZodTypeDef, unknown>;
  /** How many a member can make in a day, and what the refusal calls them. */
  quota: [perDay: number, noun: string];
  /** The path of the document that it is about. Actions on one subject keep their order. */
  subject(payload: Payload, memberId: string): string;
  /** Further subjects whose earlier actions must go first. */
  reliesOn?(payload: Payload, memberId: string): string[];
  /** The photo that must be uploaded for it. */
  photo?(payload: Payload): Photo | null;
  /** Documents that the member was shown. The device takes them as given where its cache has no word. */
  assumes?(payload: Payload): [path: string, doc: Doc][];
  /** The payload of an action whose clock turns out to have been wrong, and that was really made at `madeAt`. */
  shift?(payload: Payload, by: number, madeAt: number): Payload;
  /** How far it is dated before something that it really followed, as two stamps can be off by different amounts. */
  tooEarlyBy?(docs: Documents, payload: Payload, madeAt: number): number;
  /**
   * Writes the new state to `docs`, or throws a Refusal. It must change nothing when the documents
   * already hold its result: a device runs it until its listeners have caught up.
   */
  apply(docs: ChangeSet, payload: Payload, context: ActionContext): void;
};

export const defineAction = <Payload>(
  definition: Pick<ActionDefinition<Payload>, 'schema'> & NoInfer<ActionDefinition<Payload>>,
): ActionDefinition<Payload> => definition;
