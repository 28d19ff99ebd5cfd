import { useEffect, useState } from 'react';
import { useServices } from '../../stores/contexts';

const REFRESH_INTERVAL_MS = 60_000;

/** The time to the minute, read again when the app returns from a suspension. */
export function useCurrentTime(): number {
  const { lifecycle } = useServices();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refreshTime = () => setNow(Date.now());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);
  return now;
}
