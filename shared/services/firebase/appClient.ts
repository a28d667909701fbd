import { clock } from '../clock/clock';
import { services } from '../registry';
import { authPersistence } from './authPersistence';
import { createClient } from './createClient';

export const appClient = createClient(services().backend, clock, authPersistence);
