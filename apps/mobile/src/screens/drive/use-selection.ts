import { useState } from 'react';

export interface Selection {
  /** Null outside selection mode. */
  paths: ReadonlySet<string> | null;
  setPaths: (paths: Iterable<string> | null) => void;
  togglePath: (path: string) => void;
}

/** Opening another directory ends selection mode. */
export function useSelection(directory: string): Selection {
  const [state, setState] = useState<{ directory: string; paths: Set<string> } | null>(null);
  if (state && state.directory !== directory) setState(null);
  return {
    paths: state?.paths ?? null,
    setPaths: (paths) => setState(paths && { directory, paths: new Set(paths) }),
    togglePath: (path) =>
      setState((current) => {
        const paths = new Set(current?.paths);
        if (!paths.delete(path)) paths.add(path);
        return { directory, paths };
      }),
  };
}
