import { randomUUID } from 'node:crypto';

import { type Decision, decisions } from '@/functions/src/modules/safety/decisions';
import type { ServerContext, ServerServices } from '@/functions/src/platform/context';
import { type OutboxMail, queueMail } from '@/functions/src/platform/outbox';
import type { Writer } from '@/functions/src/platform/store';

/** The operator holds none of the server's secrets. What needs one is left to the server's jobs. */
export type Project = Pick<ServerContext, 'db' | 'auth'> & { services: Pick<ServerServices, 'media'> };

export type Acting = Pick<ServerContext, 'db' | 'auth' | 'now'> & Pick<Decision, 'by'>;

export type OperatorContext = Project & Acting;

export function record(
  tx: Writer,
  { by, now }: Acting,
  decision: Pick<Decision, 'act' | 'memberId' | 'reason'> & Partial<Pick<Decision, 'parts'>>,
) {
  const id = randomUUID();
  const erasedWith = decision.act === 'delete' ? null : decision.memberId;
  tx.set(decisions.doc(id), { id, parts: [], ...decision, erasedWith, by, createdAt: now });
}

export const HOW_TO_APPEAL = 'To appeal, write to the address on the Support page in the app.';

export function tell(
  tx: Writer,
  { now }: Acting,
  to: OutboxMail['to'],
  subject: string,
  paragraphs: string[],
) {
  queueMail(tx, { id: randomUUID(), to, subject: `Upheld: ${subject}`, text: paragraphs.join('\n\n') }, now);
}
