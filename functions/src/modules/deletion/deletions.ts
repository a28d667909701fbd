import { collectionAt } from '@/domain/store/paths';

/** A deleted account whose purge is not finished. Its id is the account's. */
export type Deletion = { id: string; deletedAt: number; dueAt: number; appleToken: string | null };

export const deletions = collectionAt<Deletion>('deletions');
