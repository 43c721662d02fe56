const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer imports only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'lib'];
const SHIPPED_PATHS = [...LAYERS, 'theme', 'assets', 'index.ts', 'registerApp.tsx'];
const TOOLING_PATHS = ['dev', 'test', 'e2e', 'scripts'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));

const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'crypto' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement this API.' }));

const BARREL_IMPORTS = ['@expo/vector-icons', 'date-fns', 'zod'].map((name) => ({
  name,
  message: 'Import a subpath: the package root enlarges the bundle.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android'] },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: SHIPPED_PATHS, from: TOOLING_PATHS }] },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', 'e2e/**'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TOOLING_PATHS.map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [{ group: ['react*', 'expo*', '@expo/*'], message: 'lib/ is pure logic.' }],
        },
      ],
    },
  },
  {
    files: ['assets/*.ts', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
