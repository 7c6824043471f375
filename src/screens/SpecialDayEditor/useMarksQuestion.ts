import { planClear } from '../../domain/attendance/marking';
import { markedClassesUnder } from '../../domain/attendance/overtaken';
import { useDialogs } from '../../state/dialog';
import { useTimetable } from '../../state/records';
import type { Change, SpecialDay } from '../../types/records';
import { plural } from '../../utils/format';

/** Asks what becomes of the marks of classes that a day takes away. Undefined is Cancel. */
export function useMarksQuestion(): (day: SpecialDay) => Promise<Change[] | undefined> {
  const timetable = useTimetable();
  const { choose } = useDialogs();

  return async (day) => {
    const marked = markedClassesUnder(timetable, day);
    if (marked.length === 0) return [];
    return choose({
      title: `This takes away ${plural(marked.length, 'marked class')}`,
      options: [
        { value: marked.flatMap(planClear), label: 'Clear the marks', detail: 'Nothing was held' },
        { value: [], label: 'Keep the marks', detail: 'They go on counting' },
      ],
    });
  };
}
