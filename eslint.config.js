const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/**'];
const HERMES_MESSAGE = 'Hermes does not implement this member on every platform.';

module.exports = defineConfig([
  { ignores: ['dist', 'output', 'ios', 'android', '**/.expo'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // The type checker reports these faults; the rules re-parse every dependency to find them.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**', 'modules/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src/domain', from: './src', except: ['./domain'] },
            { target: ['./src/screens', './src/components'], from: './src/database' },
            { target: ['./src', './modules', './App.tsx', './index.ts'], from: './dev' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...[
          'RelativeTimeFormat',
          'PluralRules',
          'DisplayNames',
          'ListFormat',
          'Segmenter',
          'Locale',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
      ],
    },
  },
]);
