import { useShallow } from 'zustand/react/shallow';
import type { RegisterEntry } from '../../domain/attendance/register';
import { highlightsOf } from '../../domain/schedule/highlight';
import type { Highlight } from '../../domain/schedule/highlight';
import { useClockStore } from '../../state/clock';
import { usePreferences } from '../../state/preferences';

/** Renders again when a highlight moves, not on each minute. A cancelled class gets none. */
export function useHighlights(entries: readonly RegisterEntry[]): Map<string, Highlight> {
  const leadMinutes = usePreferences((state) => state.leadMinutes);
  const running = entries.flatMap(({ scheduled, mark }) =>
    scheduled && mark?.status !== 'cancelled' ? scheduled : [],
  );
  return useClockStore(
    useShallow(({ now }) =>
      highlightsOf(
        running.filter(({ date }) => date === now.date),
        now.time,
        leadMinutes,
      ),
    ),
  );
}
