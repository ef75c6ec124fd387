const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each directory of src/ may import only itself and these. */
const ALLOWED_IMPORTS = {
  constants: [],
  models: [],
  services: ['models'],
  stores: ['services', 'models', 'constants'],
  components: ['models', 'constants', 'hooks/presentation'],
  'hooks/presentation': ['constants'],
  hooks: ['stores', 'services', 'models', 'constants'],
  modals: ['hooks', 'stores', 'models', 'constants', 'components'],
  screens: ['hooks', 'models', 'constants', 'components'],
  navigation: ['screens', 'hooks', 'constants', 'components'],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const NETWORK_MESSAGE = 'The app has no network code.';
const HERMES_MESSAGE = 'Hermes does not implement this.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];

const RESTRICTED_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Linking', 'Networking', 'Share'],
    message: NETWORK_MESSAGE,
  },
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'expo-file-system', message: NETWORK_MESSAGE },
  { name: '@expo/vector-icons', message: 'Import one icon set by subpath.' },
  { name: '@expo-google-fonts/dm-sans', message: 'Import one weight by subpath.' },
];

const RESTRICTED_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
  { selector: 'Literal[value=/^(https?|wss?):/]', message: NETWORK_MESSAGE },
  { selector: 'Literal[value="web"]', message: 'Hand a browser stand-in in from dev/.' },
];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Define colors in src/constants/.',
};

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '.expo/', 'test-results/'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...importZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './scripts'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['global', 'globalThis', 'window', '__DEV__'].map((name) => ({
          name,
          message: 'Take platform services from the entry point.',
        })),
        { name: 'crypto', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'toISOString', message: 'This is the UTC date. Use models/calendarDate.' },
      ],
      'no-restricted-imports': [
        'error',
        ...RESTRICTED_IMPORTS,
        { name: 'luxon', message: 'Use models/calendarDate.' },
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, COLOR_LITERAL],
    },
  },
  {
    files: ['src/models/calendarDate.ts'],
    rules: { 'no-restricted-imports': ['error', ...RESTRICTED_IMPORTS] },
  },
  {
    files: ['src/constants/*.ts'],
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] },
  },
]);
