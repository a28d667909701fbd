import { sessionEnd } from '@/domain/completion';
import type { StoredFocusSession } from '@/domain/focus';
import { dateAt } from '@/domain/occurrences';
import { paths } from '@/domain/paths';

import type { ServerContext } from '../context';
import { activeMember } from '../recurring/members';
import { transact } from '../store/transact';
import { addToLedger } from './ledger';

export const awaitsTally = (session?: Partial<StoredFocusSession>) =>
  session?.state === 'finished' && !session.tallied;

export const tallyFocusSession = ({ db }: ServerContext, sessionId: string) =>
  transact(db, async (tx) => {
    const session = await tx.get(paths.focusSessions.doc(sessionId));
    if (!session || !awaitsTally(session)) return;
    const owner = await activeMember(tx, session.ownerId);
    if (!owner) return;
    addToLedger(tx, owner.id, dateAt(owner, sessionEnd(session)), 'focusMinutes', session.plannedMinutes);
    tx.update(paths.focusSessions.doc(sessionId), { tallied: true });
  });
