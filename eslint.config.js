import javascript from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const MOBILE_SOURCE = './apps/mobile/src';

/** Maps each mobile layer to the layers that it must not import. */
const FORBIDDEN_MOBILE_IMPORTS = {
  features: ['navigation'],
  store: ['navigation', 'features', 'components'],
  services: ['navigation', 'features', 'store', 'components'],
  components: ['navigation', 'features', 'store', 'services'],
  theme: ['navigation', 'features', 'store', 'services', 'components'],
};

const importZones = [
  ...Object.entries(FORBIDDEN_MOBILE_IMPORTS).map(([layer, forbiddenLayers]) => ({
    target: `${MOBILE_SOURCE}/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `${MOBILE_SOURCE}/${forbiddenLayer}`),
  })),
  ...['./apps/mobile', './apps/server', './packages/shared'].map((workspace) => ({
    target: `${workspace}/src`,
    from: [`${workspace}/dev`, `${workspace}/test`],
  })),
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores(['**/dist', '**/build', '**/.data', 'test-results', 'playwright-report']),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['apps/mobile/**/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'apps/mobile/tsconfig.json' }),
      ],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/shared/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'Buffer', 'WebAssembly'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'crypto', property: 'subtle', message: HERMES_MESSAGE },
        { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { property: 'toSorted', message: HERMES_MESSAGE },
      ],
    },
  }
);
