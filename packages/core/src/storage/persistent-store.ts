import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createBatcher } from '../support/batcher';
import type { Database } from './database';

/** A zustand store for a small value, which is saved whole after each change. */
export async function loadPersistentStore<State extends object>(
  database: Database,
  key: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
): Promise<StoreApi<State>> {
  const storedState = await database.read(key, schema);
  const store = createStore<State>(() => storedState ?? initialState);
  let savedState = store.getState();

  const requestSave = createBatcher<void, boolean>(async () => {
    const state = store.getState();
    if (state === savedState) return true;
    const isSaved = await database.write(key, state);
    if (isSaved) savedState = state;
    return isSaved;
  });
  store.subscribe(() => {
    database.markUnsaved(requestSave);
    void requestSave();
  });
  return store;
}
