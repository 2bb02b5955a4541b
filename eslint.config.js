const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { compilerOptions } = require('./jsconfig.json');

const INTERNAL_IMPORT_PREFIXES = [
  ...Object.keys(compilerOptions.paths).map((alias) => alias.replace('*', '')),
  '@waydesk/',
];

const TEST_FILES = ['**/*.test.{js,jsx}'];

/** Each directory under src/, with the directories that it must not import. */
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];
const DATA_LAYERS = ['session', 'tracking', 'repositories', 'sync', 'services'];
const FORBIDDEN_LAYERS = {
  screens: DATA_LAYERS,
  navigation: DATA_LAYERS,
  components: ['screens', ...DATA_LAYERS],
  'components/atoms': ['components/molecules', 'components/organisms'],
  'components/molecules': ['components/organisms'],
  hooks: ['screens', 'navigation', 'components'],
  context: ['screens', 'navigation', 'components'],
  map: ['screens', 'navigation', ...listLayersAbove('services')],
  ...Object.fromEntries(DATA_LAYERS.map((layer) => [layer, [...UI_LAYERS, ...listLayersAbove(layer)]])),
  calculations: [...UI_LAYERS, ...DATA_LAYERS],
  formatters: [...UI_LAYERS, ...DATA_LAYERS],
  'formatters/display': ['formatters/reports'],
  'formatters/input': ['formatters/display', 'formatters/reports'],
  i18n: [...UI_LAYERS, ...DATA_LAYERS],
  themes: ['screens', 'navigation', 'components', ...DATA_LAYERS],
};

function listLayersAbove(layer) {
  return DATA_LAYERS.slice(0, DATA_LAYERS.indexOf(layer));
}

const IMPORT_ZONES = [
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    target: `src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `src/${forbiddenLayer}`),
    message: 'Imports run one way: screens → hooks → session → tracking → repositories → sync → services.',
  })),
  {
    target: ['src', 'App.js', 'index.js', 'domain/src'],
    from: ['dev', 'e2e', 'bench', 'server'],
    message: 'Production code must not import development or server code.',
  },
  {
    target: ['server/src', 'domain/src'],
    from: ['dev', 'e2e', 'bench', 'src'],
    message: 'Server and domain code must not import development or app code.',
  },
];

const NATIVE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-asset',
  'expo-clipboard',
  'expo-constants',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-location',
  'expo-notifications',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'react-native-webview',
];
const NATIVE_MODULE_MESSAGE = 'Use the adapter in `services`; only src/services/device imports native modules.';

const BARRELS = [
  {
    name: '@fortawesome/free-solid-svg-icons',
    message: 'Import each icon by its own path; the index adds 1.1 MB to the bundle.',
  },
  { name: 'date-fns', message: 'Import each function by its own path; the index evaluates 300 modules.' },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'crypto', property: 'randomUUID' },
  { property: 'formatRange' },
  // NumberFormat lacks it on iOS.
  { property: 'formatToParts' },
  { property: 'isSubsetOf' },
  { property: 'symmetricDifference' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const TRANSLATION_MESSAGE = 'Text that users see comes from i18n.';
const TEXT_PROPS = '/^(accessibilityHint|accessibilityLabel|aria-label|label|message|placeholder|title)$/';
const LOGGER_CALL = "CallExpression:matches([callee.object.name='logger'], [callee.object.property.name='logger'])";
const RESTRICTED_APP_SYNTAX = [
  {
    selector: `${LOGGER_CALL}[arguments.length>0]:not([arguments.0.type=/^(Literal|ConditionalExpression)$/])`,
    message: "A log message is a constant, so that it cannot hold a token or a customer's text.",
  },
  {
    selector: "MemberExpression[object.name='workspace'][property.name='runExclusive']",
    message: "Only defineCommand takes the workspace's lock.",
  },
  {
    selector: "Property[key.name='resources'] > ArrayExpression[elements.length=0]",
    message: 'A read that follows no resource is a useWorkspaceSnapshot.',
  },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: TRANSLATION_MESSAGE },
  { selector: 'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]', message: TRANSLATION_MESSAGE },
  { selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/[A-Za-z]/]`, message: TRANSLATION_MESSAGE },
  {
    selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
    message: 'The app has no web branch; dev/index.js hands in stand-ins through `services`.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*.d.ts', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './jsconfig.json' } },
      'import/internal-regex': `^(${INTERNAL_IMPORT_PREFIXES.join('|')})`,
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'never',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // These rules parse every imported package, which takes most of the run time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.config.js', '**/*.{mjs,cjs}', '{server,dev,e2e,bench,plugins,scripts}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{src,domain/src}/**/*.test.{js,jsx}', 'dev/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    // The map page's files are classic scripts that share globals.
    files: ['src/map/page/*.js'],
    languageOptions: { sourceType: 'script' },
  },
  {
    // Playwright fixtures call a parameter named `use`, which is not React's hook.
    files: ['{e2e,bench}/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['{src,domain/src,server/src}/**', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }] },
  },
  {
    files: ['{src,domain/src}/**', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Development behaviour belongs in dev/.' }],
      'no-restricted-imports': ['error', { paths: BARRELS }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...RESTRICTED_APP_SYNTAX],
    },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: ['src/services/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...BARRELS,
            { name: 'react-native', importNames: ['AppState', 'Linking', 'Share'], message: NATIVE_MODULE_MESSAGE },
          ],
          patterns: [{ group: NATIVE_MODULES, message: NATIVE_MODULE_MESSAGE }],
        },
      ],
    },
  },
]);
