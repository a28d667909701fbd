import type { PermissionResponse } from 'expo';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';

import { onReturnToApp } from '@/shared/services/device/onReturnToApp';
import { withOwnDialog } from '@/shared/services/device/ownDialogs';

import type { LocalPhoto } from '@/shared/services/media/deviceImages';
import { type CameraLibrary, loadCamera, loadImages } from '../services/loadLibraries';
import { isBackFromPicker } from './useReturnFromPicker';

const isDenied = (permission?: PermissionResponse) => permission?.status === 'denied';

/** What the system lets the app use. It looks again whenever the member returns, perhaps from Settings. */
function usePhotoAccess() {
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
    return onReturnToApp(look);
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

const UNREADABLE = 'That picture couldn’t be read. Try another one, such as a JPEG or PNG.';
const CAMERA_OFF = 'Camera access is off. Allow it in your settings to take a photo.';
const NOT_LOADED = 'That didn’t open. Check your connection and try again.';

type Images = Awaited<ReturnType<typeof loadImages>>;

type Options = {
  square?: boolean;
  onPhoto(photo: LocalPhoto): void | Promise<void>;
  onProblem(message: string): void;
};

/** Gets a photo from the camera or the library, ready to upload. Its user draws the `CameraModal`. */
export function usePhotoIntake({ square = false, onPhoto, onProblem }: Options) {
  const { askForCamera, ...denials } = usePhotoAccess();
  const [cameraLibrary, setCameraLibrary] = useState<CameraLibrary | null>(null);
  const [busy, setBusy] = useState(false);

  async function takeIn(obtain: (images: Images) => Promise<string | undefined>) {
    const images = await loadImages().catch(() => null);
    if (!images) return onProblem(NOT_LOADED);
    try {
      const uri = await obtain(images);
      if (!uri) return;
      setBusy(true);
      await onPhoto(await images.reencode(uri, { square }));
    } catch {
      onProblem(UNREADABLE);
    }
    setBusy(false);
  }

  const collectPick = useEffectEvent(() => takeIn((images) => images.collectPick()));
  useEffect(() => {
    if (isBackFromPicker()) void loadImages().then(collectPick);
  }, []);

  async function openCamera() {
    try {
      const answer = await askForCamera();
      if (answer?.granted) setCameraLibrary(await loadCamera());
      else if (answer) onProblem(CAMERA_OFF);
    } catch {
      onProblem(NOT_LOADED);
    }
  }

  const closeCamera = () => setCameraLibrary(null);

  return {
    ...denials,
    busy,
    openCamera,
    openLibrary: () => takeIn((images) => images.pickFromLibrary()),
    camera: {
      library: cameraLibrary,
      square,
      onClose: closeCamera,
      onShot(uri: string) {
        closeCamera();
        void takeIn(async () => uri);
      },
    },
  };
}
