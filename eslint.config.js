const { readdirSync } = require('node:fs');
const path = require('node:path');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const FEATURE_NAMES = readdirSync(path.join(__dirname, 'src/features'));

const DEVICE_LIBRARIES = {
  regex:
    '^(@kingstinct/|@op-engineering/|@react-native-(camera-roll|community|documents|healthkit)/|' +
    'react-native-(blob-util|haptic-feedback|health-connect|image-picker|localize|notify-kit|' +
    'quick-base64|quick-crypto|share|view-shot))',
  message: 'Only src/native imports device libraries.',
};
const NATIVE_ADAPTERS = { regex: '\\./native/', message: 'Only index.js imports src/native.' };
const RXDB = { regex: '^(rxdb|rxjs)', message: 'Only src/database imports rxdb.' };
const DEV_TOOLING = {
  regex: '\\./(dev|test|scripts)/|^node:',
  message: 'src does not import development tooling or Node modules.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME; the barrel adds 2.3 MB of bytecode.',
};
const COMPOSITION_ROOT = { regex: '\\./app/', message: 'Only entry points import src/app.' };
const FEATURES = { regex: '\\./features/', message: 'Only src/app imports features.' };
const NON_DOMAIN_MODULES = {
  regex: '^(react|formik|lucide)|\\./(components|database|navigation|services|theme)/',
  message: 'src/domain holds pure functions without React, storage or services.',
};
const UI_RESTRICTIONS = [DEVICE_LIBRARIES, NATIVE_ADAPTERS, RXDB, COMPOSITION_ROOT, FEATURES];

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const RESTRICTED_GLOBALS = [
  ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
    name,
    message: 'The app makes no network requests.',
  })),
  ...['window', 'document', 'navigator', 'location', 'localStorage', 'crypto', 'Buffer'].map(
    (name) => ({ name, message: 'This global belongs to browsers or Node, not to Hermes.' }),
  ),
];

const SIGN_DISPLAY = {
  selector: "Property[key.name='signDisplay']",
  message: 'Hermes on iOS does not implement signDisplay.',
};
const CLOCK_READS = {
  selector:
    "MemberExpression[object.name='Date'][property.name='now'], " +
    "NewExpression[callee.name='Date'][arguments.length=0], " +
    "CallExpression[callee.name='dayjs'][arguments.length=0]",
  message: 'Take the current time as a parameter, or from the Clock service.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_TOOLING, ICON_BARREL, ...patterns] }],
    },
  };
}

function restrictFeatureImports(featureName) {
  const otherNames = FEATURE_NAMES.filter((name) => name !== featureName);
  return restrictImports(`features/${featureName}`, [
    ...UI_RESTRICTIONS,
    {
      regex: `^(\\.\\./)+(${otherNames.join('|')})/`,
      message: 'A feature does not import another feature. Share through components or domain.',
    },
  ]);
}

module.exports = [
  { ignores: ['android', 'ios', 'dist', 'coverage', 'screenshots', 'test-results', 'vendor'] },
  // The project has no Flow code, and the Flow plugin does not support ESLint 9.
  ...reactNativeConfig.filter((config) => !config.plugins?.['ft-flow']),
  { rules: { 'no-void': ['error', { allowAsStatement: true }], 'no-empty': 'error' } },
  { files: ['scripts/benchmark/hermes/prelude.js'], rules: { 'no-extend-native': 'off' } },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // A health library can throw when it is evaluated on the other platform.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^\\./health/'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'expect.*'] }] },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', SIGN_DISPLAY, CLOCK_READS],
    },
  },
  { files: ['src/native/**'], rules: { 'no-restricted-syntax': ['error', SIGN_DISPLAY] } },
  restrictImports('{components,navigation,services,theme}', UI_RESTRICTIONS),
  restrictImports('app', [DEVICE_LIBRARIES, NATIVE_ADAPTERS, RXDB]),
  restrictImports('database', [DEVICE_LIBRARIES, NATIVE_ADAPTERS, COMPOSITION_ROOT, FEATURES]),
  restrictImports('domain', [...UI_RESTRICTIONS, NON_DOMAIN_MODULES]),
  restrictImports('native', [RXDB, COMPOSITION_ROOT, FEATURES]),
  ...FEATURE_NAMES.map(restrictFeatureImports),
];
