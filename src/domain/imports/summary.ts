import type { DateRange } from '@leeway/protocol/dates';
import { recurrenceDates } from '@leeway/protocol/recurrence';
import type { ImportChoices, ImportJob } from '../../types/imports';
import { sumBy } from '../../utils/collections';
import { isWithin } from '../schedule/ranges';
import { slotDatesIn } from '../schedule/slotDates';
import { importHolidays } from './holidays';
import { roomToGrow } from './semesterFit';
import { receivingIds, ticked } from './ticked';

export interface ImportSummary {
  subjects: number;
  /** Those that will show, so none that a holiday takes away. */
  classes: number;
  marks: number;
  /** Classes that only the semester's dates keep out. */
  outsideDates: number;
  /** Classes that belong to an earlier or a later semester of the student's. */
  inOtherSemesters: number;
}

export function summariseImport(job: ImportJob, choices: ImportChoices): ImportSummary {
  const { subjects, dates } = choices;
  const slots = ticked(job.imported.slots, choices);
  const sessions = ticked(job.imported.sessions, choices);
  const classesIn = (range?: DateRange): number =>
    sumBy(slots, (slot) => recurrenceDates(slot, range).length);
  const { semester, specialDays } = job.timetable;
  const shownDates = slotDatesIn({
    semester: { ...semester, startDate: dates.from, endDate: dates.until },
    specialDays: [
      ...specialDays.filter(({ sourceId }) => sourceId !== job.imported.sourceId),
      ...importHolidays(job, choices),
    ],
  });
  const inReach = classesIn(roomToGrow(job));
  const marks = sessions.filter(({ date }) => isWithin(date, dates)).length;
  return {
    subjects: receivingIds(subjects).size,
    classes: sumBy(slots, (slot) => shownDates(slot).length),
    marks,
    outsideDates: inReach - classesIn(dates),
    inOtherSemesters: classesIn() - inReach,
  };
}
