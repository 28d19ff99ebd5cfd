import { statSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import {
  createOutputDirectory,
  getPackageDirectory,
  readText,
  REPOSITORY_DIRECTORY,
  runCommand,
  runReactNativeScript,
} from './mobile-app';

const outputDirectory = createOutputDirectory();
const bundlePath = path.join(outputDirectory, 'main.jsbundle');
const sourceMapPath = path.join(outputDirectory, 'main.map');
let sourcePaths: string[];

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

beforeAll(async () => {
  await runReactNativeScript('cli.js', [
    'bundle',
    '--platform=ios',
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(readText(sourceMapPath)) as { sources: string[] };
  sourcePaths = sources.map((source) => path.relative(REPOSITORY_DIRECTORY, source));
});

test('the release bundle holds the app and its native adapters', () => {
  expect(sourcePaths).toContain('apps/mobile/src/App.tsx');
  expect(sourcePaths).toContain('apps/mobile/src/native/index.ts');
});

test('the release bundle holds no development, test or computer code', () => {
  const excludedPattern =
    /^(dev|test|apps\/companion|packages\/node-volume|node_modules\/react-native-web)\/|\.test\.tsx?$/;
  expect(sourcePaths.filter((sourcePath) => excludedPattern.test(sourcePath))).toEqual([]);
});

test('hermesc compiles the release bundle', async () => {
  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compilerDirectory = path.join(getPackageDirectory('hermes-compiler'), 'hermesc');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  await runCommand(path.join(compilerDirectory, binaryDirectory, 'hermesc'), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  expect(statSync(bytecodePath).size).toBeGreaterThan(0);
  console.info(
    `Release bundle: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode`,
  );
});
