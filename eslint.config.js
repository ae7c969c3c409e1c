const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** A layer may import the layers after it, never those before it. */
const APP_LAYERS = ['src/layouts', 'src/components', 'src/hooks', 'src/contexts', 'src/services', 'common'];

const restrictedZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
  { target: ['src', 'common', 'index.tsx'], from: 'server' },
  { target: 'server', from: 'src' },
  { target: ['src', 'common', 'server', 'scripts', 'index.tsx'], from: ['dev', 'tests'] },
];

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'ios/', 'android/', 'dev/.data/'] },
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // TypeScript performs these checks, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
    },
  },
  {
    // A deployment installs only the server workspace's production dependencies.
    files: ['server/src/**/*.ts', 'common/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-extraneous-dependencies': [
        'error',
        { packageDir: `${__dirname}/server`, devDependencies: false },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' } },
  },
]);
