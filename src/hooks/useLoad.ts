import { useEffect, useState } from 'react';

type Result<T> =
  { state: 'loading' } | { state: 'failed'; error: unknown } | { state: 'loaded'; value: T };

/** Runs `load` when the screen opens, and again on `retry`. It must keep its identity. */
export function useLoad<T>(load: () => Promise<T>): Result<T> & { retry: () => void } {
  const [result, setResult] = useState<Result<T>>({ state: 'loading' });
  const isLoading = result.state === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    load().then(
      (value) => setResult({ state: 'loaded', value }),
      (error: unknown) => setResult({ state: 'failed', error }),
    );
  }, [isLoading, load]);

  return { ...result, retry: () => setResult({ state: 'loading' }) };
}
