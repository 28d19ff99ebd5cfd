import { randomBytes } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { describe, expect, it, onTestFinished } from 'vitest';
import { PIN, startTestComputer } from '../network/companion-fixture';
import { getNotBackedUpCount } from './restore-helpers';
import {
  MONTH_DIRECTORY,
  runAfterNextCall,
  startTestEngine,
  waitForProgress,
  type TestFiles,
} from './test-engine';

const COPY_PATH = `${MONTH_DIRECTORY}/IMG_0001.JPG`;

/** Pairs by a typed address, with discovery blocked. */
async function startPairedEngine(files: TestFiles = { 'IMG_0001.JPG': 'photo' }, options = {}) {
  const computer = await startTestComputer({ logError() {} });
  const app = await startTestEngine(files, options);
  const { computers } = app.engine;
  app.controls.discovery.setAccess('denied');
  const { challenge } = await computers.startPairing(computer.getAddress());
  await computers.confirmPairing(challenge, PIN);
  const targetId = computer.companion.computerId;
  const send = (deletion = 'never') => app.backUp({ kind: 'mac', targetId, deletion });
  return { app, computer, computers, send };
}

it('sends to a typed address when discovery is blocked, and skips the second time', async () => {
  const { app, computer, send } = await startPairedEngine();
  const { session } = await send();
  expect(session).toMatchObject({ kind: 'mac', targetType: 'computer', itemsDone: 1 });
  expect(computer.readFile(COPY_PATH).toString()).toBe('photo');
  expect((await send()).session.itemsSkipped).toBe(1);
  expect(app.controls.network.getState().sentByteCount).toBe(5);
});

it('completes an 8 MB file over a connection that drops every 3 MB, without starting over', async () => {
  const bytes = randomBytes(8e6);
  const { app, computer, send } = await startPairedEngine({ 'IMG_0001.JPG': bytes });
  // An upload that started over would never get past its first 3 MB.
  app.controls.network.configure({ dropEveryBytes: 3e6 });
  expect((await send()).session).toMatchObject({ state: 'completed', bytesDone: 8e6 });
  expect(computer.readFile(COPY_PATH).equals(bytes)).toBe(true);
});

it('sends a file again that the computer had acknowledged and then lost', async () => {
  const { computer, send } = await startPairedEngine();
  await send();
  rmSync(computer.getPath(COPY_PATH));
  expect((await send()).session.itemsDone).toBe(1);
  expect(computer.readFile(COPY_PATH).toString()).toBe('photo');
});

it('stops counting a copy that the computer has lost, at the next connection', async () => {
  const { app, computer, send } = await startPairedEngine(undefined, { isAutomated: true });
  await send();
  await app.restart(() => rmSync(computer.getPath(COPY_PATH)));
  await expect.poll(() => getNotBackedUpCount(app), { timeout: 30_000 }).toBe(1);
});

it('replaces a corrupted copy on the computer before the original goes', async () => {
  const { computer, send } = await startPairedEngine();
  await send();
  writeFileSync(computer.getPath(COPY_PATH), 'phot0');
  expect((await send('always')).session.itemsDeleted).toBe(1);
  expect(computer.readFile(`${MONTH_DIRECTORY}/IMG_0001_1.JPG`).toString()).toBe('photo');
});

it('pauses with network when the network is lost, and completes after Resume', async () => {
  const { app, send } = await startPairedEngine();
  runAfterNextCall(app.services.sourceReader, 'hashSource', () =>
    app.controls.network.configure({ isOnline: false }),
  );
  const result = send();
  await waitForProgress(app.engine, ({ session }) => session.pauseReason === 'network');
  app.controls.network.configure({ isOnline: true });
  await app.engine.sessions.resume();
  expect((await result).session).toMatchObject({ state: 'completed', itemsDone: 1 });
});

describe('when the address changes', () => {
  it('finds the computer again', async () => {
    const { app, computer, computers, send } = await startPairedEngine();
    await computer.restart({ port: 0 });
    app.controls.discovery.setAccess('granted');
    onTestFinished(computers.browse());
    app.controls.discovery.setServices([computer.companion.service]);
    await computers.refresh();
    expect(computers.pairing.getState().computer.port).toBe(computer.companion.port);
    expect((await send()).session.state).toBe('completed');
  });

  it('refuses another host at the old address, and sends it nothing', async () => {
    const { app, computer, computers, send } = await startPairedEngine();
    const { port } = computer.companion;
    await computer.restart({ port: 0 });
    await startTestComputer({ port });
    await computers.refresh();
    expect(computers.store.getState()).toMatchObject({
      target: null,
      errorCode: 'certificateChanged',
    });
    void send();
    await waitForProgress(app.engine, ({ session }) => session.pauseReason === 'network');
    expect(app.controls.network.getState().sentByteCount).toBe(0);
  });
});

describe('when the directory of the computer has a file named Media', () => {
  it('stops with its own error code', async () => {
    const { computer, send } = await startPairedEngine();
    writeFileSync(computer.getPath('Media'), 'user file');
    expect((await send()).session.errorCode).toBe('mediaDirectoryBlocked');
  });

  it('sends once that file is gone, without a reconnection', async () => {
    const { computer, send } = await startPairedEngine();
    writeFileSync(computer.getPath('Media'), 'user file');
    await send();
    rmSync(computer.getPath('Media'));
    expect((await send()).session.state).toBe('completed');
  });
});
