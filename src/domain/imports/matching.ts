import type { ImportedSubject, ImportJob, SubjectChoice } from '../../types/imports';
import type { Subject } from '../../types/records';
import { isFrom, ownSubjectId } from './ownership';
import { receivingIds } from './ticked';

/** "MA 201" and "ma201" are one label. */
function labelsOf({ name, code }: Pick<Subject, 'name' | 'code'>): string[] {
  return [name, code ?? name].map((label) => label.toLowerCase().replace(/[\s-]/g, ''));
}

function studentsSubjects({ imported, timetable }: ImportJob): Subject[] {
  return timetable.subjects.filter((subject) => !isFrom(imported, subject));
}

/** The one subject of the student's with the same name or code, if there is just one. */
export function namesakeOf(job: ImportJob, subject: ImportedSubject): Subject | undefined {
  const labels = labelsOf(subject);
  const alike = studentsSubjects(job).filter((other) =>
    labelsOf(other).some((label) => labels.includes(label)),
  );
  return alike.length === 1 ? alike[0] : undefined;
}

export interface Host {
  id: string;
  name: string;
  isImported: boolean;
}

/** The subjects that an imported one can become part of: the student's, then the import's own. */
export function hostsOf(job: ImportJob, subjects: readonly SubjectChoice[]): Host[] {
  const receiving = receivingIds(subjects);
  return [
    ...studentsSubjects(job).map(({ id, name }) => ({ id, name, isImported: false })),
    ...subjects
      .map(({ portalRef, name }) => ({ id: ownSubjectId(job, portalRef), name, isImported: true }))
      .filter(({ id }) => receiving.has(id)),
  ];
}

/** Sends a subject's classes, and those of any that were merged into it, to `subjectId`. */
export function joinSubject(
  job: ImportJob,
  subjects: readonly SubjectChoice[],
  portalRef: string,
  subjectId: string,
): SubjectChoice[] {
  const ownId = ownSubjectId(job, portalRef);
  return subjects.map((choice) =>
    choice.portalRef === portalRef || choice.subjectId === ownId
      ? { ...choice, subjectId }
      : choice,
  );
}
