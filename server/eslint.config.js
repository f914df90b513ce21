import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

const ENTRY_LAYERS = ['./src/routes', './src/middleware', './src/realtime', './src/tasks'];

export default [
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module', globals: globals.node },
    plugins: { import: importPlugin },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './scripts', './benchmarks'] },
            { target: ENTRY_LAYERS, from: ['./src/repositories', './src/adapters'] },
            { target: './src/services', from: [...ENTRY_LAYERS, './src/adapters'] },
            {
              target: ['./src/repositories', './src/database'],
              from: './src',
              except: ['./repositories', './database', './domain'],
            },
            { target: './src/domain', from: './src', except: ['./domain', './i18n'] },
          ],
        },
      ],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
];
