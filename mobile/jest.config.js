/** Name prefixes of the packages that ship no CommonJS build, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  '@expo',
  '@react-native',
  'cheap-ruler',
  'expo',
  'flatbush',
  'flatqueue',
  'react-native',
  'standard-navigation',
];

/** Component tests run under both native presets. Logic tests (`*.test.ts`) run in Vitest. */
module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/__tests__/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/jestSetup.ts'],
  })),
};
