import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { GlobalOptions } from 'firebase-functions/options';

import type { ServerServices } from './services';

/** All that server code may touch. `now` is fixed for one request or job run. */
export type ServerContext = { db: Firestore; auth: Auth; services: ServerServices; now: number };

/** What a folder needs to declare its Cloud Functions. */
export type Deployment = { context(): ServerContext; options: Pick<GlobalOptions, 'secrets'> };
