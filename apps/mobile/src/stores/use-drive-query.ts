import {
  createListing,
  readDirectory,
  type DirectoryListing,
  type DriveConnection,
} from '@portside/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useEngine } from './contexts';

interface QueryContext<Value> {
  signal: AbortSignal;
  /** Shows a provisional value while the first run goes on. Null in later runs. */
  showProvisional: ((value: Value) => void) | null;
}

type Loader<Value> = (context: QueryContext<Value>) => Promise<Value>;

export interface DriveQuery<Value> {
  /** Null until the first result. It stays during a reload. */
  value: Value | null;
  error: unknown;
  reload: () => void;
}

/** Runs `load` when it changes, when its screen gains focus, and when a session ends. */
export function useDriveQuery<Value>(load: Loader<Value>): DriveQuery<Value> {
  const { drives, history, services } = useEngine();
  const lastEndedAt = useStore(
    history.store,
    ({ sessions }) => sessions.find((session) => session.endedAt !== null)?.endedAt,
  );
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<{ load: unknown; value: Value | null; error: unknown }>();
  const completedLoad = useRef<unknown>(null);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      const { signal } = controller;
      const showValue = (value: Value) => {
        if (!signal.aborted) setResult({ load, value, error: null });
      };
      async function runQuery() {
        try {
          const showProvisional = completedLoad.current === load ? null : showValue;
          showValue(await load({ signal, showProvisional }));
          if (!signal.aborted) completedLoad.current = load;
        } catch (error) {
          if (signal.aborted) return;
          // An unplugged drive has a state of its own, and is not shown as an error.
          const { connection } = drives.store.getState();
          await drives.refresh();
          if (signal.aborted || drives.store.getState().connection !== connection) return;
          services.logError(error);
          setResult({ load, value: null, error });
        }
      }
      void runQuery();
      return () => controller.abort();
      // eslint-disable-next-line react-hooks/exhaustive-deps -- the last two only trigger a run
    }, [load, drives, services, lastEndedAt, reloadCount]),
  );

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);
  const { value = null, error = null } = result?.load === load ? result : {};
  return { value, error, reload };
}

/** While the manifest is still loading, shows what the names alone tell. */
export function useDirectoryListing(
  { volume, archive }: DriveConnection,
  directory: string,
): DriveQuery<DirectoryListing> {
  const { logError } = useEngine().services;
  return useDriveQuery(
    useCallback<Loader<DirectoryListing>>(
      async ({ showProvisional }) => {
        let isManifestPending = true;
        // Files stay browsable on a drive whose manifest cannot be read.
        const manifest = archive
          .loadManifest()
          .catch(logError)
          .finally(() => (isManifestPending = false));
        const contents = await readDirectory(volume, directory);
        if (isManifestPending) showProvisional?.(await createListing(contents, null));
        return createListing(contents, (await manifest) ?? null);
      },
      [volume, archive, directory, logError],
    ),
  );
}
