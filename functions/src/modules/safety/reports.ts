import type { CommandInput } from '@/domain/api/commands';
import { collectionAt } from '@/domain/store/paths';

export type Report = Omit<CommandInput<'report'>, 'reportId'> & {
  id: string;
  reporterId: string;
  reportedId: string;
  /** Everyone it mentions. It is deleted with any of their accounts. */
  personIds: string[];
  /** What was reported, as it stood then. */
  content: Record<string, string | null>;
  createdAt: number;
  /** Only in format 1, where a time means that it has yet to be mailed. */
  mailDueAt?: number | null;
};

export const reports = collectionAt<Report>('reports');
