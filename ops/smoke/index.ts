import { createInterface } from 'node:readline/promises';

import { codeRequestSchema } from '@/domain/accounts/signIn';
import { parseInput } from '@/domain/input/parse';
import { version } from '@/package.json';
import { givenSettings, readAppSettings } from '@/shared/services/appSettings';

import { connectProject, readArguments, runTool } from '../tool';
import { runSmoke } from './runSmoke';

const USAGE = 'Usage: npm run smoke -- --project <id> --mailbox <an address of yours>';

async function askForCode(email: string) {
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  return terminal.question(`The code mailed to ${email}: `).finally(() => terminal.close());
}

runTool(async () => {
  const { projectId, values } = readArguments(USAGE, { mailbox: { type: 'string' } });
  if (!values.mailbox) throw new Error(USAGE);
  const { email: mailbox } = parseInput(codeRequestSchema, { email: values.mailbox });

  process.loadEnvFile();
  const settings = readAppSettings(givenSettings(process.env));
  if (settings.UPHELD_FIREBASE_PROJECT_ID !== projectId) {
    throw new Error(`The settings in .env are for ${settings.UPHELD_FIREBASE_PROJECT_ID}, not ${projectId}.`);
  }

  const backend = {
    options: { projectId, apiKey: settings.UPHELD_FIREBASE_API_KEY },
    functionsUrl: settings.UPHELD_FUNCTIONS_URL,
    appVersion: version,
  };
  await runSmoke({ ...connectProject(projectId), backend, mailbox, readCode: askForCode, log: console.log });
});
