const { buildSync } = require('esbuild');

const { dependencies, main } = require('./package.json');

// Only this folder is deployed, so domain/ and the libraries that it uses go into the bundle.
// Cloud Functions installs the packages listed in package.json.
buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/index.ts'],
  outfile: main,
  bundle: true,
  platform: 'node',
  target: 'node22',
  external: Object.keys(dependencies),
  sourcemap: true,
  logLevel: 'info',
});
