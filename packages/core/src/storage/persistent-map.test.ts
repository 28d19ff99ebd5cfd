import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { Database } from './database';
import { PersistentMap } from './persistent-map';

let items: Map<string, string>;
let storage;
let database: Database;

const loadMap = (name = 'map') =>
  PersistentMap.load(database, name, z.object({ count: z.number() }));
const loadEntries = async () => [...(await loadMap()).listEntries()];

beforeEach(() => {
  vi.useFakeTimers();
  items = new Map();
  storage = {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: vi.fn(async (key, value) => void items.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => items.delete(key)),
  };
  database = new Database(storage, () => {});
});
afterEach(() => void vi.useRealTimers());

it('saves values and deletions by itself, in order', async () => {
  const map = await loadMap();
  ['b', 'a', 'c'].forEach((key) => map.set(key, { count: 1 }));
  await map.flush();
  map.set('b', { count: 2 });
  map.delete('a');
  await vi.runAllTimersAsync();
  expect(await loadEntries()).toEqual([
    ['b', { count: 2 }],
    ['c', { count: 1 }],
  ]);
});

it('writes the same bytes for one change whatever the size of the map', async () => {
  const map = await loadMap();
  for (let count = 0; count < 10_000; count += 1) map.set(`key${count}`, { count });
  await map.flush();
  storage.setItem.mockClear();
  map.set('key1', { count: 0 });
  await map.flush();
  expect(storage.setItem.mock.calls.join().length).toBeLessThan(100);
});

it('keeps a change that a full phone refused, and saves it later', async () => {
  const map = await loadMap();
  map.set('a', { count: 1 });
  storage.setItem.mockRejectedValueOnce(new Error('full'));
  expect([await database.flush(), database.store.getState().hasSaveFailed]).toEqual([false, true]);
  expect([await database.flush(), database.store.getState().hasSaveFailed]).toEqual([true, false]);
  expect(await loadEntries()).toHaveLength(1);
});

it('is saved whole when the database closes during another flush', async () => {
  const map = await loadMap();
  for (let count = 0; count < 5000; count += 1) map.set(`key${count}`, { count });
  void database.flush();
  await database.close();
  await vi.runAllTimersAsync();
  expect(await loadEntries()).toHaveLength(5000);
});

it('compacts many segments, and keeps them until their replacement is saved', async () => {
  const map = await loadMap();
  for (let count = 1; count <= 100; count += 1) {
    map.set('a', { count });
    await map.flush();
  }
  const reloadedMap = await loadMap();
  storage.setItem.mockRejectedValueOnce(new Error('full'));
  await reloadedMap.flush();
  expect(items.size).toBe(100);
  await reloadedMap.flush();
  expect([items.size, await loadEntries()]).toEqual([1, [['a', { count: 100 }]]]);
});

it('loads the segments around a corrupted one', async () => {
  const map = await loadMap();
  for (const key of ['a', 'b', 'c']) {
    map.set(key, { count: 1 });
    await map.flush();
  }
  items.set([...items.keys()][1], '{"version":1,"da');
  expect((await loadEntries()).map(([key]) => key)).toEqual(['a', 'c']);
});

it('refuses a segment of a later version', async () => {
  items.set('map#0000000001', '{"version":2,"data":{}}');
  await expect(loadMap()).rejects.toMatchObject({ code: 'formatTooNew' });
});

it('is removed without a map whose name starts with its own', async () => {
  for (const name of ['map', 'map2']) (await loadMap(name)).set('a', { count: 1 });
  await database.flush();
  await PersistentMap.remove(database, 'map');
  expect([(await loadMap()).size, (await loadMap('map2')).size]).toEqual([0, 1]);
});
