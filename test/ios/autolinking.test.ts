import { realpathSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import {
  APP_DIRECTORY,
  IOS_DIRECTORY,
  NATIVE_MODULE_DIRECTORY,
  readText,
  runReactNativeScript,
} from './mobile-app';

let config;

beforeAll(async () => {
  config = JSON.parse(await runReactNativeScript('cli.js', ['config', '--platform=ios']));
});

test('autolinking finds the Xcode project', () => {
  expect(config.project.ios.sourceDir).toBe(IOS_DIRECTORY);
});

test('autolinking finds the podspec of portside-native', () => {
  const { podspecPath } = config.dependencies['portside-native'].platforms.ios;
  expect(path.dirname(realpathSync(podspecPath))).toBe(NATIVE_MODULE_DIRECTORY);
});

test("the app's native peer dependencies are its own dependencies, so they are linked", () => {
  const { dependencies } = JSON.parse(readText(APP_DIRECTORY, 'package.json'));
  const missingNames = Object.values(config.dependencies).flatMap(({ root }) => {
    const { peerDependencies = {}, peerDependenciesMeta = {} } = JSON.parse(
      readText(root, 'package.json'),
    );
    return Object.keys(peerDependencies).filter(
      (name) =>
        name.includes('react-native') &&
        !peerDependenciesMeta[name]?.optional &&
        !(name in dependencies),
    );
  });
  expect(missingNames).toEqual([]);
});
