import { opendirSync } from 'node:fs';
import { isAbsolute, relative, resolve, sep } from 'node:path';
import { getSystemErrorCode } from '@portside/node-volume';
import { Command, InvalidArgumentError, Option } from 'commander';

export interface PhoneOptions {
  stateDirectory: string;
  libraryDirectory: string;
}

export interface DriveOptions extends PhoneOptions {
  driveDirectory: string;
}

const REASONS_BY_ERRNO: Record<string, string> = {
  ENOENT: 'The directory does not exist.',
  ENOTDIR: 'It is not a directory.',
};

/** `npm run` changes to the repository's root, and leaves the caller's directory in `INIT_CWD`. */
export function parsePath(path: string): string {
  if (path === '') throw new InvalidArgumentError('The path is empty.');
  const { INIT_CWD, npm_lifecycle_event: scriptName } = process.env;
  return resolve((scriptName === 'dev:cli' && INIT_CWD) || '.', path);
}

function parseReadableDirectory(path: string): string {
  const directory = parsePath(path);
  try {
    opendirSync(directory).closeSync();
    return directory;
  } catch (error) {
    const errno = getSystemErrorCode(error);
    throw new InvalidArgumentError(
      REASONS_BY_ERRNO[errno] ?? `The directory is not readable (${errno}).`,
    );
  }
}

export function parseByteCount(text: string): number {
  const byteCount = Number(text);
  if (Number.isSafeInteger(byteCount) && byteCount > 0) return byteCount;
  throw new InvalidArgumentError('Expected a positive integer.');
}

/** The library is never written, and must not find the files of a backup among its assets. */
export function assertOutsideLibrary(directory: string, libraryDirectory: string): void {
  const path = relative(libraryDirectory, directory);
  if (path.split(sep)[0] === '..' || isAbsolute(path)) return;
  throw new Error(`${directory} is inside the library directory ${libraryDirectory}`);
}

/** A command with `PhoneOptions`. */
export function createPhoneCommand(name: string): Command {
  return new Command(name)
    .requiredOption('--state-directory <directory>', "the phone's storage", parsePath)
    .requiredOption('--library-directory <directory>', 'the photo library', parseReadableDirectory);
}

/** A command with `DriveOptions`. */
export function createDriveCommand(name: string): Command {
  return createPhoneCommand(name).requiredOption(
    '--drive-directory <directory>',
    "the drive's root",
    parseReadableDirectory,
  );
}

export function createDeleteOption(): Option {
  return new Option('--delete', 'delete verified assets from the phone').default(false);
}
