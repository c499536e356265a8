const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

/** The layers of app/src, from the top. A directory imports only from its own layer and the layers below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['layouts'],
  ['components', 'hooks'],
  ['contexts'],
  ['i18n', 'services'],
  ['lib'],
  ['assets', 'schemas', 'types'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `app/src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `app/src/${directory}`),
  message: 'Imports run from upper layers to lower layers only.',
}));

const screenZones = readdirSync(path.join(__dirname, 'app/src/screens')).map((directory) => ({
  target: `app/src/screens/${directory}`,
  from: 'app/src/screens',
  except: [directory],
  message: 'Code that two screens share belongs in components, hooks or lib.',
}));

const workspaceZones = [
  { target: 'app/src', from: 'app/device', message: 'Only entry points import device adapters.' },
  {
    target: 'app',
    from: ['dev', 'server', 'e2e', 'bench'],
    message: 'The app ships without these directories.',
  },
  { target: 'server', from: ['app', 'dev', 'e2e', 'bench'], message: 'The server ships on its own.' },
];

const rootImportRestrictions = ['lucide-react-native', 'heroui-native', 'date-fns', 'zod'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import from a subpath. The root import adds the whole package to the phone bundles.',
}));

const hermesRestrictions = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['formatRange', 'formatToParts'].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this on both platforms.' }));

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'app/ios/',
    'app/android/',
    'test-results/',
    '**/uniwind-env.d.ts',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: {
      'import/ignore': ['node_modules', '\\.(css|json|png)$'],
      'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } },
    },
    rules: {
      'simple-import-sort/imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...screenZones, ...workspaceZones] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'document', 'window'],
      'no-restricted-properties': ['error', ...hermesRestrictions],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value="web"]',
          message: 'The app has no browser branches. Use a stand-in in dev/.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: rootImportRestrictions }],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    // Metro evaluates a module at its first `require`, which keeps screens and languages out of the start.
    files: ['app/src/navigation/**', 'app/src/i18n/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
