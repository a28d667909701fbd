import { router } from 'expo-router';
import { View } from 'react-native';

import type { Days } from '@/domain/insights';
import { chunksOf } from '@/domain/query';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Notice } from '@/shared/components/ui/Notice';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { NotReadyView } from '@/shared/data/NotReadyView';
import { useLiveList } from '@/shared/data/useLive';
import { useOnline } from '@/shared/device/connection';
import { useMember } from '@/shared/session/MemberProvider';

import { useLedger } from '../hooks/useLedger';
import { ownProofPhotos } from '../queries';
import { Figures } from './Figures';
import { PHOTOS_ACROSS, PhotoStrip } from './PhotoStrip';

function FiguresAndPhotos({ days }: { days: Days }) {
  const { id, today } = useMember();
  const photos = useLiveList('own/photos', [ownProofPhotos(id)], { keep: 'recent' });

  return (
    <PageList
      data={chunksOf(photos.docs, PHOTOS_ACROSS)}
      renderItem={({ item }) => <PhotoStrip photos={item} />}
      ListHeaderComponent={
        <View className="gap-3">
          <Figures days={days} today={today} />
          <SectionHeading title="Proof photos" />
        </View>
      }
      ListEmptyComponent={
        photos.status === 'ready' ? (
          <Notice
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
