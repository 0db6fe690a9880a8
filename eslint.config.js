const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'tools/checks/**'];

/** Each layer may import only the layers after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'stores',
  'downloads',
  'repositories',
  'db',
  'services',
  'catalogue',
  'domain',
];

function forbidImports(target, forbiddenLayers, message) {
  return forbiddenLayers.map((layer) => ({
    target: `./src/${target}`,
    from: `./src/${layer}`,
    except: layer === 'navigation' && ['screens', 'components'].includes(target) ? ['./routes.ts'] : [],
    message,
  }));
}

const LAYER_ZONES = [
  ...LAYERS.flatMap((layer, index) => forbidImports(layer, LAYERS.slice(0, index), 'Import only from lower layers.')),
  ...forbidImports('screens', ['downloads', 'repositories', 'db'], 'Screens reach data through stores.'),
  ...forbidImports('domain', ['i18n', 'theme'], 'domain/ is pure.'),
  ...forbidImports('i18n', ['navigation', 'screens', 'components'], 'Every layer may import i18n/.'),
  ...forbidImports('theme', ['navigation', 'screens', 'components'], 'Every layer may import theme/.'),
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './tools', './test', './e2e'],
    message: 'The released app contains only src/.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'DurationFormat', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPER_CALL = {
  selector:
    'CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    ':not([callee.object.callee.object.name="Object"])',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};
const ASYNC_TRANSACTION_CALLBACK = {
  selector: 'CallExpression[callee.property.name="transaction"] > :function[async=true]',
  message: 'The transaction commits before an async callback finishes. Use a synchronous callback.',
};
const CLOCK_READ = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], ' +
    'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  message: 'domain/ reads no clock. Take the time as an argument.',
};

const DESIGN_SYSTEM_MESSAGE = 'Use the components of src/components/ui.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'test-results']),
  expoConfig,
  { linterOptions: { noInlineConfig: true } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      'max-params': ['error', 3],
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      'max-lines-per-function': ['error', { max: 110, skipBlankLines: true, skipComments: true }],
      // An async function without `await` still turns a throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL, ASYNC_TRANSACTION_CALLBACK],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/components/ui/**', 'src/theme/**', 'src/App.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text', 'TextInput'], message: DESIGN_SYSTEM_MESSAGE },
        { name: 'react-native-paper', message: DESIGN_SYSTEM_MESSAGE },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)', message: 'domain/ is pure.' }] }],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL, CLOCK_READ],
    },
  },
  {
    // Screens and languages are evaluated on first use, which needs a synchronous `require`.
    files: ['src/navigation/**', 'src/i18n/**', 'src/catalogue/text/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // React Navigation reads the route types from a global namespace.
    files: ['src/navigation/routes.ts'],
    rules: { '@typescript-eslint/no-namespace': 'off', '@typescript-eslint/no-empty-object-type': 'off' },
  },
]);
