import { expect, it, vi } from 'vitest';
import { Database } from './database';
import { History } from './history';

/** Logs 1,000 items, named by their index, of which those at `failedIndices` have failed. */
async function logSession(failedIndices: number[]) {
  const texts = new Map();
  const storage = {
    getAllKeys: async () => [...texts.keys()],
    getItem: vi.fn(async (key) => texts.get(key) ?? null),
    setItem: async (key, value) => void texts.set(key, value),
  };
  const history = await History.load(new Database(storage, vi.fn()));
  const itemLog = history.createItemLog('session');
  for (let index = 0; index < 1000; index += 1) {
    const id = String(index);
    const state = failedIndices.includes(index) ? 'failed' : 'verified';
    itemLog.set(id, { id, assetId: id, name: id, byteSize: 1, state, errorCode: null });
  }
  await itemLog.flush();
  const session = { id: 'session', itemsFailed: failedIndices.length, errorCode: null };
  return { history, storage, session };
}

const listIds = (items) => items.map(({ id }) => id);

it('loads the first verified items, and every failure wherever it is', async () => {
  const { history, session } = await logSession([1, 999]);
  const { verified, failed, hasMore } = await history.loadItems(session, 2);
  expect([listIds(verified), listIds(failed), hasMore]).toEqual([['0', '2'], ['1', '999'], true]);
});

it('has no more items when the limit equals their count', async () => {
  const { history, session } = await logSession([999]);
  expect((await history.loadItems(session, 999)).hasMore).toBe(false);
});

it('stops reading once it has the page and the failures', async () => {
  const { history, storage, session } = await logSession([1]);
  await history.loadItems(session, 2);
  expect(storage.getItem).toHaveBeenCalledTimes(1);
});

it('finds a failure that an interrupted session had not counted', async () => {
  const { history, session } = await logSession([999]);
  const interrupted = { ...session, itemsFailed: 0, errorCode: 'interrupted' };
  expect(listIds((await history.loadItems(interrupted, 2)).failed)).toEqual(['999']);
});
