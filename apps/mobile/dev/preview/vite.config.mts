import { dirname, resolve } from 'node:path';
import { createRequire } from 'node:module';
import { defineConfig } from 'vite';

const require = createRequire(import.meta.url);

// React Native libraries ship their browser code as `.web.js`, and some ship JSX in `.js`.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.ts', '.tsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: {
    extensions: EXTENSIONS,
    alias: {
      'react-native': dirname(require.resolve('react-native-web/package.json')),
      '@': resolve(import.meta.dirname, '../../src'),
    },
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } },
  },
  build: { minify: false, rolldownOptions: { moduleTypes: MODULE_TYPES } },
  server: {
    port: 5173,
    strictPort: true,
    proxy: {
      '/api': {
        target: 'http://127.0.0.1:4000',
        ws: true,
        rewrite: (path) => path.slice('/api'.length),
      },
    },
  },
}));
