const { readdirSync } = require('node:fs');

const expo = require('eslint-config-expo/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const importX = require('eslint-plugin-import-x');
const { defineConfig, globalIgnores } = require('eslint/config');

/** What each part of the repository may import, besides itself. */
const LAYERS = {
  domain: [],
  shared: ['domain'],
  features: ['shared', 'domain'],
  app: ['features', 'shared', 'domain'],
  'index.tsx': ['features', 'shared', 'domain'],
  functions: ['domain'],
  ops: ['shared', 'domain', 'functions'],
  dev: ['features', 'shared', 'domain', 'functions', 'ops'],
  tests: ['features', 'shared', 'domain', 'functions', 'ops', 'dev'],
  bench: ['features', 'shared', 'domain', 'functions', 'ops', 'dev', 'tests'],
};

const foldersIn = (parent) =>
  readdirSync(`${__dirname}/${parent}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);

/** Sibling folders, lowest first. Each may import only those before it, so no two form a circle. */
const ORDER = {
  domain: 'time input social commitments streaks accounts recurrence groups reminders store actions api',
  shared: 'utils services theme components sync session hooks',
  'shared/services': 'device clock firebase crashes media push updates',
  'shared/components': 'ui feedback photos',
  'shared/sync': 'cache queries queue',
  features:
    'legal safety proof streak activity reminders pending focus thread commitments recurring feed groups profile peers settings auth home shell',
  ...Object.fromEntries(
    foldersIn('features').map((name) => [`features/${name}`, 'texts services hooks components']),
  ),
  ops: 'operator smoke',
  'functions/src': 'platform modules',
  'functions/src/modules':
    'signIn openId photos peers streaks outcomes recurring mail reminders actions accounts groups joining challenges nudges safety exports deletion migration',
};

/** All that the rest of the app may import of a feature. On the web, lazy.ts is not in the first download. */
const PUBLIC_SURFACE = ['./index.ts', './lazy.ts'];

const layerZones = (alsoAllowed = []) =>
  Object.entries(LAYERS).flatMap(([target, allowed]) =>
    Object.keys(LAYERS)
      .filter((from) => ![target, ...allowed, ...alsoAllowed].includes(from))
      .map((from) => ({ target, from, message: `${target} may not import from ${from}.` })),
  );

const orderZones = Object.entries(ORDER).flatMap(([parent, names]) => {
  const order = names.split(' ');
  const unplaced = foldersIn(parent).find((name) => !order.includes(name));
  if (unplaced) throw new Error(`Give ${parent}/${unplaced} its place in ORDER, in eslint.config.js.`);
  return order.slice(0, -1).map((name, index) => ({
    target: `${parent}/${name}`,
    from: order.slice(index + 1).map((later) => `${parent}/${later}`),
    message: `In ${parent}, imports run one way: ${order.join(' < ')}.`,
  }));
});

const surfaceZones = foldersIn('features').map((name, _, all) => ({
  target: [
    'index.tsx',
    'app',
    'dev',
    ...all.filter((other) => other !== name).map((other) => `features/${other}`),
  ],
  from: `features/${name}`,
  except: PUBLIC_SURFACE,
  message: `Import features/${name} by its index.ts or lazy.ts.`,
}));

const restrictPaths = (zones) => ['error', { basePath: __dirname, zones }];

const typescript = { project: `${__dirname}/tsconfig.json` };

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'functions/lib', 'test-results', 'expo-env.d.ts']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // Its cycle check takes a fraction of the time of the one in Expo's own import plugin.
    plugins: { 'import-x': importX },
    settings: {
      'import/resolver': { typescript },
      'import-x/resolver-next': [createTypeScriptImportResolver(typescript)],
      'import-x/extensions': ['.ts', '.tsx', '.js'],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': restrictPaths([...layerZones(), ...orderZones, ...surfaceZones]),
      // TypeScript checks these, and here they would parse every package that is imported.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.test.{ts,tsx}'],
    rules: { 'import/no-restricted-paths': restrictPaths(layerZones(['ops', 'dev', 'tests'])) },
  },
  {
    files: ['index.tsx', '{app,features,shared,domain,dev}/**/*.{ts,tsx}'],
    ignores: ['shared/services/firebase/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?firebase/firestore',
              allowTypeImports: true,
              message: 'Go through shared/services/firebase, which loads Firestore after the first screen.',
            },
            {
              regex: '^@hookform/resolvers/zod',
              message: 'Use shared/utils/zodResolver, as this one bundles a second react-hook-form.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportExpression[source.value="firebase/firestore"]',
          message: 'Only shared/services/firebase loads Firestore.',
        },
      ],
    },
  },
  {
    files: ['{functions/src,ops}/**/*.ts'],
    ignores: ['functions/src/platform/store.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression > MemberExpression.callee[property.name=/^(where|orderBy)$/]',
          message: 'Declare the query in a queries.ts, from which its index is worked out.',
        },
      ],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, which may be `{}`.
  { files: ['{tests,bench}/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
]);
