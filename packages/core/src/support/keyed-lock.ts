export type KeyedLock = <Result>(key: string, operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations that share a key one after another, and all others concurrently. */
export function createKeyedLock(): KeyedLock {
  const lastOperations = new Map<string, Promise<unknown>>();

  return async (key, operation) => {
    const previous = lastOperations.get(key);
    const current = previous ? previous.then(operation, operation) : operation();
    lastOperations.set(key, current);
    try {
      return await current;
    } finally {
      if (lastOperations.get(key) === current) lastOperations.delete(key);
    }
  };
}
