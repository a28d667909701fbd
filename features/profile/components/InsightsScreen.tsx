import { router } from 'expo-router';
import { View } from 'react-native';

import type { Days } from '@/domain/accounts/insights';
import type { PhotoRecord } from '@/domain/commitments/photo';
import { chunksOf } from '@/domain/store/query';
import { localDate } from '@/domain/time';
import { ProofPhoto } from '@/features/proof/lazy';
import { Callout } from '@/shared/components/ui/Callout';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';
import { proofPhotosList } from '@/shared/sync/queries/own';
import { formatFullDate } from '@/shared/utils/format/dates';

import { useLedger } from '../hooks/useLedger';
import { Figures } from './Figures';

const PHOTOS_ACROSS = 3;

/** One row of the grid. */
function PhotoStrip({ photos }: { photos: PhotoRecord[] }) {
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

function FiguresAndPhotos({ days }: { days: Days }) {
  const member = useMember();
  const photos = useList(proofPhotosList(member));

  return (
    <PageList
      data={chunksOf(photos.docs, PHOTOS_ACROSS)}
      renderItem={({ item }) => <PhotoStrip photos={item} />}
      ListHeaderComponent={
        <View className="gap-3">
          <Figures days={days} today={member.today} />
          <SectionHeading title="Proof photos" />
        </View>
      }
      ListEmptyComponent={
        photos.status === 'ready' ? (
          <Callout
            tone="quiet"
            icon="camera-outline"
            message="Add a photo when you complete a commitment, and it appears here."
          />
        ) : (
          <NotReadyView {...photos} />
        )
      }
      loadingMore={photos.loadingMore}
      onEndReached={photos.loadMore}
    />
  );
}

const NoHistory = () => (
  <EmptyView
    icon="bar-chart-outline"
    title="Nothing to chart yet"
    message="Complete your first commitment, and your patterns start to show here."
    action={{ label: 'New commitment', icon: 'add', onPress: () => router.navigate('/commitments/new') }}
  />
);

export function InsightsScreen() {
  const { days, status, retry } = useLedger();
  const online = useOnline();

  if (status !== 'ready' || Object.keys(days).length === 0) {
    return (
      <Page title="Insights" centered={status !== 'loading'}>
        {status === 'ready' ? <NoHistory /> : <NotReadyView status={status} retry={retry} />}
      </Page>
    );
  }
  return (
    <Page title="Insights" subtitle={online ? undefined : 'As last saved on this device'} scroll={false}>
      <FiguresAndPhotos days={days} />
    </Page>
  );
}
