import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { HOUR } from '@/domain/time';
import { showToast } from '@/shared/components/feedback/toast';
import { clock, startClock } from '@/shared/services/clock/clock';
import { useOnline } from '@/shared/services/device/online';
import { leftForOwnDialog } from '@/shared/services/device/ownDialogs';
import { watchNetwork } from '@/shared/services/device/watchNetwork';
import { callServer, loadClient, loadFirebase } from '@/shared/services/firebase/callServer';
import { connectAs } from '@/shared/services/firebase/remote';
import { draftPhotos, queuedPhotos } from '@/shared/services/media/queuedPhotos';
import { reportUnexpected, services } from '@/shared/services/registry';
import { accountStorage, scopedStorage, storedAccountIds } from '@/shared/services/storage';
import { openSync, QUEUE_SCOPE } from '@/shared/sync/openSync';
import { createMutex } from '@/shared/utils/mutex';
import { newId } from '@/shared/utils/newId';

import { followMember } from './followMember';
import { setSession, useSession } from './sessionStore';

/** A member's cache and queue on this device's storage, clock and services. */
function openAppSync(memberId: string) {
  const { media, crashes } = services();
  let toldOfStorage = false;

  return openSync({
    memberId,
    storage: AsyncStorage,
    remote: connectAs(memberId, () =>
      loadFirebase().then(({ appClient, appDatabase }) => [appClient, appDatabase()]),
    ),
    clock,
    newId,
    uploadPhoto: async (key) => media.upload(await queuedPhotos.uriOf(key), key),
    releasePhoto: (key) => void queuedPhotos.release(key).catch(crashes.report),
    onError: crashes.report,
    onStorageFault() {
      if (!toldOfStorage)
        showToast("This device's storage is full, so Upheld may not work offline.", 'error');
      toldOfStorage = true;
    },
  });
}

/** Who is signed in. Firebase can take a minute to say so on a bad network, and Home does not wait. */
const remembered = scopedStorage<string>(AsyncStorage, 'session');
const exclusively = createMutex();
const report = (error: unknown) => services().crashes.report(error);

/** The system's word. A session also finds out whether anything gets through. */
let hasNetwork = true;

/** Also how the clock learns the server's time. */
function checkIn() {
  const { stage, sync } = useSession.getState();
  if (stage !== 'ready' || !useOnline.getState() || AppState.currentState === 'background') return;
  // The next return to the app tries again.
  sync.remote.command('checkIn', {}).catch(reportUnexpected);
}

/** Clears the account from this device. Its waiting actions stay for its next sign-in, unless it was deleted. */
export const endSession = (memberId: string, cause: 'signedOut' | 'deleted') =>
  exclusively(async () => {
    const { sync } = useSession.getState();
    // Someone else who has signed in since is not told.
    if (cause === 'deleted' && (!sync || sync.memberId === memberId)) showToast('Your account is deleted.');
    if (sync?.memberId === memberId) {
      setSession({ stage: 'signedOut' });
      sync.close();
      useOnline.setState(hasNetwork);
      loadClient()
        .then(({ auth }) => auth.signOut())
        .catch(report);
      await Promise.all([
        remembered.remove('member'),
        services().push.clear(),
        services().media.forget(),
      ]).catch(report);
    }

    const stored = accountStorage(AsyncStorage, memberId);
    const keys = await stored.keys();
    await stored.remove(...keys.filter((key) => cause === 'deleted' || !key.startsWith(`${QUEUE_SCOPE}/`)));
    await draftPhotos.releaseAllOf(memberId);
    if (cause === 'deleted') await queuedPhotos.releaseAllOf(memberId);
  });

/** Firebase ends a sign-in without saying why, and only a deletion may cost the device its queue. */
async function wipeIfDeleted(memberId: string) {
  if (!(await callServer<boolean>('accountExists', memberId))) await endSession(memberId, 'deleted');
}

/** For the queues that sign-outs have left. The next launch asks again. */
async function wipeDeletedAccounts(signedInId: string | undefined) {
  for (const id of await storedAccountIds(AsyncStorage)) if (id !== signedInId) await wipeIfDeleted(id);
}

async function endWithFirebaseSignIn(memberId: string) {
  const stop = (await loadClient()).auth.onAuthStateChanged((user) => {
    if (user?.uid === memberId) return;
    stop();
    const { stage, sync } = useSession.getState();
    const isUnexplained = stage !== 'onboarding' && sync?.memberId === memberId;
    endSession(memberId, 'signedOut').catch(report);
    if (isUnexplained) wipeIfDeleted(memberId).catch(reportUnexpected);
  });
}

export const beginSession = (memberId: string) =>
  exclusively(async () => {
    if (useSession.getState().sync) return;
    await remembered.put('member', memberId).catch(report);
    const sync = await openAppSync(memberId);
    sync.setNetwork(hasNetwork);
    sync.connection.subscribe(({ online }) => useOnline.setState(online));
    followMember(sync, {
      onSession: setSession,
      onAccessRevoked: () => void services().media.forget().catch(report),
      onDeleted: () => void endSession(memberId, 'deleted').catch(report),
    });
    endWithFirebaseSignIn(memberId).catch(report);
  });

async function sendBeforeLeaving() {
  const queue = useSession.getState().sync?.queue;
  await queue?.holds.release();
  queue?.uploadNow();
}

async function launch() {
  watchNetwork((isUp) => {
    hasNetwork = isUp;
    const { sync } = useSession.getState();
    if (sync) sync.setNetwork(isUp);
    else useOnline.setState(isUp);
  });
  useOnline.subscribe(checkIn);
  // An app that stays open and only listens would otherwise pass for absent.
  setInterval(checkIn, HOUR);
  useSession.subscribe(({ stage }, before) => stage !== before.stage && checkIn());
  AppState.addEventListener('change', (state) => {
    if (state === 'background' && !leftForOwnDialog()) void sendBeforeLeaving();
    if (state !== 'active') return;
    useSession.getState().sync?.queue.sendNow();
    checkIn();
  });

  try {
    const [memberId] = await Promise.all([remembered.get('member'), startClock(checkIn)]);
    wipeDeletedAccounts(memberId).catch(reportUnexpected);
    if (memberId) return await beginSession(memberId);
  } catch (error) {
    report(error);
  }
  setSession({ stage: 'signedOut' });
}

let launched: Promise<void> | undefined;

/** Once for each process: Android can mount the app again, or run a background task, in a live one. */
export const restoreSession = () => (launched ??= launch());
