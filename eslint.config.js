const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** A layer imports only from the layers below it. */
const LAYERS = [
  ['app', 'src/shell'],
  ['src/features'],
  ['src/sync'],
  ['src/store', 'src/ui'],
  ['src/services'],
  ['src/api', 'src/finance', 'src/theme'],
  ['src/lib'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports must point down the layers listed in eslint.config.js.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/generated/', '**/.expo/', 'server/', 'android/', 'ios/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@assets}/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: 'src/finance', from: ['src/api', 'src/theme'] },
            {
              target: ['index.ts', 'app', 'src'],
              from: ['dev', 'src/testing'],
              message: 'Stand-ins are passed in by dev/index.ts and by tests.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // Playwright names a fixture's callback `use`, which this rule mistakes for React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
