import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const foldName = (name: string) => name.normalize('NFC').toUpperCase();

/** Respells `path` with the existing names that it matches, ignoring case and Unicode form. */
export function matchCase(rootDirectory: string, path: string): string {
  const names: string[] = [];
  for (const name of path.split('/')) {
    const directory = join(rootDirectory, ...names);
    const isDirectory = statSync(directory, { throwIfNoEntry: false })?.isDirectory();
    const siblings = isDirectory ? readdirSync(directory) : [];
    names.push(siblings.find((sibling) => foldName(sibling) === foldName(name)) ?? name);
  }
  return names.join('/');
}
