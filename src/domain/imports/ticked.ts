import type { ImportChoices, SubjectChoice } from '../../types/imports';
import { indexByRef } from './ownership';

export type Ticks = Pick<ImportChoices, 'subjects' | 'leftOutSlotRefs'>;

/** An imported slot or mark, and the subject that it goes to. */
export type Placed<T> = T & { subjectId: string };

/** Those slots or marks that the student has not left out. */
export function ticked<T extends { portalRef: string; subjectRef: string }>(
  items: readonly T[],
  { subjects, leftOutSlotRefs }: Ticks,
): Placed<T>[] {
  const chosen = indexByRef(subjects);
  const leftOut = new Set(leftOutSlotRefs);
  return items.flatMap((item) => {
    const choice = chosen.get(item.subjectRef);
    if (!choice?.included || leftOut.has(item.portalRef)) return [];
    return { ...item, subjectId: choice.subjectId };
  });
}

/** The ids of the subjects that the ticked ones go to. */
export function receivingIds(subjects: readonly SubjectChoice[]): Set<string> {
  return new Set(subjects.filter(({ included }) => included).map(({ subjectId }) => subjectId));
}
