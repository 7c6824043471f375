import { useCallback } from 'react';
import { useRecordsStore } from '../state/records';
import { useShowToast, useToastStore } from '../state/toast';
import type { Change } from '../types/records';
import { SAVE_FAILED, useAttempt } from './useAttempt';

/** Answers whether the changes were saved. With `doneMessage`, a toast says so and offers Undo. */
export type Save = (changes: readonly Change[], doneMessage?: string) => Promise<boolean>;

export function useSave(): Save {
  const commit = useRecordsStore((state) => state.commit);
  const attempt = useAttempt();
  const showToast = useShowToast();
  const dismissToast = useToastStore((state) => state.dismiss);

  return useCallback(
    (changes, doneMessage) =>
      attempt(async () => {
        const undo = await commit(changes);
        // An Undo that still shows would be taken for this change's.
        dismissToast();
        if (!doneMessage || undo.length === 0) return;
        const run = (): Promise<boolean> =>
          attempt(() => commit(undo), 'That could not be undone.');
        showToast({ message: doneMessage, action: { label: 'Undo', run } });
      }, SAVE_FAILED),
    [attempt, commit, showToast, dismissToast],
  );
}
