import { clock } from '@/shared/clock/clock';
import { services } from '@/shared/services/current';

import { authPersistence } from './authPersistence';
import { createClient } from './createClient';

export const appClient = createClient(services().backend, clock, authPersistence);
