import { statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createFakeStorage } from './storage';
import { createTestDirectories } from './test-phone';

describe('fake storage', () => {
  it('loses only the write that a kill tore', async () => {
    const { stateDirectory } = createTestDirectories();
    const { storage } = createFakeStorage(stateDirectory);
    await storage.setItem('a', 'complete');
    await storage.setItem('a', 'torn');
    const logPath = join(stateDirectory, 'storage.jsonl');
    truncateSync(logPath, statSync(logPath).size - 3);
    await createFakeStorage(stateDirectory).storage.setItem('b', 'later');

    const restarted = createFakeStorage(stateDirectory).storage;
    expect(await restarted.getItem('a')).toBe('complete');
    expect(await restarted.getItem('b')).toBe('later');
  });

  it('stays small when one key is rewritten', async () => {
    const { stateDirectory } = createTestDirectories();
    const { storage } = createFakeStorage(stateDirectory);
    for (let index = 0; index < 20; index += 1) await storage.setItem('a', `${index}`.padEnd(1e6));
    expect(statSync(join(stateDirectory, 'storage.jsonl')).size).toBeLessThan(8e6);
    expect((await createFakeStorage(stateDirectory).storage.getItem('a')).trim()).toBe('19');
  });

  it('can refuse writes, as a full phone does', async () => {
    const { storage, controls } = createFakeStorage(createTestDirectories().stateDirectory);
    controls.setRefusesWrites(true);
    await expect(storage.setItem('a', 'b')).rejects.toMatchObject({ code: 'phoneFull' });
  });
});
