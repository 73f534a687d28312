import path from 'node:path';

import { defineConfig } from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '../..');

// The `.web` extensions select the libraries' own browser builds. The app has no such files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(projectDirectory, '.output/vite'),
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: '@', replacement: path.join(projectDirectory, 'src') },
      { find: '@dev', replacement: path.join(projectDirectory, 'dev') },
    ],
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: path.join(projectDirectory, '.output/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
}));
