import { mkdir, writeFile } from 'node:fs/promises';

import { context } from 'esbuild';

import manifest from '@/functions/package.json';

import type { Addresses } from '../addresses';
import { type Lifetime, SetupError } from './lifetime';
import { fromRoot } from './paths';

/** The emulator does not watch folders whose names start with a dot, so this cannot be under .cache. */
export const serverFolderOf = ({ ports }: Addresses) => `dev/dist/server-${ports.web}`;

/** Bundles the server's dev entry. The Functions emulator reloads whenever the bundle changes. */
export async function bundleServer(lifetime: Lifetime, addresses: Addresses) {
  const folder = serverFolderOf(addresses);
  await mkdir(fromRoot(folder), { recursive: true });
  await writeFile(fromRoot(folder, 'package.json'), JSON.stringify(manifest));

  const bundler = await context({
    entryPoints: [fromRoot('dev/server/index.ts')],
    outfile: fromRoot(folder, manifest.main),
    tsconfig: fromRoot('tsconfig.json'),
    bundle: true,
    platform: 'node',
    external: Object.keys(manifest.dependencies),
    define: { STACK_ADDRESSES: JSON.stringify(addresses) },
    logLevel: 'warning',
  });
  lifetime.onEnd(() => void bundler.dispose());
  await bundler.rebuild().catch(() => {
    throw new SetupError('The server does not build.');
  });
  return bundler;
}
