import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useEngine, useServices } from '../../stores/contexts';

/** After this long without a result, the screen says what to check. The search goes on. */
const SEARCH_TIMEOUT_MS = 6000;

/** Browses for computers while the caller is mounted, after asking for local network access. */
export function useDiscovery() {
  const { computers } = useEngine();
  const { discovery, lifecycle, logError } = useServices();
  const discovered = useStore(computers.store, (state) => state.discovered);
  const [isDenied, setIsDenied] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const checkAccess = () =>
      void discovery.requestAccess().then((access) => setIsDenied(access === 'denied'), logError);
    checkAccess();
    // iOS can report a denial while its prompt is still open, and the user can reverse one.
    return lifecycle.subscribe((state) => {
      if (state === 'active') checkAccess();
    });
  }, [discovery, lifecycle, logError]);

  useEffect(() => (isDenied ? undefined : computers.browse()), [computers, isDenied]);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), SEARCH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return { discovered, isDenied, hasTimedOut };
}
