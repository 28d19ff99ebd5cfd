import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: fileURLToPath(new URL('src/ui', import.meta.url)),
  plugins: [react()],
  logLevel: 'error',
  // The page's content security policy allows no `data:` URL.
  build: { emptyOutDir: true, assetsInlineLimit: 0 },
});
