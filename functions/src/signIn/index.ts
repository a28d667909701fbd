import { forEachDue } from '../job/forEachDue';
import { transact } from '../store/transact';
import type { JobStep, Subject } from '../subject';
import { codeRecords } from './codeRecords';
import { staleCodeRecords } from './queries';

const clearStaleCodes: JobStep = (ctx) =>
  forEachDue(ctx, staleCodeRecords(ctx.now), ({ id }) =>
    transact(ctx.db, async (tx) => {
      const record = await tx.get(codeRecords.doc(id));
      if (record && record.staleAt <= ctx.now) tx.remove(codeRecords.doc(id));
    }),
  );

export const signInSubject = { chores: { clearStaleCodes } } satisfies Subject;
