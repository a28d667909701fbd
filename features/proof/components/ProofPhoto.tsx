import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { Photo } from '@/domain/commitments/photo';
import { frameRatio } from '@/domain/commitments/photoSize';
import { Picture } from '@/shared/components/photos/Picture';
import { usePhotoSource } from '@/shared/components/photos/usePhotoSource';
import { Icon } from '@/shared/components/ui/Icon';
import { Spinner } from '@/shared/components/ui/Spinner';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useOnline } from '@/shared/services/device/online';

import { FullScreenModal } from './FullScreenModal';

type PhotoViewerProps = { photoKey: string; smallUri?: string; label: string; onClose(): void };

/** It shows the card's picture until the whole photo has loaded, and so offline too. */
function PhotoViewer({ photoKey, smallUri, label, onClose }: PhotoViewerProps) {
  const { uri = smallUri, failed, onError } = usePhotoSource(photoKey, 'whole');
  return (
    <FullScreenModal visible label={label} onClose={onClose}>
      {uri ? (
        <ScrollView
          maximumZoomScale={4}
          showsHorizontalScrollIndicator={false}
          showsVerticalScrollIndicator={false}
          contentContainerClassName="flex-1"
        >
          <Picture uri={uri} label={label} fit="contain" onError={onError} />
        </ScrollView>
      ) : (
        <View className="flex-1 items-center justify-center">
          {failed ? (
            <Text className="text-white">This photo didn’t load.</Text>
          ) : (
            <Spinner label="Loading the photo" />
          )}
        </View>
      )}
    </FullScreenModal>
  );
}

type Props = { photo: Photo; label: string; thumbnail?: boolean };

function NotLoaded({ thumbnail }: { thumbnail: boolean }) {
  const online = useOnline();
  const icon = online ? 'refresh' : 'cloud-offline-outline';
  if (thumbnail) return <Icon name={icon} tone="quiet" />;
  return (
    <>
      <Icon name={icon} size={28} tone="quiet" />
      <Text variant="caption" tone="quiet" className="px-6 pt-2 text-center">
        {online ? 'This photo didn’t load. Tap to try again.' : 'This photo will load when you reconnect.'}
      </Text>
    </>
  );
}

/** A stored photo. It holds its place from the start, and opens full screen. */
export function ProofPhoto({ photo, label, thumbnail = false }: Props) {
  const { uri, failed, retry, onError } = usePhotoSource(photo.key, 'small');
  const [openKey, setOpenKey] = useState<string | null>(null);
  // A list has handed this row to another photo, perhaps because the first may no longer be seen.
  if (openKey !== null && openKey !== photo.key) setOpenKey(null);

  return (
    <>
      <Tappable
        aria-label={failed ? `${label} didn’t load. Try again` : label}
        aria-busy={!uri && !failed}
        onPress={failed ? retry : () => setOpenKey(photo.key)}
        className={`w-full items-center justify-center overflow-hidden bg-quiet-tint ${thumbnail ? 'rounded-xl' : 'rounded-2xl'}`}
        style={{ aspectRatio: thumbnail ? 1 : frameRatio(photo) }}
      >
        {failed ? <NotLoaded thumbnail={thumbnail} /> : <Icon name="image-outline" tone="edge" />}
        {uri && <Picture uri={uri} label={label} onError={onError} />}
      </Tappable>
      {openKey && (
        <PhotoViewer photoKey={openKey} smallUri={uri} label={label} onClose={() => setOpenKey(null)} />
      )}
    </>
  );
}
