import { weekdayOf } from '@leeway/protocol/dates';
import { recurrenceDates } from '@leeway/protocol/recurrence';
import type { ImportChoices, ImportJob, ImportOrigin } from '../../types/imports';
import type { Change, Session, Slot } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { indexById } from '../../utils/collections';
import { patch } from '../records/changes';
import { isWithin } from '../schedule/ranges';
import { importHolidays } from './holidays';
import { importMarks, marksOfUnreadRegisters } from './marks';
import { indexByRef, ownSubjectId, reconcile, recordsFrom } from './ownership';
import { afterSubjectVanished, importSlots, placeOf } from './slots';
import { importSubjects, subjectsInUse } from './subjects';
import { ticked } from './ticked';

type Records = Omit<Timetable, 'semester'>;
type Classes = Pick<Timetable, 'slots' | 'sessions'>;

/** The ticked subjects' slots and marks, as far as they fall within the semester. */
function incomingClasses(job: ImportJob, choices: ImportChoices): Classes {
  const { dates } = choices;
  const slots = importSlots(
    job,
    ticked(job.imported.slots, choices).filter((slot) => recurrenceDates(slot, dates).length > 0),
  );
  const marks = ticked(job.imported.sessions, choices).filter(({ date }) => isWithin(date, dates));
  return { slots, sessions: importMarks(job, marks, slots) };
}

/** What earlier imports wrote and this one is silent on: a vanished subject, a hidden register. */
function keptHistory(job: ImportJob, choices: ImportChoices, incoming: Classes): Classes {
  const { imported, timetable } = job;
  const decided = indexByRef(choices.subjects);
  const listed = indexByRef(
    [...imported.slots, ...imported.sessions].filter(({ subjectRef }) => decided.has(subjectRef)),
  );
  const unlisted = <T extends Slot | Session>(
    records: readonly T[],
  ): (T & { portalRef: string })[] =>
    recordsFrom(imported, records).filter(({ portalRef }) => !listed.has(portalRef));

  const covered = new Set(
    choices.subjects.flatMap(({ portalRef, subjectId }) => [
      subjectId,
      ownSubjectId(job, portalRef),
    ]),
  );
  const sessions = marksOfUnreadRegisters(job, unlisted(timetable.sessions), incoming.sessions);
  const unreadPlaces = new Set(
    sessions.map((mark) => placeOf({ ...mark, weekday: weekdayOf(mark.date) })),
  );
  for (const slot of incoming.slots) unreadPlaces.delete(placeOf(slot));

  const slots = unlisted(timetable.slots).flatMap((slot) => {
    if (!covered.has(slot.subjectId)) return afterSubjectVanished(job, slot);
    return unreadPlaces.has(placeOf(slot)) ? slot : [];
  });
  return { slots, sessions };
}

/** Makes `wanted` the origin's records in this semester, and touches no other record. */
function replaceRecords(origin: ImportOrigin, timetable: Timetable, wanted: Records): Change[] {
  const stored = recordsFrom(origin, timetable.subjects);
  const parents = new Set([...wanted.slots, ...wanted.sessions].map(({ subjectId }) => subjectId));
  const subjects = indexById([
    ...subjectsInUse(origin, timetable),
    ...stored.filter(({ id }) => parents.has(id)),
    ...wanted.subjects,
  ]);
  return [
    ...reconcile('subject', stored, [...subjects.values()]),
    ...reconcile('slot', recordsFrom(origin, timetable.slots), wanted.slots),
    ...reconcile('session', recordsFrom(origin, timetable.sessions), wanted.sessions),
    ...reconcile('specialDay', recordsFrom(origin, timetable.specialDays), wanted.specialDays),
  ];
}

/** A first or a later import. It is empty when nothing has changed. */
export function planImport(job: ImportJob, choices: ImportChoices): Change[] {
  const { imported, timetable } = job;
  const incoming = incomingClasses(job, choices);
  const history = keptHistory(job, choices, incoming);
  const decided = indexByRef(choices.subjects);
  const vanished = recordsFrom(imported, timetable.subjects).filter(
    ({ portalRef }) => !decided.has(portalRef),
  );
  const changes = replaceRecords(imported, timetable, {
    subjects: [...vanished, ...importSubjects(job, choices.subjects)],
    slots: [...history.slots, ...incoming.slots],
    sessions: [...history.sessions, ...incoming.sessions],
    specialDays: importHolidays(job, choices),
  });

  const { id, startDate, endDate } = timetable.semester;
  const { from, until } = choices.dates;
  const keepsDates = from === startDate && until === endDate;
  return keepsDates
    ? changes
    : [patch('semester', id, { startDate: from, endDate: until }), ...changes];
}

/** Takes a source's records out of a semester. A subject that holds the student's own stays. */
export function planRemoval(origin: ImportOrigin, timetable: Timetable): Change[] {
  return replaceRecords(origin, timetable, {
    subjects: [],
    slots: [],
    sessions: [],
    specialDays: [],
  });
}
