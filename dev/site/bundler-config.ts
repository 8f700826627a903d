import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { workletsPlugin } from './worklets-plugin';

const BROWSER_ROOT = resolve(import.meta.dirname, '../browser');

/** React Native's libraries ship their own browser versions, as `.web.js` files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** They also publish JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

export function bundlerConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    mode,
    root: BROWSER_ROOT,
    configFile: false,
    appType: 'mpa',
    logLevel: 'error',
    clearScreen: false,
    plugins: [{ ...workletsPlugin(), enforce: 'pre' }, react()],
    define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    worker: { format: 'es' },
    optimizeDeps: {
      // It finds its WebAssembly beside its own file.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [workletsPlugin()] },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        input: ['index.html', 'phone.html'].map((page) => resolve(BROWSER_ROOT, page)),
      },
    },
  };
}
