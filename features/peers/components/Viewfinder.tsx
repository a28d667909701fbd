import type { PermissionResponse } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import type { CameraLibrary } from '@/features/proof/lazy';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { withOwnDialog } from '@/shared/services/device/ownDialogs';

import { ScanFrame } from './ScanFrame';

export type ViewfinderProps = { onScan(text: string): void };

type Readiness = 'asking' | 'ready' | 'denied' | 'deniedForGood' | 'broken';

const readinessOf = ({ granted, canAskAgain }: PermissionResponse): Readiness =>
  granted ? 'ready' : canAskAgain ? 'denied' : 'deniedForGood';

/** It is handed the camera library, since importing it here would put it in the start-up download. */
export function Viewfinder({ library, onScan }: ViewfinderProps & { library: CameraLibrary }) {
  const { Camera, CameraView } = library;
  const [readiness, setReadiness] = useState<Readiness>('asking');

  useEffect(() => {
    if (readiness !== 'asking') return;
    withOwnDialog(Camera.requestCameraPermissionsAsync).then(
      (answer) => setReadiness(readinessOf(answer)),
      () => setReadiness('broken'),
    );
  }, [Camera, readiness]);

  if (readiness === 'asking') return <ScanFrame />;
  if (readiness === 'ready') {
    return (
      <ScanFrame>
        <CameraView
          facing="back"
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setReadiness('broken')}
        />
      </ScanFrame>
    );
  }

  const broken = readiness === 'broken';
  return (
    <View>
      <EmptyView
        icon="camera-outline"
        tone="quiet"
        title={broken ? 'The camera didn’t start' : 'Upheld can’t use a camera'}
        message={`${broken ? 'Close other apps that use it' : 'Allow camera access in your settings'}, or find your friend by their handle.`}
        action={{ label: 'Try again', variant: 'secondary', onPress: () => setReadiness('asking') }}
      />
      {readiness === 'deniedForGood' && (
        <Button variant="quiet" label="Open settings" onPress={() => void Linking.openSettings()} />
      )}
    </View>
  );
}
