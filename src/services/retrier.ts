import { refusalOf } from '../api/apiError';
import { createSerialQueue } from '../utils/serialQueue';

const SETTLE_MS = 1000;
const FIRST_RETRY_MS = 4000;
const LONGEST_BACKOFF_MS = 5 * 60_000;
const LONGEST_RETRY_AFTER_MS = 24 * 60 * 60_000;

export interface Retrier {
  /** Runs after any run under way, unless the server has asked us to wait. It never rejects. */
  now: () => Promise<void>;
  /** Runs once a burst of calls has settled. */
  soon: () => void;
  /** Drops the planned runs. A later `now` or `soon` starts afresh. */
  stop: () => void;
}

/** Half of the wait is random, so that phones which failed together do not return together. */
function backoffMs(failures: number): number {
  const longest = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_BACKOFF_MS);
  return (longest * (1 + Math.random())) / 2;
}

/** Runs `work` one at a time, and again with backoff for as long as it throws. */
export function createRetrier(work: () => Promise<void>): Retrier {
  const inTurn = createSerialQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nextRun: Promise<void> | null = null;
  let streak = { failures: 0, mustWait: false };

  function runIn(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      streak.mustWait = false;
      void now();
    }, delayMs);
  }

  async function attempt(own: typeof streak): Promise<void> {
    if (own !== streak) return;
    nextRun = null;
    if (own.mustWait) return;
    clearTimeout(timer);
    try {
      await work();
      own.failures = 0;
    } catch (error) {
      if (own !== streak) return;
      const askedMs = Math.min(refusalOf(error)?.retryAfterMs ?? 0, LONGEST_RETRY_AFTER_MS);
      own.mustWait = askedMs > 0;
      runIn(askedMs + backoffMs(own.failures++));
    }
  }

  function now(): Promise<void> {
    const own = streak;
    return (nextRun ??= inTurn(() => attempt(own)));
  }

  return {
    now,
    soon() {
      if (!streak.mustWait) runIn(SETTLE_MS);
    },
    stop() {
      clearTimeout(timer);
      nextRun = null;
      streak = { failures: 0, mustWait: false };
    },
  };
}
