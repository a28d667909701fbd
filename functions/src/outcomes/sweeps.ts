import { collectionAt } from '@/domain/paths';

/** A deleted commitment whose thread and notices are yet to be cleared away. Its id is the commitment's. */
export type ThreadSweep = { id: string; ownerId: string; dueAt: number };

export const threadSweeps = collectionAt<ThreadSweep>('threadSweeps');
