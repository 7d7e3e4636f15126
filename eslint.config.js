const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Shipped code must not import dev/.' };
const TEST_IMPORTS = { group: ['**/testing/**'], message: 'Only tests may import testing/.' };
const IMPURE_IMPORTS = {
  regex:
    '^(react|expo|@expo|@react-|@shopify|@tanstack|axios|zustand|socket\\.io|node:)' +
    '|/(data|presentation|infrastructure|components|navigation)/',
  message: 'common/ and domain/ must not import React, Expo or I/O.',
};
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['server', 'dist', 'ios', 'android', '**/.expo', '**/generated', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': ['error', { name: 'it', message: 'Use test.' }],
      'import/no-duplicates': ['error', { 'prefer-inline': true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, TEST_IMPORTS] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes does not implement groupBy.' },
      ],
    },
  },
  {
    files: ['src/common/**', 'src/features/*/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, TEST_IMPORTS, IMPURE_IMPORTS] }],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
