const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { configs: typescript } = require('typescript-eslint');

const TESTS = ['**/*.test.*', 'test/**', 'e2e/**'];
const APP = ['index.ts', 'app/**', 'src/**'];

// Each may import only those after it.
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/store',
  'src/lib',
  'src/services',
  'src/i18n',
  'src/constants',
];

const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({ target: layer, from: LAYERS.slice(0, above + 1) })),
  { target: [...LAYERS, 'src/Root.tsx'], from: 'src/platform', message: 'Only an entry point imports the platform.' },
  { target: 'src/platform', from: LAYERS.slice(0, LAYERS.indexOf('src/lib')) },
  { target: ['index.ts', 'app', 'src'], from: ['dev', 'test', 'e2e', 'bench'], message: 'Stand-ins are handed in.' },
];

const MISSING_ON_PHONES = {
  selector: 'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|PluralRules|RelativeTimeFormat)$/]',
  message: 'Node has this, but Hermes may not.',
};

const OUTSIDE_THE_THEME = [
  { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Take colours from the theme, by role.' },
  {
    selector: 'Property[key.name=/^(fontSize|fontFamily)$|Radius$/] > Literal',
    message: 'Use the scales of the theme.',
  },
  {
    selector: 'Property[key.name=/^(gap|rowGap|columnGap|padding|margin)/] > Literal[value>0]',
    message: 'Use `space`.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/public', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { groups: ['builtin', 'external', ['parent', 'sibling', 'index']] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.recommended],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|wav)$'] }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: APP,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': ['error', MISSING_ON_PHONES],
    },
  },
  {
    files: ['app/**', 'src/components/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', MISSING_ON_PHONES, ...OUTSIDE_THE_THEME] },
  },
  {
    files: ['src/lib/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|@?expo|@?redux)' }] }] },
  },
]);
