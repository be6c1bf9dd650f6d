const path = require('node:path');

const sourceDirectory = path.join(__dirname, 'src');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    [
      'module-resolver',
      {
        // Relative, because Metro shares its transform cache between checkouts.
        alias: { '@': './src' },
        cwd: __dirname,
        extensions: ['.js', '.ts', '.tsx', '.json'],
      },
    ],
    // zod uses `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    {
      test: filePath => filePath?.startsWith(sourceDirectory) ?? false,
      plugins: ['babel-plugin-react-compiler'],
    },
  ],
};
