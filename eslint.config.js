const query = require('@tanstack/eslint-plugin-query');
const expo = require('eslint-config-expo/flat');
const {defineConfig} = require('eslint/config');

/** A folder imports only from those after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'runtime',
  'notifications',
  'stores',
  'i18n',
  'services',
  'lib',
  'types',
];
const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];
const NOT_IN_HERMES = 'Hermes lacks this: it would crash on a phone.';

module.exports = defineConfig([
  {ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results']},
  expo,
  query.configs['flat/recommended'],
  {files: ['**/*.js'], languageOptions: {globals: {__dirname: 'readonly'}}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `src/${layer}`,
              from: LAYERS.slice(0, index + 1).map(above => `src/${above}`),
            })),
            {
              target: ['src/navigation', 'src/screens', 'src/components'],
              from: ['src/contexts', 'src/runtime'],
              message: 'Use a hook.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'Locale',
          'Segmenter',
        ].map(property => ({object: 'Intl', property, message: NOT_IN_HERMES})),
        ...[
          'toSorted',
          'groupBy',
          'formatPlural',
          'formatRelativeTime',
          'formatList',
        ].map(property => ({property, message: NOT_IN_HERMES})),
      ],
    },
  },
  {
    files: ['src/{navigation,screens,components}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/useRuntime'],
              importNames: ['useRuntime'],
              message: 'Use the hook of the store or service that you need.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/lib/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', {patterns: ['react*', 'expo*']}],
      'no-restricted-globals': ['error', 'fetch', 'setTimeout'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'lib/ has no clock: take the time as an argument.',
        },
      ],
    },
  },
]);
