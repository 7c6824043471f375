import { namesakeOf, planMerge } from '../../domain/schedule/subjectMerge';
import { useDialogs } from '../../state/dialog';
import { useTimetable } from '../../state/records';
import type { Change, Subject } from '../../types/records';

/** Asks whether two subjects of one name are one. Null keeps both, and undefined is Cancel. */
export function useMergeOffer(): (edited: Subject) => Promise<Change[] | null | undefined> {
  const timetable = useTimetable();
  const { choose } = useDialogs();

  return async (edited) => {
    const namesake = namesakeOf(timetable.subjects, edited);
    const merge = namesake && planMerge(timetable, edited, namesake);
    if (!merge) return null;
    return choose({
      title: `You already have ${namesake.name}`,
      options: [
        { value: merge, label: 'Merge the two', detail: 'These slots and marks move to it' },
        { value: null, label: 'Keep both' },
      ],
    });
  };
}
