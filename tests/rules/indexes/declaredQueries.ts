import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import { fromRoot } from '@/dev/stack/paths';
import type { Doc } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import { descriptors, DESCRIPTORS_FOLDER, sampleArgument, sampleViewer } from '../../support/descriptors';

export type AnyQuery = QuerySpec<Doc & Record<string, unknown>>;

const SOURCE_FOLDERS = ['features', 'shared', 'domain', 'functions/src'];

/** A builder only places its arguments in its query, and this passes for an id, a number and a list. */
export const DUMMY = [1];

/** Playwright compiles the TypeScript that is required, and not what is imported on demand. */
const load = createRequire(__filename);

const sourceFiles = () =>
  SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(fromRoot(folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .map((file) => join(folder, file)),
  );

const declaresQueries = (file: string) => basename(file) === 'queries.ts';

/** The files that filter or order a query where no index is worked out for it. */
export const filesWithStrayQueries = () =>
  sourceFiles()
    .filter((file) => !declaresQueries(file) && !file.startsWith(DESCRIPTORS_FOLDER))
    .filter((file) =>
      /\b(where: \[|orderBy: \[|collectionGroup: true)/.test(readFileSync(fromRoot(file), 'utf8')),
    );

/** Every query of the app and the server, by the file and function that build it. */
export function declaredQueries() {
  const queries: Record<string, AnyQuery> = {};
  for (const file of sourceFiles().filter(declaresQueries)) {
    for (const [name, build] of Object.entries(load(fromRoot(file)))) {
      if (typeof build !== 'function') continue;
      const query = build(...Array(build.length).fill(DUMMY));
      if (!query?.from?.path) throw new Error(`${name} in ${file} must return one query.`);
      queries[`${name} in ${file}`] = query;
    }
  }
  for (const [name, describe] of Object.entries(descriptors())) {
    describe(sampleViewer(), sampleArgument(name)).queries.forEach(
      (query, index) => (queries[`${name} ${index}`] = query),
    );
  }
  return queries;
}
