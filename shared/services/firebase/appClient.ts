import { AppState } from 'react-native';

import { clock } from '../clock/clock';
import { services } from '../registry';
import { authPersistence } from './authPersistence';
import { createClient } from './createClient';

/** The server counts every command as a visit, but for those that a closed app sends. */
const isInBackground = () => AppState.currentState === 'background';

export const appClient = createClient({ ...services().backend, isInBackground }, clock, authPersistence);
