import { useEffect, useEffectEvent, useState } from 'react';

const TICK_INTERVAL_MS = 250;

function getRemainingSec(deadline: number): number {
  return Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
}

/** The whole seconds left until the timestamp `deadline`. Calls `onEnd` once when it has passed. */
export function useCountdown(deadline: number, onEnd: () => void): number {
  const [remainingSec, setRemainingSec] = useState(() => getRemainingSec(deadline));
  const notifyEnd = useEffectEvent(onEnd);

  useEffect(() => {
    const timer = setInterval(() => {
      const currentSec = getRemainingSec(deadline);
      setRemainingSec(currentSec);
      if (currentSec > 0) return;
      clearInterval(timer);
      notifyEnd();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadline]);

  return remainingSec;
}
