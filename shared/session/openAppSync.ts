import AsyncStorage from '@react-native-async-storage/async-storage';

import { clock } from '@/shared/clock/clock';
import { afterFirstFrame } from '@/shared/device/afterLaunch';
import { newId } from '@/shared/device/newId';
import { showToast } from '@/shared/feedback/toast';
import { loadClient } from '@/shared/firebase/callServer';
import { connectAs } from '@/shared/firebase/connectAs';
import type { Client } from '@/shared/firebase/createClient';
import { queuedPhotos } from '@/shared/media/queuedPhotos';
import { services } from '@/shared/services/current';
import { openSync } from '@/shared/sync/openSync';
import type { Database } from '@/shared/sync/remote';

let database: Database | undefined;

async function loadFirebase(): Promise<[Client, Database]> {
  await afterFirstFrame();
  const [client, { createDatabase }] = await Promise.all([
    loadClient(),
    import('@/shared/firebase/createDatabase'),
  ]);
  database ??= createDatabase(client.app, services().backend.firestoreSettings);
  return [client, database];
}

/** A member's cache and queue on this device's storage, clock and services. */
export function openAppSync(memberId: string) {
  const { media, crashes } = services();
  let toldOfStorage = false;

  return openSync({
    memberId,
    storage: AsyncStorage,
    remote: connectAs(memberId, loadFirebase),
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
