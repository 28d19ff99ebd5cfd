// Usage: node dev/run-bundled.cjs ENTRY_PATH [ARGUMENT]...
// Bundles a TypeScript program in memory and runs it. tsx takes half a second longer to start, and
// names every closure at run time, which the shipped bundles do not.
const { resolve } = require('node:path');
const { compileFunction } = require('node:vm');
const { build } = require('esbuild');

/** These files locate workers and media from their own directory. */
const externalizeCommonJs = {
  name: 'externalize-commonjs',
  setup(bundler) {
    bundler.onResolve({ filter: /^\.\/[\w-]+\.cjs$/ }, ({ path, resolveDir }) => {
      return { path: resolve(resolveDir, path), external: true };
    });
  },
};

async function runBundled(entryPath) {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    platform: 'node',
    logLevel: 'silent',
    // These take longer to bundle than to load.
    external: ['bonjour-service', 'fastify', 'selfsigned'],
    plugins: [externalizeCommonJs],
  });
  // The variables of a CommonJS module.
  const scope = { module: {}, require, __filename: entryPath };
  const runProgram = compileFunction(outputFiles[0].text, Object.keys(scope), {
    filename: entryPath,
  });
  runProgram(...Object.values(scope));
}

// The program finds its own path and arguments where `node ENTRY_PATH` would put them.
process.argv.splice(1, 1);
runBundled(resolve(process.argv[1]));
