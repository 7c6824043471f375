import type { ExcusedPolicy, MarkStatus } from '../../types/records';
import { sumBy } from '../../utils/collections';
import type { RegisterEntry } from './register';
import { addTallies, NOTHING_HELD } from './tally';
import type { Tally } from './tally';

/** What one class adds to its subject's figure. */
export function tallyOfEntry(
  { mark, units, inOpeningCount }: RegisterEntry,
  excusedPolicy: ExcusedPolicy | null,
): Tally {
  if (mark === null || inOpeningCount) return NOTHING_HELD;
  const countsAs = mark.status === 'excused' ? excusedPolicy : mark.status;
  if (countsAs === 'missed') return { attended: 0, held: units };
  if (countsAs !== 'attended') return NOTHING_HELD;

  const { earned, of } = mark.share ?? { earned: 1, of: 1 };
  return { attended: units * earned, held: units * of, parts: of };
}

export function tallyOfEntries(
  entries: readonly RegisterEntry[],
  excusedPolicy: ExcusedPolicy | null,
): Tally {
  return entries.reduce(
    (total, entry) => addTallies(total, tallyOfEntry(entry, excusedPolicy)),
    NOTHING_HELD,
  );
}

export function unitsOf(entries: readonly RegisterEntry[]): number {
  return sumBy(entries, ({ units }) => units);
}

/** The classes with this mark since counting began. */
export function markedAs(entries: readonly RegisterEntry[], status: MarkStatus): RegisterEntry[] {
  return entries.filter(({ mark, inOpeningCount }) => mark?.status === status && !inOpeningCount);
}
