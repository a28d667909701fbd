import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { reportUnexpected } from '@/shared/services/registry';

import type { CameraLibrary } from '../services/loadLibraries';
import { FullScreenModal, OverlayButton } from './FullScreenModal';

type Stage = 'starting' | 'ready' | 'shooting' | 'missed' | 'broken';

const TROUBLE: Partial<Record<Stage, string>> = {
  missed: 'That photo didn’t come out. Try again.',
  broken: 'The camera didn’t start. Close other apps that use it, or choose from your library.',
};

type Shooting = { square: boolean; onShot(uri: string): void };

function LiveCamera({ library, square, onShot }: Shooting & { library: CameraLibrary }) {
  const camera = useRef<CameraView>(null);
  const [front, setFront] = useState(square);
  const [stage, setStage] = useState<Stage>('starting');
  const canShoot = stage === 'ready' || stage === 'missed';

  async function shoot() {
    setStage('shooting');
    const picture = await camera.current?.takePictureAsync().catch(reportUnexpected);
    // The member may have closed the camera in the meantime.
    if (picture && camera.current) onShot(picture.uri);
    else setStage('missed');
  }

  function turn() {
    // iOS does not say again that it is ready, so only a camera that failed has to be waited for.
    if (stage === 'broken') setStage('starting');
    setFront(!front);
  }

  return (
    <View className="page-column flex-1 px-0 pt-16">
      <View className="flex-1 justify-center">
        <View className="max-h-full w-full overflow-hidden" style={{ aspectRatio: square ? 1 : 3 / 4 }}>
          <library.CameraView
            ref={camera}
            facing={front ? 'front' : 'back'}
            // The app is locked upright, so an iPhone held sideways would take a photo that lies on its side.
            responsiveOrientationWhenOrientationLocked
            // A browser also calls this after the camera has failed.
            onCameraReady={() => setStage((before) => (before === 'starting' ? 'ready' : before))}
            onMountError={() => setStage('broken')}
            style={StyleSheet.absoluteFill}
          />
        </View>
        {stage in TROUBLE && (
          <Text role="alert" className="absolute inset-x-0 bg-black/80 px-8 py-4 text-center text-white">
            {TROUBLE[stage]}
          </Text>
        )}
      </View>
      <View className="flex-row items-center justify-between px-8 py-6">
        <View className="w-11" />
        <Tappable
          aria-label="Shutter"
          disabled={!canShoot}
          onPress={shoot}
          className="h-[76px] w-[76px] rounded-full border-4 border-white p-1"
        >
          <View className={`flex-1 rounded-full ${canShoot ? 'bg-white' : 'bg-white/30'}`} />
        </Tappable>
        <OverlayButton icon="camera-reverse-outline" label="Switch camera" onPress={turn} />
      </View>
    </View>
  );
}

/** Open for as long as it is handed the library, which is loaded on demand. */
export function CameraModal({
  library,
  onClose,
  ...shooting
}: Shooting & { library: CameraLibrary | null; onClose(): void }) {
  return (
    <FullScreenModal visible={library !== null} label="Camera" onClose={onClose}>
      {library && <LiveCamera library={library} {...shooting} />}
    </FullScreenModal>
  );
}
