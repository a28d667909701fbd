import { View } from 'react-native';

import type { PhotoRecord } from '@/domain/photo';
import { localDate } from '@/domain/time';
import { ProofPhoto } from '@/features/proof/components/ProofPhoto';
import { formatFullDate } from '@/shared/format/dates';
import { useMember } from '@/shared/session/MemberProvider';

export const PHOTOS_ACROSS = 3;

/** One row of the grid. */
export function PhotoStrip({ photos }: { photos: PhotoRecord[] }) {
  const { zone } = useMember();
  const places = Array.from({ length: PHOTOS_ACROSS }, (_, index) => photos[index]);
  return (
    <View className="flex-row gap-3">
      {places.map((photo, index) => (
        <View key={index} className="flex-1">
          {photo && (
            <ProofPhoto
              thumbnail
              photo={{ ...photo, key: photo.id }}
              label={`Proof from ${formatFullDate(localDate(photo.createdAt, zone))}`}
            />
          )}
        </View>
      ))}
    </View>
  );
}
