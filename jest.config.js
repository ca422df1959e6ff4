const UNTRANSPILED =
  'react-native @react-native expo @expo @lobehub @sentry @shopify standard-navigation react-redux @reduxjs immer p-limit yocto-queue';

module.exports = {
  testTimeout: 120_000,
  // One for each platform. More would compile the same modules side by side.
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/app'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/tests/app/support/native-mocks.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.replaceAll(' ', '|')})`],
  })),
};
