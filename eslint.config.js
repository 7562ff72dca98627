const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** From the top down: a directory imports only from its own layer and the layers below it. */
const LAYERS = [
  ['app'],
  ['components', 'hooks'],
  ['stores', 'providers'],
  ['services'],
  ['utils', 'constants'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const BARREL_IMPORTS = [
  { name: 'date-fns', message: 'Import each function by path, such as date-fns/addDays.' },
  { name: '@expo/vector-icons', message: 'Import the one icon family by path.' },
];

const HERMES_MESSAGE = 'Hermes does not implement this on every phone.';
const MISSING_FROM_HERMES = [
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

function restrictProductCode(files, higherDirectories) {
  const forbiddenDirectories = [...higherDirectories, 'dev', 'e2e', 'test'];
  const directionPattern = {
    regex: `^(@/|\\./|(\\.\\./)+)(${forbiddenDirectories.join('|')})/`,
    message: 'Product code imports only from its own layer and the layers below it.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [directionPattern] }],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-console': 'error',
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'playwright-report',
    'services/api/generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // The compiler checks these, and each parses every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictProductCode(['index.ts'], []),
  ...LAYERS.map((directories, index) =>
    restrictProductCode(
      directories.map((directory) => `${directory}/**`),
      LAYERS.slice(0, index).flat(),
    ),
  ),
  // A Playwright fixture's `use` callback is not React's `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
