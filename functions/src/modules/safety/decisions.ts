import { collectionAt } from '@/domain/store/paths';

/** The record of one act of the operator. It names no reporter, since its member may export it. */
export type Decision = {
  id: string;
  act: 'dismiss' | 'remove' | 'suspend' | 'restore' | 'delete';
  memberId: string;
  /** The account that it is erased with. Null for a deletion's own record, which has to outlast it. */
  erasedWith: string | null;
  /** What was removed, such as "caption". */
  parts: string[];
  reason: string;
  /** The operator's login name on their computer. */
  by: string;
  createdAt: number;
};

export const decisions = collectionAt<Decision>('decisions');
