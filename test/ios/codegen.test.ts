import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import {
  APP_DIRECTORY,
  createOutputDirectory,
  listFiles,
  NATIVE_MODULE_DIRECTORY,
  readText,
  runReactNativeScript,
} from './mobile-app';

const outputDirectory = createOutputDirectory();
const { codegenConfig } = JSON.parse(readText(NATIVE_MODULE_DIRECTORY, 'package.json'));
const classNamesByModule: Record<string, string> = codegenConfig.ios.modulesProvider;

function readGeneratedFile(filename: string): string {
  const [filePath] = listFiles(outputDirectory, path.sep + filename);
  return readText(filePath);
}

/** The text from `opening` to its `@end`. */
function extractBlock(source: string, opening: string): string {
  return new RegExp(`${opening}\\b[^]*?@end`).exec(source)?.[0] ?? '';
}

/** Selectors with their types, without parameter names: `(void)flush:(NSString*)resolve:(…)`. */
function listSignatures(block: string): string[] {
  return [...block.matchAll(/^-\s*(\([^;{]+)[;{]/gm)].map(([, declaration]) =>
    declaration.replace(/(:\s*\([^)]*\))\s*\w+/g, '$1').replace(/\s/g, ''),
  );
}

beforeAll(() =>
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${APP_DIRECTORY}`,
    '--targetPlatform=ios',
    `--outputPath=${outputDirectory}`,
  ]),
);

test('every generated module is registered with its class', () => {
  const source = readGeneratedFile(`${codegenConfig.name}-generated.mm`);
  const specCount = source.match(/@implementation \w+SpecBase/g)?.length;
  expect(Object.keys(classNamesByModule)).toHaveLength(specCount);

  const providers = readGeneratedFile('RCTModuleProviders.mm');
  for (const [moduleName, className] of Object.entries(classNamesByModule)) {
    expect(providers).toContain(`@"${moduleName}": @"${className}"`);
  }
});

test('every generated selector is implemented with the generated types', () => {
  const header = readGeneratedFile(`${codegenConfig.name}.h`);
  const sources = listFiles(path.join(NATIVE_MODULE_DIRECTORY, 'ios'), '.mm').map((filePath) =>
    readText(filePath),
  );
  const implementations = Object.values(classNamesByModule).map((className) =>
    extractBlock(sources.join('\n'), `@implementation ${className}`),
  );
  const protocolNames = [...header.matchAll(/@protocol (\w+Spec)\b/g)].map(([, name]) => name);
  expect(protocolNames).not.toEqual([]);

  for (const protocolName of protocolNames) {
    const implementation = implementations.find((block) => block.includes(`${protocolName}JSI`));
    expect(implementation, `class that creates ${protocolName}JSI`).toBeDefined();

    const expectedSignatures = listSignatures(extractBlock(header, `@protocol ${protocolName}`));
    expect(expectedSignatures).not.toEqual([]);
    expect(listSignatures(implementation)).toEqual(expect.arrayContaining(expectedSignatures));
  }
});
