import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Imports within src/ point down this list.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'styles',
  'services',
  'api',
  'coach',
  'schema',
  'constants',
  'utils',
];
const inSrc = (layers) => layers.map((layer) => `./src/${layer}`);
const SHIPPED = ['./index.js', './src', './server', './content', './modules'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: inSrc(LAYERS.slice(0, index + 1)),
    message: `Imports point down: ${LAYERS.join(', ')}.`,
  })),
  { target: SHIPPED, from: ['./dev', './test', './bench'], message: 'Stand-ins do not ship.' },
  {
    target: ['./index.js', './src'],
    from: ['./server', './content'],
    message: 'The app reaches these through the API.',
  },
  {
    target: ['./server', './content'],
    from: inSrc(LAYERS.filter((layer) => !['coach', 'schema'].includes(layer))),
    message: 'The server shares only coach/ and schema/ with the app.',
  },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'test-results']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{server,content,dev,test,bench,plugins}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'Buffer'],
    },
  },
  {
    files: ['src/coach/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'Date',
        'performance',
        'setTimeout',
        'setInterval',
        'fetch',
      ],
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@/*', 'node:*'] }],
    },
  },
]);
