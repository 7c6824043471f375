import { useCallback } from 'react';
import { useShowToast } from '../state/toast';
import { messageFor } from '../utils/errors';

export const SAVE_FAILED = 'That could not be saved, so nothing changed. Try again.';

type Attempt = (work: () => Promise<unknown>, failureMessage: string) => Promise<boolean>;

/** Runs work that can fail, tells the student if it does, and answers whether it succeeded. */
export function useAttempt(): Attempt {
  const showToast = useShowToast();
  return useCallback(
    async (work, failureMessage) => {
      try {
        await work();
        return true;
      } catch (error) {
        showToast({ message: messageFor(error, failureMessage), isError: true });
        return false;
      }
    },
    [showToast],
  );
}
