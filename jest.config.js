const [untransformed, ...otherPatterns] = require('jest-expo/jest-preset').transformIgnorePatterns;

require('./plugins/generate-sources');

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  cacheDirectory: '<rootDir>/.cache/jest',
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  moduleNameMapper: {
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(page-script|test)/(.*)$': '<rootDir>/$1/$2',
  },
  // These resolve to ES modules.
  transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(immer|react-redux|uuid|'), ...otherPatterns],
};
