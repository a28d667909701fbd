const plainBabel = ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }];

/** The starts of the names of packages that ship code Node cannot run as it is. */
const UNCOMPILED = ['@?react-native', '@?expo', '@?firebase', '@sentry', '@shopify', 'standard-navigation'];

const common = {
  moduleNameMapper: {
    // Jest misreads this package's export patterns, which Node and Metro follow.
    '^chrono-node/en$': require.resolve('chrono-node/en'),
    '^@/(.*)$': '<rootDir>/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/', '<rootDir>/.cache/'],
};

const logic = { ...common, testEnvironment: 'node', transform: { '\\.[jt]sx?$': plainBabel } };

/** The preset's own transform, with `import()` compiled too, as Jest cannot run it. */
const appBabel = (platform) => [
  'babel-jest',
  {
    caller: { name: 'metro', bundler: 'jest', platform },
    plugins: ['@babel/plugin-transform-dynamic-import'],
  },
];

const components = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  transform: {
    '/node_modules/(@?firebase|@sentry(-internal)?/(?!react-native)).*\\.[cm]?js$':
      '<rootDir>/tests/support/jest/toCommonJs.js',
    '\\.mjs$': plainBabel,
    '^(?!.*node_modules).*\\.tsx?$': appBabel(platform),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/.*/(plugin|babel-preset)/',
  ],
  setupFiles: ['<rootDir>/tests/support/jest/nativeModules.ts'],
});

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file also pays for compiling React Native.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    { ...logic, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    {
      ...logic,
      displayName: 'hermes-intl',
      testMatch: ['<rootDir>/domain/**/*.test.ts'],
      setupFiles: ['<rootDir>/tests/support/jest/hermesIntl.ts'],
    },
    components('ios'),
    components('android'),
  ],
};
