const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of `src`, from the top layer down. A layer imports only from itself and from below. */
const LAYERS = [
  ['app'],
  ['components', 'hooks'],
  ['services'],
  ['firebase', 'device', 'ports'],
  ['theme', 'i18n'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((name) => `./src/${name}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/lib/', '**/dist/', '**/.expo/', '.cache/', '.dev-data/', 'screens/', 'test-results/']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // The compiler checks these four, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './functions', from: './src', except: ['./domain'] },
            { target: './src', from: './functions' },
            {
              target: ['./index.ts', './src', './functions', './scripts'],
              from: ['./dev', './test', './bench'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/firebase/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Feather.' }],
          patterns: [{ regex: '^@?firebase/', message: 'Only src/firebase imports the client SDK.' }],
        },
      ],
    },
  },
  {
    // Unit tests sit beside their source and share the builders and stand-ins in test/ and dev/.
    files: ['**/*.test.{ts,tsx}'],
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
