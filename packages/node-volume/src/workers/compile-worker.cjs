// CommonJS, because `require.resolve` locates the source under Node, Vitest and Jest alike.

/** A worker thread has no TypeScript loader, so it runs a bundle that is built in memory. */
exports.compileWorker = async () => {
  const entryPath = require.resolve('./worker-main.ts');
  const { outputFiles } = await require('esbuild').build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    platform: 'node',
    external: ['koffi'],
    // Code that is evaluated would resolve packages from the working directory.
    banner: { js: `require = require('node:module').createRequire(${JSON.stringify(entryPath)});` },
  });
  return outputFiles[0].text;
};
