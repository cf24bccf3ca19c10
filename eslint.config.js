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

/** Library functions that Node and Chromium have, so that no test fails, but that Hermes lacks or gets wrong. */
const HERMES_RESTRICTIONS = [
  {
    selector: [
      "MemberExpression[property.name='toSorted']",
      "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
      "MemberExpression[object.name='Array'][property.name='fromAsync']",
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
    ].join(),
    message: 'Hermes does not have this.',
  },
  {
    selector:
      "CallExpression[callee.property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!='Object']",
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: "MemberExpression[object.name=/^(Int|Uint|Float)\\d+(Clamped)?Array$/][property.name='from']",
    message: 'Hermes makes an empty typed array from an iterator or a Set. Pass an array to the constructor.',
  },
];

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
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'scripts/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS] },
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
