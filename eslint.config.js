const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each interface layer may import only those after it.
const INTERFACE_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context'].map(
  (name) => `./src/${name}`,
);
const STATE_LAYERS = ['session', 'stores', 'queries', 'offline', 'messaging', 'tracking', 'diagnostics'].map(
  (name) => `./src/${name}`,
);
const LOGIC_LAYERS = ['./src/runtime', ...STATE_LAYERS, './src/services'];
const BASE_LAYERS = ['./src/theme', './src/i18n', './src/domain', './src/utils'];

const IMPORT_ZONES = [
  ...INTERFACE_LAYERS.slice(1).map((target, index) => ({
    target,
    from: INTERFACE_LAYERS.slice(0, index + 1),
  })),
  { target: LOGIC_LAYERS, from: INTERFACE_LAYERS },
  { target: './src/services', from: STATE_LAYERS },
  { target: BASE_LAYERS, from: [...INTERFACE_LAYERS, ...LOGIC_LAYERS] },
  { target: './src/utils', from: './src/domain' },
  { target: ['./App.js', ...INTERFACE_LAYERS, ...LOGIC_LAYERS, ...BASE_LAYERS], from: './src/adapters' },
  { target: ['./index.js', './App.js', './src'], from: ['./dev', './server', './test', './e2e'] },
];

// Jest and the browser have these, so no test would fail.
const BUILT_INS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['Map', 'Object'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['server/', 'dist/', 'dev/dist/', '**/.expo/', 'src/services/apiTypes.d.ts']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': ['error', ...BUILT_INS_MISSING_IN_HERMES],
    },
  },
  {
    // Hooks alone reach the logic.
    files: ['src/{navigation,screens,components}/**'],
    ignores: ['**/use*.js', '**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...IMPORT_ZONES, { target: './src', from: [...LOGIC_LAYERS, './src/hooks/useRuntime.js'] }],
        },
      ],
    },
  },
  {
    // A background task runs these with no component mounted.
    files: LOGIC_LAYERS.map((directory) => `${directory.slice('./'.length)}/**`),
    rules: {
      'no-restricted-imports': ['error', 'react', 'react-native', '@tanstack/react-query', 'zustand'],
    },
  },
  {
    files: ['**/__tests__/**', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', 'dev/metro.config.js', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
