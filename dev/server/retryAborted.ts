import type { Firestore } from 'firebase-admin/firestore';

const TRIES = 5;

const mended = new WeakSet<Firestore>();

/**
 * Firestore answers ABORTED to a transaction that loses a fight for a lock, and the SDK runs it again.
 * The emulator answers a query in such a transaction with an error that the SDK takes as final.
 */
export function retryAborted(db: Firestore) {
  if (mended.has(db)) return db;
  mended.add(db);
  const run = db.runTransaction.bind(db);
  db.runTransaction = async (work, options) => {
    for (let tries = 1; ; tries++) {
      try {
        return await run(work, options);
      } catch (error) {
        if (tries === TRIES || !String(error).includes('Transaction is invalid or closed')) throw error;
      }
    }
  };
  return db;
}
