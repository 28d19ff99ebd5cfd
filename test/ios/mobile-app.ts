import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
export const IOS_DIRECTORY = path.join(APP_DIRECTORY, 'ios');
export const NATIVE_MODULE_DIRECTORY = path.join(APP_DIRECTORY, 'modules/portside-native');

export function getPackageDirectory(packageName: string): string {
  const { resolve } = createRequire(path.join(APP_DIRECTORY, 'package.json'));
  return path.dirname(resolve(`${packageName}/package.json`));
}

export function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8');
}

/** Absolute paths, recursively. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => path.join(directory, relativePath));
}

/** The directory is removed after the calling test file. */
export function createOutputDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'portside-ios-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs in the app's directory, and resolves to standard output. */
export async function runCommand(executable: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd: APP_DIRECTORY,
    // Vitest sets NODE_ENV to `test`, which changes Babel's output.
    env: { ...process.env, NODE_ENV: 'production' },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export function runReactNativeScript(scriptPath: string, args: string[]): Promise<string> {
  const absolutePath = path.join(getPackageDirectory('react-native'), scriptPath);
  return runCommand(process.execPath, [absolutePath, ...args]);
}
