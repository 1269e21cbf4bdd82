const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const NOTATION = './packages/notation/src';
const APP = './apps/mobile/src';

/** Each layer, with the layers that it must not import. */
const forbid = (root, layers) =>
  Object.entries(layers).map(([layer, others]) => ({
    target: `${root}/${layer}`,
    from: others.map((other) => `${root}/${other}`),
  }));

const zones = [
  ...forbid(NOTATION, {
    model: ['edit', 'engrave', 'perform', 'formats'],
    edit: ['engrave', 'perform', 'formats'],
    engrave: ['edit', 'perform', 'formats'],
    perform: ['edit', 'engrave', 'formats'],
  }),
  ...forbid(APP, {
    platform: ['stores', 'screens', 'components', 'navigation', 'hooks'],
    stores: ['screens', 'components', 'navigation', 'hooks'],
    components: ['screens'],
  }),
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/dist-native', '**/.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['{packages/notation/src,apps/mobile/src,scripts,bench}/**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{packages/notation,apps/mobile}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: "Hermes, the phone's engine, lacks it." },
        { object: 'Object', property: 'groupBy', message: "Hermes, the phone's engine, lacks it." },
      ],
    },
  },
  {
    files: ['packages/notation/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*', '@shafu/*'] }],
    },
  },
]);
