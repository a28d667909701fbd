import type { PermissionResponse } from 'expo';
import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import { withOwnDialog } from '@/shared/device/ownDialogs';

import { loadCamera, loadImages } from '../services/loadLibraries';

const isDenied = (permission?: PermissionResponse) => permission?.status === 'denied';

/** What the system lets the app use. It looks again whenever the member returns, perhaps from Settings. */
export function usePhotoAccess() {
  const [camera, setCamera] = useState<PermissionResponse>();
  const [library, setLibrary] = useState<PermissionResponse>();

  useEffect(() => {
    // A source that can't be asked about stays on offer, and says what is wrong when it is tried.
    const look = () =>
      void Promise.allSettled([
        loadCamera().then(({ Camera }) => Camera.getCameraPermissionsAsync().then(setCamera)),
        loadImages().then(({ libraryPermission }) => libraryPermission().then(setLibrary)),
      ]);
    look();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => subscription.remove();
  }, []);

  return {
    cameraDenied: isDenied(camera),
    libraryDenied: isDenied(library),
    /** Where the system no longer asks, it opens Settings, and there is no answer. */
    async askForCamera() {
      if (isDenied(camera) && !camera?.canAskAgain) {
        await Linking.openSettings();
        return null;
      }
      const { Camera } = await loadCamera();
      const answer = await withOwnDialog(Camera.requestCameraPermissionsAsync);
      setCamera(answer);
      return answer;
    },
  };
}
