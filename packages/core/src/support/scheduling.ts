import { addToGroup } from './collections';

const TIME_SLICE_MS = 12;
const CLOCK_CHECK_INTERVAL = 64;

/** Timers that are due run back to back, so loops that have yielded share one time slice. */
let waitingLoopCount = 0;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Visits every item, yielding to the event loop so that a long loop never blocks the UI. */
export async function forEachSliced<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let sliceStart = Date.now();
  let visitCount = 0;
  for (const item of items) {
    visit(item);
    visitCount += 1;
    if (visitCount % CLOCK_CHECK_INTERVAL !== 0) continue;
    if (Date.now() - sliceStart < TIME_SLICE_MS / (waitingLoopCount + 1)) continue;
    waitingLoopCount += 1;
    await yieldToEventLoop();
    waitingLoopCount -= 1;
    sliceStart = Date.now();
  }
}

/** Like `Array.filter`, without blocking the UI. */
export async function filterSliced<Item>(
  items: Iterable<Item>,
  isIncluded: (item: Item) => boolean,
): Promise<Item[]> {
  const includedItems: Item[] = [];
  await forEachSliced(items, (item) => {
    if (isIncluded(item)) includedItems.push(item);
  });
  return includedItems;
}

/** A stable sort by ascending key. A typed array sorts natively, with no comparator to call. */
export async function sortSliced<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => number,
): Promise<Item[]> {
  const itemsByKey = new Map<number, Item[]>();
  await forEachSliced(items, (item) => addToGroup(itemsByKey, getKey(item), item));
  const sortedItems: Item[] = [];
  await forEachSliced(new Float64Array(itemsByKey.keys()).sort(), (key) => {
    for (const item of itemsByKey.get(key) ?? []) sortedItems.push(item);
  });
  return sortedItems;
}

/** Like `Promise.all`, but rejects only after every operation has settled. */
export async function settleAll<Result>(operations: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(operations);
  return Promise.all(operations);
}

/** Shares one result for each key. A rejection is not cached, so the next call tries again. */
export function getOrLoad<Key, Value>(
  cache: Map<Key, Promise<Value>>,
  key: Key,
  load: () => Promise<Value>,
): Promise<Value> {
  const cached = cache.get(key);
  if (cached) return cached;
  const loading = load().catch((error: unknown) => {
    if (cache.get(key) === loading) cache.delete(key);
    throw error;
  });
  cache.set(key, loading);
  return loading;
}
