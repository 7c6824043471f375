import type { ImportJob, ImportOrigin, SubjectChoice } from '../../types/imports';
import type { Subject } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { indexById } from '../../utils/collections';
import { newSubject } from '../schedule/builders';
import { memoryOf } from './memory';
import { indexByRef, isFrom, ownSubjectId, provenanceOf, recordsFrom } from './ownership';
import { receivingIds } from './ticked';

/** The records for the imported subjects that receive classes. What the student edited is kept. */
export function importSubjects(job: ImportJob, choices: readonly SubjectChoice[]): Subject[] {
  const { imported, timetable } = job;
  const receiving = receivingIds(choices);
  const chosen = indexByRef(choices);
  const remembered = indexByRef(memoryOf(job)?.subjects);
  const all = indexById(timetable.subjects);

  return imported.subjects.flatMap(({ registers, suggested, ...subject }) => {
    const { portalRef } = subject;
    const id = ownSubjectId(job, portalRef);
    if (!receiving.has(id)) return [];

    const fields = {
      ...subject,
      ...provenanceOf(imported, portalRef),
      id,
      semesterId: timetable.semester.id,
    };
    const record = all.get(id) ?? newSubject(fields, [...all.values()]);
    all.set(id, record);
    return {
      ...record,
      name: (chosen.get(portalRef) ?? subject).name,
      code: record.code === remembered.get(portalRef)?.code ? subject.code : record.code,
    };
  });
}

/** Deleting one of these imported subjects would take the student's own records with it. */
export function subjectsInUse(
  origin: ImportOrigin,
  { subjects, slots, sessions }: Timetable,
): Subject[] {
  const parents = new Set(
    [...slots, ...sessions]
      .filter((record) => !isFrom(origin, record))
      .map(({ subjectId }) => subjectId),
  );
  return recordsFrom(origin, subjects).filter(
    ({ id, opening }) => parents.has(id) || opening !== null,
  );
}
