import { readdirSync } from 'node:fs';

import { buildSync } from 'esbuild';

test("no feature's lazy.ts is reached from the web app's first download", () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.tsx'),
  );
  const entryPoints = ['index.tsx', ...routes.map((file) => `app/${file}`)];
  const { inputs } = buildSync({
    entryPoints,
    bundle: true,
    packages: 'external',
    external: ['*.css', '*.png', '*.ttf', '*.wav'],
    metafile: true,
    write: false,
    outdir: 'unused',
    logLevel: 'error',
  }).metafile;

  const reached = new Set(entryPoints);
  const breaches: string[] = [];
  for (const file of reached) {
    for (const { path, kind } of inputs[file]?.imports ?? []) {
      if (path.endsWith('/lazy.ts')) breaches.push(`${file} imports ${path}`);
      else if (kind === 'import-statement') reached.add(path);
    }
  }
  expect([...reached]).toContain('features/home/components/HomeScreen.tsx');
  expect(breaches).toEqual([]);
});
