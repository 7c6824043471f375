import { useEffect, useRef, useState } from 'react';
import type { PassphraseRequest, Progress } from '../services/sync/passphrase';

type Work = (controls: Omit<PassphraseRequest, 'passphrase'>) => Promise<void>;

export interface PassphraseTask {
  /** Null unless the task is running. */
  progress: Progress | null;
  /** Answers false if the student cancelled. */
  run: (work: Work) => Promise<boolean>;
  cancel: () => void;
}

/** Follows the slow work that a passphrase starts. Leaving the screen cancels it. */
export function usePassphraseTask(): PassphraseTask {
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(work: Work): Promise<boolean> {
    running.current = new AbortController();
    const { signal } = running.current;
    setProgress({ step: 'key', percent: 0 });
    try {
      await work({ signal, onProgress: setProgress });
      return true;
    } catch (error) {
      setProgress(null);
      if (signal.aborted) return false;
      throw error;
    }
  }

  return { progress, run, cancel: () => running.current?.abort() };
}
