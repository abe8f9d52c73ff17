const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'dist/',
    '**/.expo/',
    'playwright-report/',
    'src/lib/api/generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 350],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass dev behavior in from dev/.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: '@expo/vector-icons', message: 'The index bundles every icon font. Use Icon.' },
            { name: 'zod', message: 'Use zod/v3. Metro bundles all of Zod 4, with every locale.' },
          ],
          patterns: [
            {
              group: ['**/dev/*', '@test/*'],
              message: 'Production code must not import dev or test code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{components,screens,navigation}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colors belong in src/constants.',
        },
      ],
    },
  },
]);
