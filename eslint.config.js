const { configs } = require('@eslint/js');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const NOT_SHIPPED = { regex: '(^|/)(dev|test)/', message: 'Shipped code gets stand-ins as arguments.' };
const PLATFORM = { regex: '/platform/', message: 'Take the service from useServices() or the thunk’s third argument.' };
const OUTSIDE_DOMAIN = {
  regex: '^(react|expo|@)|/(store|services|screens|components|constants|hooks|navigation|utils)/',
  message: 'domain/ holds pure rules.',
};

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes, the engine on phones, lacks it.' }));
const CLOCK = { object: 'Date', property: 'now', message: 'The clock is a service.' };

module.exports = [
  { ignores: ['**/dist/', '**/build/', '**/.expo/', '**/public/ocr/'] },
  configs.recommended,
  ...expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'no-empty': 'error',
      // These parse every imported library, which takes minutes, and the bundler reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'app/*.js', 'app/{plugins,scripts}/**', 'server/**', 'dev/**', 'test/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**', '**/*.test.js'], languageOptions: { globals: globals.jest } },
  forbidImports(['app/**', 'server/**'], NOT_SHIPPED),
  forbidImports(['app/src/**'], NOT_SHIPPED, PLATFORM),
  forbidImports(['app/src/domain/**'], NOT_SHIPPED, PLATFORM, OUTSIDE_DOMAIN),
  { files: ['app/platform/**'], rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] } },
  { files: ['app/src/**'], rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES, CLOCK] } },
];
