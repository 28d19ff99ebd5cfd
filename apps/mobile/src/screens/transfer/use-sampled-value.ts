import { useEffect, useRef, useState } from 'react';

/** Follows `value`, but changes at most once in `intervalMs`. */
export function useSampledValue<Value>(value: Value, intervalMs: number): Value {
  const [sample, setSample] = useState(value);
  const latestValue = useRef(value);
  useEffect(() => {
    latestValue.current = value;
  }, [value]);
  useEffect(() => {
    const timer = setInterval(() => setSample(latestValue.current), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return sample;
}
