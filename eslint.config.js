import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.*', '**/test/**', 'e2e/**'];

const devOnly = { regex: '(^|/)dev(/|$)', message: 'Shipped code never imports dev/.' };

/** Imports run one way: a layer may not reach the layers that `regex` matches. */
const layer = (files, regex, message) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [devOnly, { regex, message }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'playwright-report/']),
  {
    files: ['apps/mobile/**', 'dev/app/**'],
    ignores: ['apps/mobile/test/sync/**'],
    extends: [expo],
    // TypeScript already resolves every import, and far faster.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: 'error',
      'no-duplicate-imports': 'error',
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: tests,
    rules: { 'no-console': 'error', 'no-restricted-imports': ['error', { patterns: [devOnly] }] },
  },
  layer(['packages/core/**'], '^(node:|react|pg$|@crewlark/)', 'core has no I/O, React or SQL.'),
  layer(['apps/server/src/db/**'], '/(routes|middleware|services)/', 'routes → services → db'),
  layer(['apps/server/src/services/**'], '/(routes|middleware)/', 'routes → services → db'),
  layer(['apps/server/src/routes/**'], '/db/', 'routes → services → db'),
  layer(['apps/mobile/src/services/**'], '/(screens|components|store)(/|$)', 'store → services'),
  layer(['apps/mobile/src/store/**'], '/(screens|components)(/|$)', 'screens → store'),
  layer(['apps/mobile/src/components/**'], '/(screens|services)/', 'screens → components → store'),
  layer(['apps/mobile/src/screens/**'], '/services/', 'screens → store → services'),
  {
    files: ['apps/mobile/src/**', 'packages/core/**'],
    ignores: [...tests, '**/*.web.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'DisplayNames',
          'DurationFormat',
          'ListFormat',
          'RelativeTimeFormat',
          'Segmenter',
          'supportedValuesOf',
        ].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it, and platform/polyfills.ts does not add it.',
        })),
      ],
    },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
