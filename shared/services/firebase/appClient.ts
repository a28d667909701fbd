import { AppState } from 'react-native';

import { clock } from '../clock/clock';
import { services } from '../registry';
import { authPersistence } from './authPersistence';
import { createClient } from './createClient';
import { createDatabase } from './createDatabase';
import type { Database } from './remote';

/** The server counts every command as a visit, but for those that a closed app sends. */
const isInBackground = () => AppState.currentState === 'background';

export const appClient = createClient({ ...services().backend, isInBackground }, clock, authPersistence);

let database: Database | undefined;

export const appDatabase = () =>
  (database ??= createDatabase(appClient.app, services().backend.firestoreSettings));
