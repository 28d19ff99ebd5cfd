import { EventEmitter } from 'node:events';
import { PortsideError } from '@portside/core';
import { expect, test } from 'vitest';
import { openChannel } from './channel';

async function connect<Root>(root: Root) {
  const messages = new EventEmitter();
  const closeController = new AbortController();
  const createSocket = (inbound: string, outbound: string) => ({
    send: (message: string) => void setImmediate(() => messages.emit(outbound, message)),
    onMessage: (listener: (message: string) => void) => void messages.on(inbound, listener),
    closeSignal: closeController.signal,
  });
  openChannel(createSocket('server', 'client'), root);
  const remote = await openChannel<Root>(createSocket('client', 'server'), null)();
  return { remote, close: () => closeController.abort() };
}

function waitForAbort(signal: AbortSignal): Promise<string> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve('aborted')));
}

test('a callback receives its calls before the result arrives', async () => {
  const { remote } = await connect({
    copy: (onProgress: (byteCount: number) => void) => [1, 2].forEach((count) => onProgress(count)),
  });
  const byteCounts: number[] = [];
  await remote.copy((byteCount) => void byteCounts.push(byteCount));
  expect(byteCounts).toEqual([1, 2]);
});

test('a PortsideError keeps its code', async () => {
  const { remote } = await connect({
    write: () => Promise.reject(new PortsideError('diskFull', 'no space')),
  });
  const error = await remote.write().catch((reason) => reason);
  expect(error).toBeInstanceOf(PortsideError);
  expect(error).toMatchObject({ code: 'diskFull', message: 'no space' });
});

test('a promise inside a result settles', async () => {
  const { remote } = await connect({ record: () => ({ ended: Promise.resolve('stopped') }) });
  expect(await (await remote.record()).ended).toBe('stopped');
});

test('aborting a signal aborts the operation on the other end', async () => {
  const { remote } = await connect({ waitForAbort });
  const controller = new AbortController();
  const result = remote.waitForAbort(controller.signal);
  controller.abort();
  expect(await result).toBe('aborted');
});

test('closing the socket aborts running operations', async () => {
  let receivedSignal: AbortSignal | undefined;
  const { remote, close } = await connect({
    start: (signal: AbortSignal) => void (receivedSignal = signal),
  });
  await remote.start(new AbortController().signal);
  close();
  expect(receivedSignal?.aborted).toBe(true);
});
