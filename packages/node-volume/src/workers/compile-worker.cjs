// CommonJS, because `require.resolve` locates the source under Node, Vitest and Jest alike.

/** A worker thread has no TypeScript loader, so it runs a bundle that is built in memory. */
exports.compileWorker = async () => {
  const esbuild = require('esbuild');
  const entryPath = require.resolve('./worker-main.ts');
  const { outputFiles } = await esbuild.build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    platform: 'node',
    external: ['koffi'],
    // Code that is evaluated would resolve packages from the working directory.
    banner: { js: `require = require('node:module').createRequire(${JSON.stringify(entryPath)});` },
  });
  // Its child process would otherwise live as long as this one.
  await esbuild.stop();
  return outputFiles[0].text;
};
