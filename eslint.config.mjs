import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import { configs as typescript } from 'typescript-eslint';

/** A feature may import only those before it. One that is not listed may import none, and none may import it. */
const FEATURE_ORDER = {
  'src/features':
    'session sync lock commands outbox sign-in children people pairing allowances transfers shops limits restrictions setup card explanations requests tasks month goals statement search disputes rescue lost-card guardians privacy notifications settings needs home',
};

const featureZones = Object.entries(FEATURE_ORDER).flatMap(([folder, order]) =>
  readdirSync(folder).map((feature) => {
    const allowed = order.split(' ').slice(0, Math.max(0, order.split(' ').indexOf(feature)));
    return { target: `${folder}/${feature}`, from: folder, except: [feature, ...allowed] };
  }),
);

const inSrc = (folders) => folders.split(' ').map((folder) => `src/${folder}`);
const layerZones = [
  { target: 'domain', from: ['src', 'server'] },
  { target: 'src', from: 'server' },
  { target: 'server', from: 'src' },
  { target: 'server/src/platform', from: 'server/src', except: ['platform'] },
  { target: 'server/src/core', from: 'server/src', except: ['platform', 'core'] },
  { target: 'server/src/features', from: 'server/src', except: ['platform', 'core', 'features'] },
  { target: ['index.ts', 'src', 'server', 'domain'], from: ['dev', 'tests', 'bench'] },
  { target: inSrc('api components constants device hooks i18n store'), from: inSrc('features shell app') },
  { target: 'src/features', from: inSrc('shell app') },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'android', 'ios', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [
            { pattern: '@pataca/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],

      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='fontWeight']",
          message: 'Choose a weight by its font file: a bare fontWeight clips text on Android.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    extends: [typescript.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'server/tsconfig.json', 'dev/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // An in-memory or synchronous implementation of an async interface has nothing to await.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // The server has no React, and Sequelize's useCLS is no hook.
  { files: ['server/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['src/**/*.tsx'],
    rules: { 'react/jsx-no-literals': ['error', { allowedStrings: ['/', '••••'] }] },
  },
]);
