import expo from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';

// Imports run down this list and never up.
const LAYERS = [
  'test',
  'dev',
  'screens',
  'components',
  'hooks',
  'contexts',
  'stores',
  'services',
  'api',
  'utils',
  'constants',
  'functions',
];
const APP_LAYERS = LAYERS.slice(2, -1);
const within = (folders) => folders.map((folder) => `${folder}/**`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: ['App.js', 'index.js'], from: ['dev', 'test'] },
  // Sponsorship must never touch a score.
  {
    target: ['functions/scores', 'functions/board', 'functions/recaps'],
    from: 'functions/listings',
  },
  { target: APP_LAYERS, from: 'functions', except: ['domain'] },
];

const forbid = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

export default [
  { ignores: ['**/.build', '**/.expo', 'android', 'ios'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    plugins: { sort: importSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/no-unescaped-entities': 'off',
      'sort/imports': 'error',
    },
  },
  {
    files: within(APP_LAYERS.filter((layer) => !['services', 'api'].includes(layer))),
    rules: forbid('^firebase', 'Only services/ and api/ talk to Firebase.'),
  },
  {
    files: ['functions/domain/**'],
    rules: forbid(
      '^(firebase|react|expo|node:)',
      'The domain runs on both the phone and the server.',
    ),
  },
  {
    files: within(['functions', 'dev', 'test', 'scripts']),
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**', 'test/bench/**'],
    languageOptions: { globals: globals.jest },
  },
];
