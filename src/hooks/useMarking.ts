import { useMemo } from 'react';
import { planClear, planMark } from '../domain/attendance/marking';
import type { Mark } from '../domain/attendance/marking';
import type { RegisterEntry } from '../domain/attendance/register';
import { useToday } from '../state/clock';
import type { ExcusedPolicy } from '../types/records';
import { plural } from '../utils/format';
import { useDevice } from './useDevice';
import { useExcusedPolicy } from './useExcusedPolicy';
import { useSave } from './useSave';

/** Each call answers whether it saved, and offers one Undo. */
interface Marking {
  /** The first excused mark asks how such classes count, unless `policy` brings the answer. */
  mark: (entries: readonly RegisterEntry[], mark: Mark, policy?: ExcusedPolicy) => Promise<boolean>;
  clear: (entry: RegisterEntry) => Promise<boolean>;
}

function doneMessage(entries: readonly RegisterEntry[], { status }: Mark): string {
  return entries.length === 1
    ? `Marked ${status}`
    : `Marked ${plural(entries.length, 'class')} ${status}`;
}

export function useMarking(): Marking {
  const save = useSave();
  const today = useToday();
  const { hapticTap } = useDevice();
  const { askOnFirstUse, planPolicy } = useExcusedPolicy();

  return useMemo(
    () => ({
      async mark(entries, mark, policy) {
        const answer = policy ? planPolicy(policy) : await askOnFirstUse(mark.status);
        if (!answer) return false;
        hapticTap();
        const marks = entries.flatMap((entry) => planMark(entry, mark, today));
        return save([...answer, ...marks], doneMessage(entries, mark));
      },
      clear: (entry) => save(planClear(entry), 'Mark cleared'),
    }),
    [save, today, hapticTap, askOnFirstUse, planPolicy],
  );
}
