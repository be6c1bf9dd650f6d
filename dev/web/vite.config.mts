import path from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig, normalizePath, type Plugin } from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const sourceDirectory = normalizePath(path.join(projectDirectory, 'src'));

// Libraries ship their own .web.js files; the app has none.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx', '.mjs': 'jsx' } as const;

/** Matches babel.config.js. @rolldown/plugin-babel would do this, but needs Node 22. */
const reactCompiler: Plugin = {
  name: 'react-compiler',
  enforce: 'pre',
  transform: {
    // Only files with JSX or a hook have anything to compile.
    filter: {
      id: `${sourceDirectory}/**/*.{ts,tsx}`,
      code: /<\/|\/>|\buse[A-Z]/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.tsx')
            ? ['typescript', 'jsx']
            : ['typescript'],
        },
        plugins: ['babel-plugin-react-compiler'],
      });
      return { code: result!.code!, map: result!.map };
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [reactCompiler, react({ jsxImportSource: 'nativewind' })],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^@\//, replacement: `${sourceDirectory}/` },
      { find: /^react-native$/, replacement: 'react-native-web' },
    ],
    extensions,
  },
  css: { postcss: { plugins: [tailwind()] } },
  optimizeDeps: {
    // The compiler adds this import after the dependency scan.
    include: ['react/compiler-runtime'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  // The flows load this bundle, which starts much faster than separate modules.
  build: {
    outDir: path.join(projectDirectory, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'imagery.html'].map(page =>
        path.join(import.meta.dirname, page),
      ),
      moduleTypes,
    },
  },
  worker: { format: 'es' },
  server: {
    host: '127.0.0.1',
    port: 5183,
    strictPort: true,
    warmup: { clientFiles: ['./start-preview.tsx'] },
  },
});
