const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Outermost first. A folder may import from its own row and the rows below it. */
const LAYERS = [
  ['navigation'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['runner', 'tasks', 'reports', 'services'],
  ['utils', 'locales', 'constants'],
  ['types'],
];
const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

const zones = [
  { target: ['./src', './index.tsx'], from: ['./dev', './test', './scripts'] },
  ...LAYERS.slice(1).map((layer, above) => ({
    target: inSrc(layer),
    from: inSrc(LAYERS.slice(0, above + 1).flat()),
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['index.tsx', '{src,dev,scripts,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/{runner,tasks,reports}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*'] },
      ],
    },
  },
]);
