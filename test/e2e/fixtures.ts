import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { type DemoLibraryOptions, writeDemoLibrary } from '../../dev/fakes/demo/demo-library';
import { watchConsole } from '../../dev/screenshots/console-problems';

const SERVER_PATH = fileURLToPath(new URL('../../dev/web/server/main.ts', import.meta.url));

interface Fixtures {
  library: DemoLibraryOptions;
  directories: Record<'state' | 'library' | 'drive', string>;
}

async function readServerUrl(output: Readable): Promise<string> {
  for await (const line of createInterface(output)) {
    const url = line.match(/http:\/\/\S+/)?.[0];
    if (url) return url;
  }
  throw new Error('the development server exited before printing its address');
}

/** Gives each test its own development server, on a fresh install, and fails it on a console error. */
export const test = base.extend<Fixtures>({
  library: [{ photoCount: 6, videoByteSizes: [5_000_000] }, { option: true }],

  async directories({ library }, provide) {
    const rootDirectory = await mkdtemp(path.join(tmpdir(), 'portside-e2e-'));
    const directories = {
      state: path.join(rootDirectory, 'state'),
      library: path.join(rootDirectory, 'library'),
      drive: path.join(rootDirectory, 'drive'),
    };
    await writeDemoLibrary(directories.library, library);
    await mkdir(directories.drive);
    await provide(directories);
    await rm(rootDirectory, { recursive: true, force: true });
  },

  async baseURL({ directories }, provide) {
    const options = Object.entries(directories).map(
      ([name, directory]) => `--${name}-directory=${directory}`,
    );
    const server = spawn(process.execPath, ['--import=tsx', SERVER_PATH, '--port=0', ...options], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(server, 'exit');
    await provide(await readServerUrl(server.stdout));
    server.kill();
    await exit;
  },

  async page({ page }, provide) {
    const consoleProblems: string[] = [];
    watchConsole(page, (message) => consoleProblems.push(message));
    await provide(page);
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
