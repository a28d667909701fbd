import { useSession } from '@/shared/session/sessionStore';
import type { Sync } from '@/shared/sync/openSync';

/** Sign-out clears the device, so whatever has waited asks this in the tick in which it stores or schedules. */
export const stillSignedIn = (sync: Sync) => useSession.getState().sync === sync;
