const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The layers of src/ that each layer may import. */
const ALLOWED_LAYER_IMPORTS = {
  models: [],
  theme: ['models'],
  i18n: ['models'],
  services: ['models'],
  adapters: ['models', 'services'],
  selectors: ['models', 'i18n'],
  documents: ['models', 'i18n', 'selectors', 'theme'],
  storage: ['models', 'services'],
  actions: ['models', 'services', 'storage', 'selectors', 'documents', 'i18n'],
  components: ['models', 'services', 'i18n', 'theme'],
  hooks: ['models', 'services', 'storage', 'selectors', 'actions', 'i18n', 'theme', 'components'],
  screens: [
    'models',
    'services',
    'selectors',
    'documents',
    'actions',
    'hooks',
    'i18n',
    'theme',
    'components',
  ],
  navigation: ['models', 'selectors', 'actions', 'hooks', 'i18n', 'theme', 'components', 'screens'],
};
const LAYERS_WITH_ROUTE_TYPES = ['hooks', 'screens'];

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [
    ...[layer, ...allowedLayers].map((allowedLayer) => `./${allowedLayer}`),
    ...(LAYERS_WITH_ROUTE_TYPES.includes(layer) ? ['./navigation/routes'] : []),
  ],
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const CLOCK_MESSAGE = 'Read the time from the Clock service.';
const SUBPATH_MESSAGE = 'Import by subpath: Metro does not tree-shake.';

const typeCheckedRules = Object.assign(
  {},
  ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules),
);

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...typeCheckedRules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Adapters use `async` to turn a synchronous native exception into a rejection.
      '@typescript-eslint/require-await': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/*.tsx', from: './src/adapters' },
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './server'] },
            { target: './dev', from: './test' },
            { target: './server', from: ['./dev', './test'] },
            { target: './server', from: './src', except: ['./models/foalNames.ts'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'crypto'],
      'no-restricted-imports': [
        'error',
        ...[
          'date-fns',
          'date-fns/locale',
          '@expo-google-fonts/inter',
          '@expo-google-fonts/lora',
          'react-native-calendars',
        ].map((name) => ({ name, message: SUBPATH_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'Date', property: 'now', message: CLOCK_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: CLOCK_MESSAGE,
        },
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  {
    files: ['src/models/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|date-fns/(?!locale$)|valibot$)',
              message: 'Models import only date-fns subpaths, valibot and other models.',
            },
          ],
        },
      ],
    },
  },
]);
