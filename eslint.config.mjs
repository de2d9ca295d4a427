import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,bench}.{ts,tsx}', '**/test/**', 'e2e/**'];

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|test)/|^@tanteo/(preview|dev-server)',
  message: 'Shipped code must not import from dev/ or test/.',
};
const DEVICE_ADAPTERS = {
  regex: '/device/',
  message: 'Only app/index.ts imports device/. Use useServices().',
};
const INPUT_OUTPUT = {
  regex: '/storage/|^axios$|async-storage',
  message: 'Storage and HTTP are reached through stores/, hooks/ and api/.',
};
const SCREENS = { regex: '/screens/', message: 'Only navigation/ imports screens.' };
const REACT_AND_STATE = {
  regex: '^(react|expo|@expo|@react-|zustand)|/(api|components|hooks|services|stores|theme)/',
  message: 'domain/ is pure: no React, state or I/O.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'output/', 'app/ios/', 'app/android/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    // tsc and the test runners already resolve every import, in a fraction of the time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  restrictImports(['app/index.ts', 'app/src/device/**', 'server/src/**', 'contract/src/**'], []),
  restrictImports(
    ['app/src/{api,format,hooks,services,storage,stores,theme}/**'],
    [DEVICE_ADAPTERS, SCREENS],
  ),
  restrictImports(['app/src/*', 'app/src/navigation/**'], [DEVICE_ADAPTERS]),
  restrictImports(['app/src/screens/**'], [DEVICE_ADAPTERS, INPUT_OUTPUT]),
  restrictImports(['app/src/components/**'], [DEVICE_ADAPTERS, INPUT_OUTPUT, SCREENS]),
  restrictImports(['app/src/domain/**'], [DEVICE_ADAPTERS, INPUT_OUTPUT, SCREENS, REACT_AND_STATE]),
);
