const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Imports point down this list, never up.
const LAYERS = [
  ['app'],
  ['features'],
  ['components', 'hooks', 'constants'],
  ['services'],
  ['cli'],
  ['engine'],
  ['flame'],
];
const APP_FOLDERS = LAYERS.slice(0, 4).flat();

const upwardImports = LAYERS.slice(1).map((folders, index) => ({
  target: folders.map((folder) => `./${folder}`),
  from: LAYERS.slice(0, index + 1).flatMap((above) => above.map((folder) => `./${folder}`)),
  message: 'Imports point down the layer table in docs/architecture.md.',
}));
const appFolders = APP_FOLDERS.map((folder) => `./${folder}`);

module.exports = defineConfig([
  { ignores: ['build/', 'dist/', '.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImports,
            { target: appFolders, from: './cli', message: 'Nothing imports the command.' },
            {
              target: appFolders,
              from: './engine',
              except: ['./protocol', './gpu'],
              message: "The app sees only the engine's protocol and its GPU entry.",
            },
          ],
        },
      ],
      // tsc already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['{flame,engine,cli}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }] },
  },
  { files: ['*.js', '{scripts,bench,tests}/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
