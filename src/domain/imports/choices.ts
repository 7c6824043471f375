import type { DateRange } from '@leeway/protocol/dates';
import type { ImportChoices, ImportedSlot, ImportJob, SubjectChoice } from '../../types/imports';
import { groupBy, indexById } from '../../utils/collections';
import { semesterRange } from '../schedule/ranges';
import { namesakeOf } from './matching';
import { memoryOf } from './memory';
import { indexByRef, ownSubjectId, recordsFrom } from './ownership';
import { hasClassesIn, offerDates, roomToGrow } from './semesterFit';

/** Where earlier imports put each subject, as far as the records show. A new phone has no more. */
function homesInRecords({ imported, timetable }: ImportJob): Map<string, string> {
  const stored = indexByRef(recordsFrom(imported, [...timetable.slots, ...timetable.sessions]));
  const homes = new Map<string, string>();
  for (const { portalRef, subjectRef } of [...imported.slots, ...imported.sessions]) {
    const record = stored.get(portalRef);
    if (record) homes.set(subjectRef, record.subjectId);
  }
  return homes;
}

/** A subject seen for the first time is ticked, unless all its classes fall outside `reach`. */
function subjectChoices(job: ImportJob, reach: DateRange): SubjectChoice[] {
  const subjects = indexById(job.timetable.subjects);
  const remembered = indexByRef(memoryOf(job)?.subjects);
  const homes = homesInRecords(job);
  const isInReach = hasClassesIn(job, reach);

  return job.imported.subjects.map((subject) => {
    const { portalRef, suggested = true } = subject;
    const ownId = ownSubjectId(job, portalRef);
    const last = remembered.get(portalRef);
    const home = [homes.get(portalRef), last?.subjectId, ownId].find(
      (id) => id && subjects.has(id),
    );
    const storedName = subjects.get(ownId)?.name;
    // One that was imported and has no subject now was deleted by the student.
    const isWanted = last ? last.included && home !== undefined : suggested && isInReach(portalRef);
    return {
      portalRef,
      included: homes.has(portalRef) || isWanted,
      name: storedName === undefined || storedName === last?.name ? subject.name : storedName,
      subjectId: home ?? namesakeOf(job, subject)?.id ?? ownId,
    };
  });
}

function groupOf({ subjectRef, group }: ImportedSlot): string {
  return JSON.stringify([subjectRef, group]);
}

/** A new slot follows its group: it is left out if all the known slots of that group are. */
function slotChoices(job: ImportJob): string[] {
  const memory = memoryOf(job);
  const stored = recordsFrom(job.imported, job.timetable.slots);
  const known = indexByRef([...(memory?.slots ?? []), ...stored]);
  const leftOut = new Set(memory?.leftOutSlotRefs);
  const isKnown = ({ portalRef }: ImportedSlot): boolean => known.has(portalRef);
  const wasLeftOut = ({ portalRef }: ImportedSlot): boolean => leftOut.has(portalRef);
  const groups = groupBy(
    job.imported.slots.filter((slot) => slot.group && isKnown(slot)),
    groupOf,
  );

  return job.imported.slots
    .filter((slot) =>
      isKnown(slot)
        ? wasLeftOut(slot)
        : slot.suggested === false || groups.get(groupOf(slot))?.every(wasLeftOut),
    )
    .map(({ portalRef }) => portalRef);
}

function holidayChoices(job: ImportJob): string[] {
  const stored = indexByRef(recordsFrom(job.imported, job.timetable.specialDays));
  const offered = new Set(memoryOf(job)?.offeredHolidayRefs);
  return job.imported.holidays
    .filter(
      ({ portalRef, suggested }) => stored.has(portalRef) || (suggested && !offered.has(portalRef)),
    )
    .map(({ portalRef }) => portalRef);
}

/** What the preview opens with: the last choices, and semester dates that hide no class. */
export function suggestChoices(job: ImportJob): ImportChoices {
  const ticks = {
    subjects: subjectChoices(job, roomToGrow(job)),
    leftOutSlotRefs: slotChoices(job),
  };
  const offer = offerDates(job, ticks);
  const dates = offer?.needed ? offer.dates : semesterRange(job.timetable.semester);
  return { ...ticks, holidayRefs: holidayChoices(job), dates };
}

/** The choices for a refresh, which has no preview and so never moves the semester's dates. */
export function refreshChoices(job: ImportJob): ImportChoices {
  const dates = semesterRange(job.timetable.semester);
  const known = indexByRef(memoryOf(job)?.subjects);
  const takesNewSubjects = job.today <= dates.until;
  // A new subject that is passed over gets no choice, so it is still new at the next import.
  const subjects = subjectChoices(job, dates).filter(
    ({ portalRef, included }) => known.has(portalRef) || (included && takesNewSubjects),
  );
  return { subjects, leftOutSlotRefs: slotChoices(job), holidayRefs: holidayChoices(job), dates };
}
