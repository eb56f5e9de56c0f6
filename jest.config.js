const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  'nativewind',
  'standard-navigation',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/app/$1',
    '^@tests/(.*)$': '<rootDir>/tests/$1',
    // The React Native build of axios would use the preset's mocked fetch.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
    '\\.css$': '<rootDir>/tests/support/emptyModule.js',
  },
  roots: ['<rootDir>/app', '<rootDir>/tests'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
};

/** @type {import('jest').Config} */
module.exports = {
  // Each worker runs a backend, and they share PostgreSQL's default of 100 connections.
  maxWorkers: 3,
  testTimeout: 120_000,
  // A worker otherwise grows to 2 GB over the test files that it runs.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/app/**/*.test.ts?(x)'],
    },
    {
      ...sharedConfig,
      displayName: 'system',
      preset: 'jest-expo/android',
      testEnvironment: '<rootDir>/tests/support/stackEnvironment.js',
      testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    },
  ],
};
