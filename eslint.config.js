const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** What each directory of src/ may not import. Imports go from the screens toward the domain. */
const FORBIDDEN_IMPORTS_BY_LAYER = {
  domain: ['api', 'components', 'navigation', 'queries', 'screens', 'services', 'store', 'text'],
  text: ['api', 'components', 'navigation', 'queries', 'screens', 'services', 'store'],
  api: ['components', 'navigation', 'queries', 'screens', 'store'],
  store: ['components', 'navigation', 'queries', 'screens'],
  queries: ['components', 'navigation', 'screens'],
  components: ['navigation', 'screens'],
  screens: ['navigation'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS_BY_LAYER).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
}));

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'android/', 'ios/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**/*.js', 'App.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './App.js', './index.js'], from: ['./dev', './tests'] },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'The app has no web branch.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
  {
    files: ['**/metro.config.js', 'dev/metro.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'resolveRequest' },
        { property: 'extraNodeModules' },
      ],
    },
  },
  {
    files: ['**/*.web.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Hand a stand-in to App.' },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'dev/metro.js', 'scripts/**', 'benchmarks/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js', 'tests/support/**'], languageOptions: { globals: globals.jest } },
]);
