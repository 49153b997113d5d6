const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}'];

const layers = (...names) => ({
  regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Imports run one way: app → store → services’ interfaces → domain.',
});
const dev = { regex: '(^|/)dev/', message: 'Only tests and benchmarks import dev/.' };
const real = { regex: '/phone([A-Z/]|$)', message: 'Only index.ts imports real services.' };
const platform = {
  regex: '^(react|expo|@expo|@react-native|zustand)',
  message: 'The domain is pure: no React, no Expo, no state.',
};
const nativeModules = { regex: '(^|/)modules/', message: 'Only real services call native modules.' };

const importsOf = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const REAL_SERVICES = ['src/services/*/phone*', 'src/services/*/phone/**'];
const useClock = 'Hermes caches the zone, and tests move time: use the Clock service.';

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.cache', '**/.expo', 'dev/public'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  // The type checker already does this, and these rules parse every dependency to do it again.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },

  importsOf(['index.ts'], [dev]),
  importsOf(['src/**'], [dev, real, nativeModules]),
  importsOf(['src/components/**'], [dev, real, nativeModules, layers('app', 'store')]),
  importsOf(['src/store/**'], [dev, real, nativeModules, layers('app', 'components', 'hooks')]),
  importsOf(['src/services/**'], [dev, real, nativeModules, layers('app', 'components', 'hooks', 'store')]),
  importsOf(REAL_SERVICES, [dev, layers('app', 'components', 'hooks', 'store')]),
  importsOf(
    ['src/domain/**'],
    [dev, platform, nativeModules, layers('app', 'components', 'hooks', 'store', 'services')],
  ),
  importsOf(
    ['simulation/oracle/**'],
    [
      {
        regex: '^(?!\\./\\w+$)',
        message: 'The oracle shares no code with what it judges, not even a library.',
      },
    ],
  ),
  {
    files: ['src/**'],
    ignores: [...TESTS, ...REAL_SERVICES],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'setTimeout', message: useClock },
        { name: 'setInterval', message: useClock },
        { name: '__DEV__', message: 'Stand-ins are handed in by the dev entry point.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'MemberExpression[object.name="Date"][property.name="now"]', message: useClock },
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: useClock },
        {
          selector:
            'MemberExpression[property.name=/^(get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|toLocale(Date|Time)String)$/]',
          message: useClock,
        },
      ],
    },
  },
]);
