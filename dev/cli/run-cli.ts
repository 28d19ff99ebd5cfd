import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { PhoneOptions } from './options';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** For tests: runs `npm run dev:cli` to its end. `result` is the last line of standard output. */
export function runCli(
  commandArguments: string[],
  { stateDirectory, libraryDirectory }: PhoneOptions,
  workingDirectory = REPOSITORY_DIRECTORY,
) {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    [
      ...['run', '--silent', '--prefix', REPOSITORY_DIRECTORY, 'dev:cli', '--'],
      ...commandArguments,
      ...['--state-directory', stateDirectory, '--library-directory', libraryDirectory],
    ],
    { cwd: workingDirectory, encoding: 'utf8', timeout: 50_000 },
  );
  const lastLine = stdout.trimEnd().split('\n').at(-1);
  const result: unknown = lastLine ? JSON.parse(lastLine) : undefined;
  return { status, result, stderr };
}
