/** Component tests run under both native presets. Logic tests (`*.test.ts`) run in Vitest. */
module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/__tests__/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/jestSetup.ts'],
  })),
};
