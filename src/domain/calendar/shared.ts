import { dayNumber, localDateSchema, weekdaySchema } from '@leeway/protocol/dates';
import type { DateRange } from '@leeway/protocol/dates';
import { portalImportSchema } from '@leeway/protocol/portal';
import type { PortalSlot } from '@leeway/protocol/portal';
import { recurrenceDates } from '@leeway/protocol/recurrence';
import { rhythmOf } from '@leeway/protocol/slotBuilder';
import * as z from 'zod/mini';
import type { ImportedHoliday } from '../../types/imports';
import type { Timetable } from '../../types/timetable';
import { groupBy } from '../../utils/collections';
import { MAX_SEMESTER_DAYS } from '../records/schemas';
import { classesBetween } from '../schedule/classes';
import type { Schedule } from '../schedule/classes';
import { semesterRange } from '../schedule/ranges';
import { recurrenceOf, slotDatesIn } from '../schedule/slotDates';
import { specialDaysByDate } from '../schedule/specialDays';
import { runsOf } from './terms';

const range = { from: localDateSchema, until: localDateSchema };

function fitsASemester({ from, until }: DateRange): boolean {
  return dayNumber(until) - dayNumber(from) <= MAX_SEMESTER_DAYS;
}

const sharedTimetableSchema = z
  .object({
    ...range,
    name: z.string(),
    subjects: z.array(
      z.object({
        portalRef: z.string(),
        name: z.string(),
        code: z.nullable(z.string()),
        color: z.string(),
        credits: z.nullable(z.number()),
      }),
    ),
    slots: portalImportSchema.shape.slots,
    holidays: z.array(
      z.object({
        ...range,
        portalRef: z.string(),
        label: z.string(),
        followsWeekday: z.nullable(weekdaySchema),
      }),
    ),
  })
  .check(z.refine((shared) => [shared, ...shared.slots].every(fitsASemester)));

/** All that a classmate gets of a semester. It has no place for marks, targets or grades. */
export type SharedTimetable = z.infer<typeof sharedTimetableSchema>;

export function parseShared(json: string): SharedTimetable | null {
  try {
    return sharedTimetableSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** A class that two sources both list is shared once. */
function sharedSlots(schedule: Schedule): PortalSlot[] {
  const term = semesterRange(schedule.semester);
  const classesOf = groupBy(
    classesBetween(schedule, term.from, term.until),
    ({ slotId }) => slotId,
  );
  const datesOf = slotDatesIn(schedule);

  return schedule.slots.flatMap((slot) => {
    const { id, subjectId, start, end, kind, units } = slot;
    const classes = classesOf.get(id) ?? [];
    const details = { subjectRef: subjectId, start, end, kind, units };
    return [...groupBy(classes, ({ room }) => room)].flatMap(([room, inRoom], index) => {
      const own = new Set(inRoom.map(({ date }) => date));
      const skipDates = [
        ...slot.skipDates,
        ...datesOf(slot).filter((date) => !own.has(date)),
      ].sort();
      const rule = { ...recurrenceOf(slot, schedule.semester), skipDates };
      // An import drops a slot with no date of its own, though it may run on swapped days.
      return recurrenceDates(rule, term).length > 0
        ? { ...details, ...rule, room, portalRef: `${id}-${index}` }
        : [...own].map((date) => ({
            ...details,
            ...rhythmOf([date]),
            room,
            portalRef: `${id}-${date}`,
          }));
    });
  });
}

/** Cut so that none overlap, since which one wins depends on ids that an import does not keep. */
function sharedHolidays({ semester, specialDays }: Schedule): Omit<ImportedHoliday, 'suggested'>[] {
  const governed = groupBy(
    specialDaysByDate(specialDays, semesterRange(semester)),
    ([, day]) => day,
  );
  return [...governed].flatMap(([{ id, label, followsWeekday }, dates]) =>
    runsOf(
      dates.map(([date]) => dayNumber(date)),
      1,
    ).map((run) => ({
      ...run,
      portalRef: `${id}-${run.from}-${run.until}`,
      label,
      followsWeekday,
    })),
  );
}

export function sharedOf(timetable: Omit<Timetable, 'sessions'>): SharedTimetable {
  return {
    ...semesterRange(timetable.semester),
    name: timetable.semester.name,
    subjects: timetable.subjects.map(({ id, name, code, color, credits }) => ({
      portalRef: id,
      name,
      code,
      color,
      credits,
    })),
    slots: sharedSlots(timetable),
    holidays: sharedHolidays(timetable),
  };
}
