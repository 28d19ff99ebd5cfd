import { useEffect, useState } from 'react';

export type RequestFailure = 'denied' | 'stopped';

export type Polled<Value> =
  | { kind: 'loading' }
  | { kind: 'loaded'; value: Value }
  | { kind: 'failed'; reason: RequestFailure };

/** Never rejects: a failure is a value that the page shows. */
export async function sendRequest(
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
): Promise<{ kind: 'loaded'; text: string } | { kind: 'failed'; reason: RequestFailure }> {
  try {
    const headers = { authorization: `Bearer ${location.hash.slice(1)}` };
    const response = await fetch(`/api${path}`, { method, headers });
    if (response.ok) return { kind: 'loaded', text: await response.text() };
    return { kind: 'failed', reason: response.status === 401 ? 'denied' : 'stopped' };
  } catch {
    return { kind: 'failed', reason: 'stopped' };
  }
}

/** Fetches `path` repeatedly. After `path` changes, the old value stays until the new one loads. */
export function usePolling<Value>(path: string, intervalMs: number): Polled<Value> {
  const [result, setResult] = useState<Polled<Value>>({ kind: 'loading' });
  useEffect(() => {
    let isActive = true;
    let timer: number | undefined;
    async function fetchValue() {
      const reply = await sendRequest('GET', path);
      if (!isActive) return;
      setResult(
        reply.kind === 'loaded' ? { kind: 'loaded', value: JSON.parse(reply.text) } : reply,
      );
      timer = window.setTimeout(fetchValue, intervalMs);
    }
    void fetchValue();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [path, intervalMs]);
  return result;
}
