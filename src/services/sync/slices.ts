import { asyncLoop } from '@noble/hashes/utils.js';

/** How long heavy work may hold the JavaScript thread before it lets a tap through. */
export const WORK_SLICE_MS = 40;

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Cancelled');
}

export function forEachInSlices<T>(
  items: readonly T[],
  signal: AbortSignal,
  visit: (item: T) => void,
): Promise<void> {
  return asyncLoop(items.length, WORK_SLICE_MS, (index) => {
    stopIfCancelled(signal);
    visit(items[index] as T);
  });
}
