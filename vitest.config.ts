import { defineConfig } from 'vitest/config';

const NODE_MODULES = '**/node_modules/**';
const DATA_TESTS = '**/__tests__/**/*.data.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,mobile,watcher,dev}/**/__tests__/**/*.test.ts'],
          exclude: [NODE_MODULES, DATA_TESTS],
          testTimeout: 60_000,
          hookTimeout: 180_000,
        },
      },
      {
        test: {
          name: 'api',
          include: ['server/**/__tests__/**/*.test.ts'],
          exclude: [NODE_MODULES, DATA_TESTS],
          globalSetup: 'server/src/__tests__/support/createTemplateDatabase.ts',
          testTimeout: 60_000,
          hookTimeout: 180_000,
        },
      },
      {
        test: {
          name: 'data',
          include: [DATA_TESTS],
          exclude: [NODE_MODULES],
          globalSetup: 'server/src/__tests__/support/createTemplateDatabase.ts',
          testTimeout: 300_000,
          hookTimeout: 1_200_000,
        },
      },
    ],
  },
});
