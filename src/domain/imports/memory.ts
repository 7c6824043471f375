import type { LocalDate } from '@leeway/protocol/dates';
import type { ImportChoices, ImportJob, ImportMemory } from '../../types/imports';
import type { Semester } from '../../types/records';
import { currentSemester } from '../records/semesters';
import { indexByRef } from './ownership';
import { hasClassesIn } from './semesterFit';

export function memoryOf({ memory, timetable }: ImportJob): ImportMemory | null {
  return memory?.semesterId === timetable.semester.id ? memory : null;
}

/** What to keep, once the plan is saved, for this source's next import. */
export function rememberImport(job: ImportJob, choices: ImportChoices): ImportMemory {
  const { subjects, slots, holidays } = job.imported;
  const chosen = indexByRef(choices.subjects);
  const isInSemester = hasClassesIn(job, choices.dates);
  const decided = subjects.flatMap(({ portalRef, name, code }) => {
    const choice = chosen.get(portalRef);
    // Another semester's subject is unticked here, but the student has not turned it down.
    return choice && (choice.included || isInSemester(portalRef)) ? { ...choice, name, code } : [];
  });
  return {
    semesterId: job.timetable.semester.id,
    subjects: [...indexByRef([...(memoryOf(job)?.subjects ?? []), ...decided]).values()],
    slots: slots.map(({ portalRef, units }) => ({ portalRef, units })),
    leftOutSlotRefs: choices.leftOutSlotRefs,
    offeredHolidayRefs: holidays.map(({ portalRef }) => portalRef),
  };
}

/**
 * A link stays with its semester until that has ended and a later one is current. It then moves
 * there, and remembers only which subjects the student left out.
 */
export function followStudent(
  memory: ImportMemory,
  semesters: readonly Semester[],
  today: LocalDate,
): ImportMemory {
  const own = semesters.find(({ id }) => id === memory.semesterId);
  const current = currentSemester(semesters);
  if (!own || !current || today <= own.endDate || current.startDate <= own.startDate) return memory;
  return {
    ...memory,
    semesterId: current.id,
    subjects: memory.subjects.filter(({ included }) => !included),
  };
}
