const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const featureNames = readdirSync(`${__dirname}/src/screens`);

/** Each directory of src/ imports only the directories after it. */
const LAYERS = ['screens', 'components', 'hooks', 'queries', 'lib', 'i18n', 'theme'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  })),
  { target: ['./src/contexts', './src/services'], from: './src/screens' },
  ...featureNames.map((featureName) => ({
    target: `./src/screens/${featureName}`,
    from: './src/screens',
    except: [`./${featureName}`],
    message: 'Move code that two features need to components/, queries/ or lib/.',
  })),
  { target: ['./src', './App.tsx', './index.ts', './admin', './api-client'], from: './dev' },
  { target: ['./admin', './api-client'], from: './src' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'api-client/src/generated', 'android', 'ios']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': ['error', { groups: [['builtin', 'external'], 'internal'] }],
      // TypeScript reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/named': 'off',
    },
  },
  {
    files: ['**/*.spec.ts', 'admin/tests/**'],
    // Playwright requires a fixture to destructure its first parameter, even if it uses nothing.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['src/**', 'App.tsx'],
    rules: {
      // Metro does not tree-shake, so a barrel import bundles the whole package.
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>.',
            },
            { name: 'date-fns', allowTypeImports: true, message: 'Import date-fns/<function>.' },
            { name: 'date-fns/locale', message: 'Import date-fns/locale/<name>.' },
            { name: 'date-fns-tz', message: 'Import date-fns-tz/<function>.' },
            { name: 'zod', message: 'Import zod/mini.' },
          ],
        },
      ],
    },
  },
]);
