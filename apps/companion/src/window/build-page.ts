import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const VITE_DIRECTORY = dirname(createRequire(import.meta.url).resolve('vite/package.json'));

/** Runs Vite in a child process, so that the server does not keep the bundler's memory. */
export async function buildPage(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [join(VITE_DIRECTORY, 'bin/vite.js'), 'build', '--outDir', outputDirectory],
    { cwd: PACKAGE_DIRECTORY, env: { ...process.env, NODE_ENV: 'production' } },
  );
}
