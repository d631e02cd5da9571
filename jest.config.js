const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['immer', 'react-redux', '@reduxjs/toolkit', '@sentry', '@shopify/flash-list'];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    clearMocks: true,
  };
}

module.exports = {
  // The first render in a test file loads the whole app, and transforms it if the cache is empty.
  testTimeout: 180_000,
  // Without restarts a worker grows to 1.5 GB, and freeing that outlasts the 500 ms that Jest allows for its exit.
  workerIdleMemoryLimit: '500MB',
  projects: [
    createProject('android', ['<rootDir>/**/*.test.ts?(x)']),
    createProject('ios', ['<rootDir>/services/device/*.test.ts?(x)', '<rootDir>/**/*.screen.test.tsx']),
  ],
};
