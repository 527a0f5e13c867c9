const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A module imports only from its own layer or a later one.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['services'],
  ['sync'],
  ['api', 'database'],
  ['domain', 'constants', 'styles'],
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks', 'scripts'];
const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const layerZones = LAYERS.map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths([...LAYERS.slice(0, index).flat(), 'device', ...TOOLING_DIRECTORIES]),
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'server/',
    'assets/',
    'api/schema.d.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      'no-empty-pattern': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Use lodash/sortBy.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it. Use lodash/groupBy.' },
      ],
    },
  },
  {
    ignores: ['**/*.test.js', ...TOOLING_DIRECTORIES.map((directory) => `${directory}/**`)],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'crypto', 'window', 'document', 'localStorage'],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './device', from: toPaths(TOOLING_DIRECTORIES) }] },
      ],
    },
  },
  {
    files: [
      '**/*.test.js',
      '**/*.mjs',
      '**/*.config.js',
      ...TOOLING_DIRECTORIES.map((directory) => `${directory}/**`),
    ],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
