import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const GLOBALS = { __DEV__: 'true', global: 'globalThis' };

export function createViteConfig(textScale = 1): InlineConfig {
  const renderer =
    textScale === 1
      ? 'react-native-web'
      : fileURLToPath(new URL('../client/scaled-renderer.tsx', import.meta.url));
  return {
    configFile: false,
    root: fileURLToPath(new URL('..', import.meta.url)),
    mode: 'development',
    logLevel: 'warn',
    plugins: [react()],
    define: { ...GLOBALS, __TEXT_SCALE__: textScale },
    resolve: { alias: [{ find: /^react-native$/, replacement: renderer }], extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define: GLOBALS } },
    },
  };
}
