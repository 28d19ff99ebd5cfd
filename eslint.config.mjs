import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Imports run one way: test → dev → apps → packages, and in the app screens → stores → core. */
const RESTRICTED_IMPORTS = {
  tests: { regex: '^@portside/test|(^|/)\\.\\./test/', message: 'Source must not import test/.' },
  dev: { regex: '^@portside/dev|(^|/)\\.\\./dev/', message: 'Only tests may import dev/.' },
  apps: {
    regex: '^@portside/(mobile|companion)|(^|/)\\.\\./apps/',
    message: 'A package must not import an app.',
  },
  platforms: {
    regex: '^(node:|react($|-|/)|@react-native|zustand$)',
    message: 'This package runs on every platform: no React, React Native or Node import.',
  },
  devices: {
    regex:
      '^(node:|portside-native|@react-native-(async-storage|camera-roll)/|@dr.pogodin/|@notifee/|@sayem314/|react-native-(?!svg|screens|safe-area-context|gesture-handler))|(^|/)native/',
    message: 'Only src/native/ may import a device library, and only index.js may import it.',
  },
  screens: { regex: '/(screens|navigation)/', message: 'Screens import this directory.' },
};

function restrictImports(files, names, ignores = []) {
  const patterns = names.map((name) => RESTRICTED_IMPORTS[name]);
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['**/{dist,build,.build,Pods,vendor,coverage}/', '.dev/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages,dev}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Metro, Babel and Jest load their configuration as CommonJS, and Jest mocks load lazily.
    files: ['**/*.{js,cjs}', ...TEST_FILES],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // React Native's AbortSignal has `aborted` and the abort event only.
    files: ['packages/{core,protocol}/src/**', 'apps/mobile/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'throwIfAborted' },
        { object: 'signal', property: 'reason' },
        { object: 'AbortSignal' },
      ],
    },
  },
  {
    files: ['apps/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
          message: 'Colours come from @portside/theme.',
        },
      ],
    },
  },
  restrictImports(['dev/**'], ['tests']),
  restrictImports(['apps/**'], ['tests', 'dev']),
  restrictImports(['packages/**'], ['tests', 'dev', 'apps']),
  restrictImports(['packages/{core,protocol,theme}/**'], ['tests', 'dev', 'apps', 'platforms']),
  restrictImports(['apps/mobile/src/**'], ['tests', 'dev', 'devices'], ['**/src/native/**']),
  restrictImports(
    ['apps/mobile/src/{stores,components}/**'],
    ['tests', 'dev', 'devices', 'screens'],
  ),
);
