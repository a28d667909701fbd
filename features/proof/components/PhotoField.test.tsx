import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import type { Size } from '@/domain/commitments/photoSize';
import { PHOTO_MAX_BYTES } from '@/domain/input/limits';
import { useToasts } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { ownDialogIsOpen, withOwnDialog } from '@/shared/services/device/ownDialogs';
import { draftPhotos, queuedPhotos } from '@/shared/services/media/queuedPhotos';
import { controlAppState } from '@/tests/support/jest/appState';

import { usePhotoDraft } from '../hooks/usePhotoDraft';
import { useReturnFromPicker } from '../hooks/useReturnFromPicker';
import { PhotoChooser } from './PhotoChooser';
import { PhotoField } from './PhotoField';

const mockDrafts = new Map<string, unknown>();
const mockSync = {
  memberId: 'ann',
  drafts: {
    get: (name: string) => mockDrafts.get(name),
    put: (name: string, draft: unknown) => void mockDrafts.set(name, draft),
    remove: (name: string) => void mockDrafts.delete(name),
  },
};

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-picker');
jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  usePathname: () => '/commitments/run/complete',
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));
jest.mock('@/shared/hooks/useMember', () => ({ useSync: () => mockSync }));
jest.mock('@/shared/services/registry', () => ({ services: () => ({ crashes: { report: jest.fn() } }) }));
// Jest can't run `import()`.
jest.mock('../services/loadLibraries', () => ({
  loadImages: async () => jest.requireActual('@/shared/services/media/deviceImages'),
  loadCamera: async () => jest.requireMock('expo-camera'),
}));

type Status = `${PermissionResponse['status']}`;

const setAppState = controlAppState();
const original = new File(Paths.cache, 'original.heic');
const kept = jest.fn();

const permission = (status: Status) =>
  ({ status, granted: status === 'granted', canAskAgain: status !== 'denied' }) as PermissionResponse;

function allow(camera: Status, library: Status) {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(permission(camera));
  jest.mocked(Picker.getMediaLibraryPermissionsAsync).mockResolvedValue(permission(library));
}

/** A 3024×4032 picture with so much detail that it is too large at the usual quality. */
function grainyPicture() {
  let size = { width: 3024, height: 4032 };
  const reshape = ({ width, height }: Size): object => {
    size = { width, height };
    return editing;
  };
  async function saveAsync({ compress }: { compress: number }) {
    const file = new File(Paths.cache, `${compress}.jpg`);
    file.write(new Uint8Array(PHOTO_MAX_BYTES + (compress > 0.7 ? 1 : 0)));
    return { ...size, uri: file.uri };
  }
  const renderAsync = async () => ({ ...size, saveAsync, release: jest.fn() });
  const editing = { crop: reshape, resize: reshape, renderAsync, release: jest.fn() };
  return editing as never;
}

function Form() {
  const draft = usePhotoDraft('form');
  return (
    <>
      <PhotoField draft={draft} />
      <Button label="Send" onPress={() => draft.queueWith(kept)} />
    </>
  );
}

async function open(element = <Form />) {
  render(element);
  await act(async () => undefined);
}

const button = (name: string) => screen.queryByRole('button', { name });
const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(() => {
  jest.clearAllMocks();
  mockDrafts.clear();
  kept.mockResolvedValue(true);
  allow('undetermined', 'undetermined');
  original.write('pixels and a location');
  jest.mocked(ImageManipulator.manipulate).mockImplementation(grainyPicture);
  jest
    .mocked(Picker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: original.uri, width: 4032, height: 3024 }] });
});

test('the camera is asked for only when it is tapped, and a refusal leaves the library', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(permission('denied'));
  await open();
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  await press('Take photo');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Camera access is off/);
  expect(button('Take photo')).toBeNull();
  expect(button('From library')).toBeOnTheScreen();
  await press('Allow camera');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('with both refused the photo option is hidden, until one is allowed in Settings', async () => {
  allow('denied', 'denied');
  await open();
  expect(screen.queryByText('Photo')).toBeNull();

  allow('granted', 'denied');
  await act(async () => setAppState('active'));
  expect(button('Take photo')).toBeOnTheScreen();
  expect(button('From library')).toBeNull();
});

