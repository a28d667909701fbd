import { createFirestoreMediaStore } from '@/functions/src/platform/firestoreMediaStore';

import { connectProject, runTool } from '../tool';
import { runOperator } from './commandLine';

runTool(() =>
  runOperator((projectId) => {
    const { db, auth } = connectProject(projectId);
    return { db, auth, services: { media: createFirestoreMediaStore(db) } };
  }),
);
