const transform = { '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] };

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/', '<rootDir>/.cache/'],
};

const logic = { ...common, testEnvironment: 'node', transform };

const components = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['<rootDir>/tests/support/jest/nativeModules.ts'],
});

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file also pays for compiling React Native.
  testTimeout: 60_000,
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
