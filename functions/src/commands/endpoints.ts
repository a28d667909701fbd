import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod/v3';

import { isServed } from '@/domain/appVersion';
import { commandSchemas } from '@/domain/commands';
import { parseInput } from '@/domain/parseInput';
import { Refusal } from '@/domain/refusals';

import type { Deployment } from '../context';
import { callable } from '../http/callable';
import { runCommand } from './runCommand';

const commandName = z.object(commandSchemas).keyof();

export const commandEndpoints = ({ context, options }: Deployment) => ({
  api: callable(options, ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    const { appVersion, name, input } = (data ?? {}) as Record<string, unknown>;
    // Before all else, as an old app's request may be one that is no longer understood.
    if (!isServed(parseInput(z.string().regex(/^\d+\.\d+\.\d+/), appVersion)))
      throw new Refusal('app-outdated');
    return runCommand(context(), auth.uid, parseInput(commandName, name), input);
  }),
});
