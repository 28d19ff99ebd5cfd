/**
 * Runs `processBatch` on one batch at a time. Items that arrive during a run form the next batch,
 * so each caller gets the result of a run that started after its call.
 */
export function createBatcher<Item, Result>(
  processBatch: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let openBatch: { items: Item[]; result: Promise<Result> } | null = null;

  return (item) => {
    if (!openBatch) {
      const items: Item[] = [];
      const result = previousRun.then(() => {
        openBatch = null;
        return processBatch(items);
      });
      openBatch = { items, result };
      previousRun = Promise.allSettled([result]);
    }
    openBatch.items.push(item);
    return openBatch.result;
  };
}
