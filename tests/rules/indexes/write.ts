import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { fromRoot } from '@/dev/stack/paths';
import { declaredQueries } from '@/ops/declaredQueries';

import { planIndexes } from './planIndexes';

async function writeIndexes() {
  const filepath = fromRoot('firestore.indexes.json');
  const json = JSON.stringify(planIndexes(declaredQueries()));
  await writeFile(filepath, await format(json, { ...(await resolveConfig(filepath)), filepath }));
}

void writeIndexes();
