import type { Commitment } from '@/domain/commitments/commitment';
import type { LoosePhoto, PhotoRecord } from '@/domain/commitments/photo';
import { RENDITIONS_A_REQUEST } from '@/domain/input/limits';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

export const expiredUploads = (now: number): QuerySpec<PhotoRecord> => ({
  from: paths.photos,
  where: [['expiresAt', '<=', now]],
  orderBy: ['expiresAt', 'asc'],
  limit: 50,
});

export const abandonedPhotos = (now: number): QuerySpec<LoosePhoto> => ({
  from: paths.loosePhotos,
  where: [['abandonedAt', '<=', now]],
  orderBy: ['abandonedAt', 'asc'],
  limit: 50,
});

export const sharedAmong = (commitmentIds: string[]): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['id', 'in', commitmentIds],
    ['visibility', 'in', ['peers', 'group']],
  ],
  limit: RENDITIONS_A_REQUEST,
});
