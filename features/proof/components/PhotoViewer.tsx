import { ScrollView, View } from 'react-native';

import { Spinner } from '@/shared/components/ui/Spinner';
import { Text } from '@/shared/components/ui/Text';
import { Picture } from '@/shared/media/Picture';
import { usePhotoSource } from '@/shared/media/usePhotoSource';

import { Darkroom } from './Darkroom';

type Props = { photoKey: string; label: string; onClose(): void };

export function PhotoViewer({ photoKey, label, onClose }: Props) {
  const { uri, failed, onError } = usePhotoSource(photoKey);
  return (
    <Darkroom visible label={label} onClose={onClose}>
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
    </Darkroom>
  );
}