test('the shutter waits for the camera, and a camera that fails says so', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(permission('granted'));
  await open();
  await press('Take photo');
  expect(button('Shutter')).toBeDisabled();
  fireEvent(screen.UNSAFE_getByProps({ facing: 'back' }), 'cameraReady');
  expect(button('Shutter')).toBeEnabled();

  await press('Switch camera');
  fireEvent(screen.UNSAFE_getByProps({ facing: 'front' }), 'mountError');
  expect(screen.getByRole('alert')).toHaveTextContent(/^The camera didn’t start/);
  expect(button('Shutter')).toBeDisabled();
});

test('the picker counts as the app’s own dialog, and cancelling it changes nothing', async () => {
  let excused = false;
  jest.mocked(Picker.launchImageLibraryAsync).mockImplementation(async () => {
    excused = ownDialogIsOpen();
    return { canceled: true, assets: null };
  });
  await open();
  await press('From library');
  expect([excused, ownDialogIsOpen()]).toEqual([true, false]);
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Send');
  expect(kept).toHaveBeenCalledWith(null);
});

test('a picked photo is queued within the limits under its owner’s key, and its original is dropped', async () => {
  await open();
  await press('From library');
  await press('Send');
  screen.unmount();

  expect(kept).toHaveBeenCalledWith({ key: expect.stringMatching(/^ann_/), width: 1200, height: 1600 });
  expect(new File(await queuedPhotos.uriOf(kept.mock.lastCall[0].key)).size).toBe(PHOTO_MAX_BYTES);
  expect(Paths.cache.list()).toEqual([]);
  expect(Picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('when the disk refuses the photo the member is told, and the preview stays', async () => {
  await open();
  await press('From library');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await press('Send');
  expect(kept).not.toHaveBeenCalled();
  expect(useToasts.getState().toasts).toMatchObject([
    { message: expect.stringContaining('couldn’t save the photo') },
  ]);
  expect(button('Remove photo')).toBeOnTheScreen();
});

test('a photo whose action could not be queued is not left on the device', async () => {
  kept.mockResolvedValue(false);
  await open();
  await press('From library');
  await press('Send');
  await expect(queuedPhotos.uriOf(kept.mock.lastCall[0].key)).rejects.toThrow('no longer on this device');
  expect(button('Remove photo')).toBeOnTheScreen();
});

test('a photo outlasts an app that Android unmounts out of sight, and not a form that is left', async () => {
  await open();
  await press('From library');
  const { key } = mockDrafts.get('form/photo') as { key: string };
  await act(async () => setAppState('background'));
  screen.unmount();

  setAppState('active');
  await open();
  expect(button('Remove photo')).toBeOnTheScreen();
  screen.unmount();
  expect([mockDrafts.size, await draftPhotos.find(key)]).toEqual([0, null]);
});

test('the chooser hands over a small square for an avatar', async () => {
  await open(<PhotoChooser visible square onClose={jest.fn()} onChosen={kept} />);
  await press('Choose from library');
  await act(async () => fireEvent(screen.getByText('Your photo'), 'dismiss'));
  expect(kept.mock.calls).toEqual([[{ uri: expect.any(String), width: 512, height: 512 }]]);
});

test('switching cameras keeps the view and the shutter, and a photo follows how the phone is held', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(permission('granted'));
  await open();
  await press('Take photo');
  const view = screen.UNSAFE_getByProps({ facing: 'back', responsiveOrientationWhenOrientationLocked: true });
  fireEvent(view, 'cameraReady');
  await press('Switch camera');
  expect(screen.UNSAFE_getByProps({ facing: 'front' }) === view).toBe(true);
  expect(button('Shutter')).toBeEnabled();
});

test('a photo picked after Android has ended the app returns to its own form, and to no other', async () => {
  const isAndroid = Platform.OS === 'android';
  jest.mocked(Picker.getPendingResultAsync).mockResolvedValue({ assets: [{ uri: original.uri }] } as never);
  const ended = renderHook(useReturnFromPicker);
  await withOwnDialog(() => act(async () => setAppState('background')));
  ended.unmount();

  const restarted = renderHook(useReturnFromPicker);
  await act(async () => undefined);
  expect(jest.mocked(router.navigate).mock.calls).toEqual(isAndroid ? [['/commitments/run/complete']] : []);
  await open();
  expect(screen.queryAllByRole('button', { name: 'Replace' })).toHaveLength(Number(isAndroid));

  restarted.unmount();
  mockDrafts.clear();
  await open();
  expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
});
