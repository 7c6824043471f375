/** A long calculation that pauses now and then to say how far it is, from 0 to 1. */
export type Work<T> = Generator<number, T, void>;

const SLICE_MS = 50;

export function finishNow<T>(work: Work<T>): T {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

/** Works in slices, so that the screen can draw and answer taps between them. */
export async function finishInSlices<T>(
  work: Work<T>,
  onProgress?: (done: number) => void,
): Promise<T> {
  let sliceStart = performance.now();
  let step = work.next();
  while (!step.done) {
    if (performance.now() - sliceStart > SLICE_MS) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = performance.now();
    }
    step = work.next();
  }
  return step.value;
}
