import { parseArgs, type ParseArgsOptionsConfig } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

// What the operator's command-line tools share.

/** Every tool must be told its project. None is taken from the environment or the Firebase CLI. */
export function readArguments<const Options extends ParseArgsOptionsConfig>(usage: string, options: Options) {
  const { values, positionals } = parseArgs({
    options: { ...options, project: { type: 'string' } },
    allowPositionals: true,
  });
  const { project } = values as { project?: string };
  if (!project) throw new Error(`Name the project with --project.\n\n${usage}`);
  return { projectId: project, values, positionals };
}

/** The Admin SDK, on the operator's own Application Default Credentials. */
export function connectProject(projectId: string) {
  const app = initializeApp({ projectId });
  return { db: getFirestore(app), auth: getAuth(app) };
}

/** Prints a failure without its stack, and gives the exit status. */
export function runTool(work: () => Promise<void>) {
  work().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
