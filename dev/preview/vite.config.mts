import path from 'node:path';

import { createLogger, defineConfig, type Logger, type ProxyOptions } from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '../..');

// The `.web` extensions select the libraries' own browser builds. The app has no such files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Forwards requests and WebSockets to a local `port`, without their first path segment. */
function createProxy(port: string): ProxyOptions {
  return {
    target: `http://127.0.0.1:${port}`,
    ws: true,
    rewrite: url => url.replace(/^\/\w+/, ''),
  };
}

/** The server's runner says once why it is down. A stack trace per request would hide that line. */
function createProxyLogger(): Logger {
  const logger = createLogger('info', { allowClearScreen: false });
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!/proxy (socket )?error/.test(message)) {
      logError(message, options);
    }
  };
  return logger;
}

export default defineConfig(({ command, mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(projectDirectory, '.output/vite'),
  customLogger: command === 'serve' ? createProxyLogger() : undefined,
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
  server: {
    host: '127.0.0.1',
    port: Number(process.env.SNUGPOINT_PREVIEW_PORT || '5173'),
    strictPort: true,
    proxy: {
      '/api/': createProxy(process.env.SNUGPOINT_API_PORT || '5170'),
      '/mail/': createProxy(process.env.SNUGPOINT_MAIL_PORT || '5172'),
    },
  },
}));
