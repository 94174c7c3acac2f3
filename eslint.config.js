const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNativePlugin = require('eslint-plugin-react-native');
const globals = require('globals');

// A directory of src/ may import only from its own layer and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['context'],
  ['db', 'services'],
  ['domain', 'utils', 'constants', 'locales'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
].map((restriction) => ({ ...restriction, message: 'It is undefined on the phone.' }));

const UNSAFE_TRANSACTIONS = ['withTransactionAsync', 'withExclusiveTransactionAsync'].map((property) => ({
  property,
  message: 'Use database.runMutation.',
}));

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/public', '**/.expo', 'android', 'ios', 'screenshots', 'test-results', 'coverage']),
  expoConfig,
  {
    rules: { eqeqeq: 'error', 'no-empty': 'error', 'no-nested-ternary': 'error', 'prefer-const': 'error' },
  },
  {
    files: ['src/**/*.js', 'App.js', 'index.js'],
    ignores: ['**/*.test.js'],
    plugins: { 'react-native': reactNativePlugin },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'Iterator', 'document', 'window'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES, ...UNSAFE_TRANSACTIONS],
      'no-restricted-imports': [
        'error',
        { name: 'exceljs', message: 'It replaces Promise on Hermes. Use exceljs/dist/exceljs.bare.min.js.' },
        { name: '@expo/vector-icons', message: 'It bundles every font. Use components/AppIcon.' },
        { name: 'date-fns', message: 'It bundles every function. Import date-fns/<function>.' },
        { name: 'react-native', importNames: ['Alert', 'Modal'], message: 'Use useOpenOverlay.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|reduce|find|some|every|forEach|flatMap|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
        {
          selector: 'JSXOpeningElement[name.name="Pressable"]:not(:has(JSXAttribute[name.name="role"]))',
          message: 'A Pressable needs a role.',
        },
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
    },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', '**/scripts/**', 'e2e/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
]);
