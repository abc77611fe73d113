import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'vitest.config.ts'];

const DEV_IMPORTS = {
  group: ['@lodgepole/dev', '@lodgepole/dev/**', '**/dev/**'],
  message: 'Shipped code must not import dev/.',
};
const ADAPTER_IMPORTS = {
  group: ['**/adapters/**'],
  message: 'Only entry points import mobile/adapters. Use the services object.',
};
const SERVER_IMPORTS = {
  group: ['@lodgepole/server/**'],
  message: 'Share code with the server through core/.',
};
const MOBILE_IMPORTS = {
  group: ['@lodgepole/mobile/**'],
  message: 'Share code with the app through core/.',
};
const PLATFORM_IMPORTS = {
  group: ['node:*', 'react', 'react-native', 'react-native-*', 'expo', 'expo-*'],
  message: 'core/ must run on the phone, the server and the browser.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/.expo',
    '**/dist',
    '**/android',
    '**/ios',
    '.storage',
    'dev/public',
    'test-results',
  ]),
  eslint.configs.recommended,
  typescriptEslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // An implementation of an asynchronous interface need not await anything.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  restrictImports(['core/**'], [DEV_IMPORTS, SERVER_IMPORTS, MOBILE_IMPORTS, PLATFORM_IMPORTS]),
  restrictImports(['server/**'], [DEV_IMPORTS, MOBILE_IMPORTS]),
  restrictImports(['watcher/**'], [DEV_IMPORTS, SERVER_IMPORTS, MOBILE_IMPORTS]),
  restrictImports(['mobile/**'], [DEV_IMPORTS, SERVER_IMPORTS, ADAPTER_IMPORTS]),
  restrictImports(['mobile/index.tsx'], [DEV_IMPORTS, SERVER_IMPORTS]),
  {
    files: ['core/**', 'server/**', 'watcher/**', 'mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/], Literal[value="web"]',
          message: 'Shipped code has no environment branch. A dev entry point hands stand-ins in.',
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, '**/*.js'],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['mobile/**/*.js'], languageOptions: { sourceType: 'commonjs' } },
);
