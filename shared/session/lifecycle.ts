import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { startClock } from '@/shared/clock/clock';
import { useOnline } from '@/shared/device/connection';
import { accountShelf, shelf } from '@/shared/device/shelf';
import { watchConnection } from '@/shared/device/watchConnection';
import { showToast } from '@/shared/feedback/toast';
import { loadClient } from '@/shared/firebase/callServer';
import { queuedPhotos } from '@/shared/media/queuedPhotos';
import { services } from '@/shared/services/current';
import { inTurn } from '@/shared/sync/inTurn';
import { QUEUE_SHELF } from '@/shared/sync/openSync';

import { followMember } from './followMember';
import { openAppSync } from './openAppSync';
import { setSession, useSession } from './sessionStore';

/** Who is signed in. Firebase can take a minute to say so on a bad network, and Home does not wait. */
const remembered = shelf<string>(AsyncStorage, 'session');
const exclusively = inTurn();
const report = (error: unknown) => services().crashes.report(error);

/** The system's word. A session also finds out whether anything gets through. */
let hasNetwork = true;

/** Also how the clock learns the server's time. */
function checkIn() {
  const { stage, sync } = useSession.getState();
  if (stage !== 'ready' || !useOnline.getState() || AppState.currentState === 'background') return;
  // The next return to the app tries again.
  sync.remote.command('checkIn', {}).catch(() => undefined);
}

/** Clears the account from this device. Its waiting actions stay for its next sign-in, unless it was deleted. */
export const endSession = (memberId: string, cause: 'signedOut' | 'deleted') =>
  exclusively(async () => {
    const { sync } = useSession.getState();
    if (sync?.memberId === memberId) {
      setSession({ stage: 'signedOut' });
      sync.close();
      useOnline.setState(hasNetwork);
      if (cause === 'deleted') showToast('Your account is deleted.');
      loadClient()
        .then(({ auth }) => auth.signOut())
        .catch(report);
      await Promise.all([
        remembered.remove('member'),
        services().push.clear(),
        services().media.forget(),
      ]).catch(report);
    }

    const stored = accountShelf(AsyncStorage, memberId);
    const keys = await stored.keys();
    await stored.remove(...keys.filter((key) => cause === 'deleted' || !key.startsWith(`${QUEUE_SHELF}/`)));
    if (cause === 'deleted') await queuedPhotos.releaseAllOf(memberId);
  });

async function endWithFirebaseSignIn(memberId: string) {
  const stop = (await loadClient()).auth.onAuthStateChanged((user) => {
    if (user?.uid === memberId) return;
    stop();
    endSession(memberId, 'signedOut').catch(report);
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
      onSightLost: () => void services().media.forget().catch(report),
      onDeleted: () => void endSession(memberId, 'deleted').catch(report),
    });
    endWithFirebaseSignIn(memberId).catch(report);
  });

async function launch() {
  watchConnection((isUp) => {
    hasNetwork = isUp;
    const { sync } = useSession.getState();
    if (sync) sync.setNetwork(isUp);
    else useOnline.setState(isUp);
  });
  useOnline.subscribe(checkIn);
  useSession.subscribe(({ stage }, before) => stage !== before.stage && checkIn());
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    useSession.getState().sync?.queue.sendNow();
    checkIn();
  });

  try {
    const [memberId] = await Promise.all([remembered.get('member'), startClock(checkIn)]);
    if (memberId) return await beginSession(memberId);
  } catch (error) {
    report(error);
  }
  setSession({ stage: 'signedOut' });
}

let launched: Promise<void> | undefined;

/** Once for each process: Android can mount the app again, or run a background task, in a live one. */
export const restoreSession = () => (launched ??= launch());
