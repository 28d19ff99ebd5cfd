import { pathToFileURL } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

/** The CommonJS files of `node-volume` load other files from their own directory. */
const externalizeCommonJs: Plugin = {
  name: 'externalize-commonjs',
  enforce: 'pre',
  resolveId(source, importer) {
    if (!importer || !/^\.\/.+\.cjs$/.test(source)) return null;
    return { id: new URL(source, pathToFileURL(importer)).href, external: true };
  },
};

/** `npm run companion` runs this bundle: a TypeScript loader would keep about 60 MB in memory. */
export default defineConfig({
  logLevel: 'error',
  plugins: [externalizeCommonJs],
  // The output is as deep as `src/window/`, so that `build-page.ts` finds the package from both.
  build: { ssr: 'src/main.ts', outDir: 'dist/server', emptyOutDir: false },
  // Everything else is bundled, so that each shared package gets its own version of a dependency.
  ssr: {
    noExternal: true,
    external: [
      '@fastify/static',
      'bonjour-service',
      'fastify',
      'open',
      'selfsigned',
      'write-file-atomic',
    ],
  },
});
