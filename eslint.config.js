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
  dev: ['features', 'shared', 'domain', 'functions'],
  tests: ['features', 'shared', 'domain', 'functions', 'dev'],
  bench: ['features', 'shared', 'domain', 'functions', 'dev', 'tests'],
};

function layerRule(alsoAllowed = []) {
  const zones = Object.entries(LAYERS).flatMap(([target, allowed]) =>
    Object.keys(LAYERS)
      .filter((from) => ![target, ...allowed, ...alsoAllowed].includes(from))
      .map((from) => ({ target, from, message: `${target} may not import from ${from}.` })),
  );
  return ['error', { basePath: __dirname, zones }];
}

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
      'import/no-restricted-paths': layerRule(),
      // TypeScript checks these, and here they would parse every package that is imported.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.test.{ts,tsx}'], rules: { 'import/no-restricted-paths': layerRule(['dev', 'tests']) } },
  {
    files: ['index.tsx', '{app,features,shared,domain,dev}/**/*.{ts,tsx}'],
    ignores: ['shared/firebase/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?firebase/firestore',
              allowTypeImports: true,
              message: 'Go through shared/firebase, which loads Firestore after the first screen.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportExpression[source.value="firebase/firestore"]',
          message: 'Only shared/firebase loads Firestore.',
        },
      ],
    },
  },
  {
    files: ['functions/src/**/*.ts'],
    ignores: ['functions/src/store/**'],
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
