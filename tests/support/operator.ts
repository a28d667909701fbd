import { execFile } from 'node:child_process';

import { PROJECT_ID } from '@/dev/addresses';
import { emulatorEnvironment } from '@/dev/stack/admin';
import { fromRoot } from '@/dev/stack/paths';

import { addresses } from './addresses';

/** Runs one of the operator's scripts as they would, but where it can reach only the emulators. */
export const runScript = (script: 'operator' | 'dev:operator' | 'smoke', ...args: string[]) =>
  new Promise<string>((resolve, reject) => {
    const env = {
      ...process.env,
      ...emulatorEnvironment(addresses),
      UPHELD_DEV_PORT: String(addresses.ports.web),
      FORCE_COLOR: '0',
    };
    execFile(
      'npm',
      ['run', '--silent', script, '--', ...args],
      { cwd: fromRoot(), env },
      (error, out, complaint) => (error ? reject(new Error(complaint)) : resolve(out)),
    );
  });

/** The operator's tool on a sandbox, whose photos must be in Firestore to be seen. */
export const operatorOf =
  ({ projectId }: { projectId: string }) =>
  (...args: string[]) =>
    runScript('operator', '--project', projectId, ...args);

export const liveOperator = (...args: string[]) =>
  runScript('dev:operator', '--project', PROJECT_ID, ...args);
