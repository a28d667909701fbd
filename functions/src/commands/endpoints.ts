import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod/v3';

import { commandSchemas } from '@/domain/commands';

import type { Deployment } from '../context';
import { callable } from '../http/callable';
import { parseInput } from './parseInput';
import { runCommand } from './runCommand';

const envelope = z.object({ name: z.object(commandSchemas).keyof(), input: z.unknown() });

export const commandEndpoints = ({ context, options }: Deployment) => ({
  command: callable(options, ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    const { name, input } = parseInput(envelope, data);
    return runCommand(context(), auth.uid, name, input);
  }),
});
