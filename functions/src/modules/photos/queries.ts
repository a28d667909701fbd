import type { PhotoRecord } from '@/domain/commitments/photo';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import { type LoosePhoto, loosePhotos } from './loosePhotos';

export const expiredUploads = (now: number): QuerySpec<PhotoRecord> => ({
  from: paths.photos,
  where: [['expiresAt', '<=', now]],
  orderBy: ['expiresAt', 'asc'],
  limit: 50,
});

export const abandonedPhotos = (now: number): QuerySpec<LoosePhoto> => ({
  from: loosePhotos,
  where: [['abandonedAt', '<=', now]],
  orderBy: ['abandonedAt', 'asc'],
  limit: 50,
});
