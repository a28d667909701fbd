import type { QuerySpec } from '@/domain/store/query';

import { type CodeRecord, codeRecords } from './codeRecords';

export const staleCodeRecords = (now: number): QuerySpec<CodeRecord> => ({
  from: codeRecords,
  where: [['staleAt', '<=', now]],
  orderBy: ['staleAt', 'asc'],
  limit: 100,
});
