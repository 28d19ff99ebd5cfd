import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { runStreamTask } from './worker-pool';

/** Hashing this much would outlast the test's timeout. */
const ENDLESS_BYTES = 1e12;

function createSparseFile(byteSize) {
  const directory = mkdtempSync(join(tmpdir(), 'portside-workers-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = join(directory, 'file');
  writeFileSync(filePath, '');
  truncateSync(filePath, byteSize);
  return filePath;
}

const hashFile = (filePath, options?) =>
  runStreamTask({ kind: 'hash', source: { filePath } }, options);

it('stops a task that is cancelled at its first progress', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(hashFile(createSparseFile(ENDLESS_BYTES), options)).rejects.toMatchObject({
    code: 'cancelled',
  });
});

it('completes a short task while every thread runs a long one', async () => {
  const controller = new AbortController();
  const longTasks = Array.from({ length: 4 }, () =>
    hashFile(createSparseFile(ENDLESS_BYTES), { signal: controller.signal }),
  );
  expect(await hashFile(createSparseFile(10))).toMatchObject({ byteSize: 10 });
  controller.abort();
  await Promise.allSettled(longTasks);
});

it('keeps the code of an error that a thread throws', async () => {
  const missingPath = `${createSparseFile(0)}-missing`;
  await expect(hashFile(missingPath)).rejects.toMatchObject({ code: 'sourceMissing' });
});
