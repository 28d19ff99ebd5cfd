import { mkdirSync } from 'node:fs';
import { basename } from 'node:path';
import { createEngine, type Engine } from '@portside/core';
import { createNodeVolume } from '@portside/node-volume';
import { createComputerLink } from '@portside/protocol';
import { createFakePhone, type FakePhone } from '../fakes';
import { assertOutsideLibrary, type DriveOptions, type PhoneOptions } from './options';
import { printDiagnostic } from './output';

type HarnessOptions = PhoneOptions & Partial<DriveOptions>;

const getSpace = (rootDirectory: string) => createNodeVolume({ rootDirectory }).getInfo();

/** Creates a phone whose space, and whose drive's space, are those of the real filesystems. */
export async function openPhone(options: HarnessOptions): Promise<FakePhone> {
  const { stateDirectory, libraryDirectory, driveDirectory } = options;
  assertOutsideLibrary(stateDirectory, libraryDirectory);
  if (driveDirectory) assertOutsideLibrary(driveDirectory, libraryDirectory);
  mkdirSync(stateDirectory, { recursive: true });
  const { freeBytes } = await getSpace(stateDirectory);
  const librarySpace = await getSpace(libraryDirectory);
  const usedBytes = librarySpace.totalBytes - librarySpace.freeBytes;
  return createFakePhone({
    stateDirectory,
    libraryDirectory,
    driveDirectory,
    drive: { name: basename(driveDirectory ?? ''), totalBytes: null },
    capacity: { totalBytes: usedBytes + freeBytes, freeBytes },
    logError: (error) => printDiagnostic('error', error),
  });
}

/** Answers what a session would otherwise wait on for ever, since no user is present. */
function superviseSessions({ sessions }: Engine): void {
  sessions.store.subscribe(({ progress }) => {
    if (progress?.session.state === 'paused') {
      printDiagnostic('error', `session paused with reason ${progress.session.pauseReason}`);
      void sessions.cancel();
    } else if (progress?.phase === 'awaitingSpaceDecision') {
      sessions.acceptPartialCopy();
    }
  });
}

/** Runs `operation` on an engine, and then saves the engine's records. Ctrl-C cancels a session. */
export async function withEngine(
  options: HarnessOptions,
  operation: (engine: Engine, phone: FakePhone) => Promise<void>,
): Promise<void> {
  const phone = await openPhone(options);
  const engine = await createEngine(phone.services, createComputerLink(phone.services));
  superviseSessions(engine);
  process.once('SIGINT', () => {
    if (engine.sessions.isBusy) void engine.sessions.cancel();
    else process.kill(process.pid, 'SIGINT');
  });
  try {
    await operation(engine, phone);
  } finally {
    await engine.dispose();
    phone.controls.dispose();
  }
}

/** `withEngine`, with the drive connected. */
export function withDrive(
  options: DriveOptions,
  operation: (engine: Engine, driveId: string) => Promise<void>,
): Promise<void> {
  return withEngine(options, async (engine) => {
    await engine.drives.refresh();
    const { connection } = engine.drives.store.getState();
    // Without a connection, the engine has already logged the reason.
    if (connection) await operation(engine, connection.driveId);
    else process.exitCode = 1;
  });
}
