import type { LedgerYear } from '@/domain/ledger';
import { paths } from '@/domain/paths';
import type { PhotoRecord } from '@/domain/photo';
import type { QuerySpec } from '@/domain/query';

export const ledgerYears = (memberId: string): QuerySpec<LedgerYear> => ({
  from: paths.ledger(memberId),
  orderBy: ['id', 'desc'],
  limit: 100,
});

export const ownProofPhotos = (memberId: string): QuerySpec<PhotoRecord> => ({
  from: paths.photos,
  where: [
    ['ownerId', '==', memberId],
    ['use.kind', '==', 'proof'],
  ],
  orderBy: ['createdAt', 'desc'],
  limit: 18,
});
