const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** What each directory may import besides itself, `types/` and `assets/`. See docs/architecture.md. */
const ALLOWED_IMPORTS = {
  types: [],
  engine: [],
  constants: [],
  content: ['engine'],
  components: ['engine', 'constants'],
  context: ['engine', 'content', 'constants', 'components/ui'],
  hooks: ['engine', 'content', 'constants', 'components/ui', 'context'],
  app: ['engine', 'content', 'constants', 'components', 'context', 'hooks'],
  services: ['engine', 'constants', 'modules', 'widgets'],
  modules: ['engine', 'constants'],
  plugins: ['engine', 'constants'],
  widgets: ['engine', 'constants', 'components/ui/iconPaths.ts'],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./${directory}`,
  from: '.',
  except: [...new Set([directory, 'types', 'assets', 'node_modules', ...allowedDirectories])],
}));
importZones.push({ target: './index.ts', from: ['./dev', './test', './scripts'] });

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'dist', 'assets/generated', '**/.expo', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-empty': 'error',
      // TypeScript checks these, and the plugin's versions parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['engine/**', 'content/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take a seed as an argument.' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
