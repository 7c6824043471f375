import { useRef, useState } from 'react';

/** While the promise that `action` returned is pending, further calls do nothing. */
export function useSingleFlight(action: () => unknown): { run: () => void; isBusy: boolean } {
  // A second tap can arrive before the next render, so state alone would let it through.
  const inFlight = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  function run(): void {
    if (inFlight.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    inFlight.current = true;
    setIsBusy(true);
    void result.finally(() => {
      inFlight.current = false;
      setIsBusy(false);
    });
  }

  return { run, isBusy };
}
