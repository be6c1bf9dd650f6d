const reactNativeConfig = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');

// A layer may import only the layers listed after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'runtime',
  'lookups',
  'location',
  'transfer',
  'stores',
  'db',
  'services',
  'i18n',
  'lib',
];
const getLayerPaths = layers => layers.map(layer => `./src/${layer}`);

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: getLayerPaths(LAYERS.slice(0, index + 1)),
  })),
  {
    target: './src/components',
    from: getLayerPaths(
      LAYERS.slice(LAYERS.indexOf('hooks'), LAYERS.indexOf('services')),
    ),
    message: 'Components receive data as props.',
  },
  {
    target: [
      './App.tsx',
      './src/services/http',
      ...getLayerPaths(LAYERS.filter(layer => layer !== 'services')),
    ],
    from: './src/services/phone',
    message: 'Only entry points import phone adapters.',
  },
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', './test', './e2e', './bench'],
    message: 'Release code must not import development code.',
  },
];

module.exports = [
  { ignores: ['android', 'ios', 'build', 'test-results', 'playwright-report'] },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: restrictedZones }],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**', 'App.tsx', 'index.js'],
    // Errors and query parameters can contain coordinates.
    rules: { 'no-console': 'error' },
  },
];
