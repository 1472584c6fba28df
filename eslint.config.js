const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Each directory of src/ and the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  domain: ['app', 'features', 'ui', 'services', 'database', 'adapters'],
  adapters: ['app', 'features', 'ui', 'services', 'database'],
  database: ['app', 'features', 'ui', 'services'],
  services: ['app', 'features', 'ui'],
  ui: ['app', 'features', 'services', 'database'],
  features: ['app', 'database'],
  app: ['ui', 'services', 'database', 'adapters', 'domain'],
};

const IMPORT_ZONES = [
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
    message: 'Imports point down: app, features, services, database, domain.',
  })),
  {
    target: ['./src/*', './src/!(adapters)/**', './src/adapters/*', './dev/**'],
    from: ['./src/adapters/native', './modules'],
    message: 'Only the phone entry imports a native adapter.',
  },
  {
    target: './src',
    from: ['./src/app-root.tsx', './src/prompt-root.tsx'],
    message: 'Only an entry point imports a root.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './e2e', './scripts', './benchmarks'],
    message: 'The phone app imports no development code.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const NETWORK_MESSAGE = 'The app makes no network request.';
const DOM_MESSAGE = 'The DOM does not exist on a phone.';

const RESTRICTED_GLOBALS = [
  { name: 'crypto', message: HERMES_MESSAGE },
  { name: 'global', message: 'Use globalThis, whose properties are checked.' },
  ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
    name,
    message: NETWORK_MESSAGE,
  })),
  ...['window', 'document', 'navigator', 'localStorage'].map((name) => ({
    name,
    message: DOM_MESSAGE,
  })),
];

/** The methods of expo-file-system that make a request. */
const FILE_TRANSFER_METHODS = [
  'downloadFileAsync',
  'createDownloadTask',
  'createDownloadResumable',
  'upload',
  'uploadAsync',
  'createUploadTask',
];

const RESTRICTED_PROPERTIES = [
  { property: 'toSorted', message: HERMES_MESSAGE },
  { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
  { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
  ),
  ...['monthLong', 'monthShort', 'weekdayLong', 'weekdayShort', 'toHuman'].map((property) => ({
    property,
    message: "Luxon needs more of Intl for this than Hermes has. Use toFormat with locale 'en'.",
  })),
  ...FILE_TRANSFER_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
  ...RESTRICTED_GLOBALS.map(({ name, message }) => ({
    object: 'globalThis',
    property: name,
    message,
  })),
];

const RESTRICTED_IMPORT_PATHS = [
  { name: 'uuid', message: 'uuid needs the crypto global, which Hermes lacks. Use createId.' },
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  {
    name: 'expo-file-system/legacy',
    allowImportNames: ['StorageAccessFramework'],
    message: NETWORK_MESSAGE,
  },
  ...['lucide-react-native', '@expo-google-fonts/figtree', '@expo-google-fonts/newsreader'].map(
    (name) => ({
      name,
      allowTypeImports: true,
      message: 'The package index bundles every icon or font. Import the subpath.',
    }),
  ),
];

function createImportRule(pattern) {
  return {
    'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORT_PATHS, patterns: [pattern] }],
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'dev/public', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORT_PATHS }],
      'import/no-nodejs-modules': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector: '[callee.name="RegExp"][arguments.1.value=/v/]',
          message: HERMES_MESSAGE,
        },
        {
          selector:
            '[left.object.name="Platform"][right.value="web"], [callee.object.name="Platform"] [key.name="web"]',
          message: 'The dev entry supplies what a browser lacks.',
        },
      ],
    },
  },
  {
    files: ['src/{domain,database,services}/**/*.ts'],
    ignores: TEST_FILES,
    rules: createImportRule({
      regex: '^@?(react|expo|tanstack|op-engineering)',
      message: 'This layer imports no React, React Native or Expo module.',
    }),
  },
  {
    files: ['src/{features,ui}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: createImportRule({
      regex:
        '^(expo-(?!constants|font|router|status-bar)|react-native-notify-kit|@op-engineering|@react-native-community)',
      message: 'A screen uses a device capability through its adapter.',
    }),
  },
]);
