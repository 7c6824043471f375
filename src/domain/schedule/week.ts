import { addDays, eachDate, minutesOfDay, timeOfMinutes } from '@leeway/protocol/dates';
import type { LocalDate, LocalTime } from '@leeway/protocol/dates';
import type { SpecialDay } from '../../types/records';
import { groupBy } from '../../utils/collections';
import { classesBetween } from './classes';
import type { Schedule, ScheduledClass } from './classes';
import { assignLanes } from './lanes';
import type { InLane } from './lanes';
import { isWithin, semesterRange } from './ranges';
import { specialDaysByDate } from './specialDays';

const USUAL_DAY = { firstHour: 8, endHour: 18 };

export interface WeekDay {
  date: LocalDate;
  isInSemester: boolean;
  special: SpecialDay | undefined;
  classes: InLane<ScheduledClass>[];
}

export interface Week {
  days: WeekDay[];
  /** The usual teaching day, stretched to hold the earliest and the latest class. */
  hours: number[];
}

export function weekFrom(schedule: Schedule, monday: LocalDate): Week {
  const range = { from: monday, until: addDays(monday, 6) };
  const classes = classesBetween(schedule, range.from, range.until);
  const classesOn = groupBy(classes, ({ date }) => date);
  const specialDays = specialDaysByDate(schedule.specialDays, range);

  const starts = classes.map(({ start }) => Math.floor(minutesOfDay(start) / 60));
  const ends = classes.map(({ end }) => Math.ceil(minutesOfDay(end) / 60));
  const firstHour = Math.min(USUAL_DAY.firstHour, ...starts);
  const endHour = Math.max(USUAL_DAY.endHour, ...ends);

  return {
    hours: Array.from({ length: endHour - firstHour }, (_, offset) => firstHour + offset),
    days: eachDate(range).map((date) => ({
      date,
      isInSemester: isWithin(date, semesterRange(schedule.semester)),
      special: specialDays.get(date),
      classes: assignLanes(classesOn.get(date) ?? []),
    })),
  };
}

/** The first time within that hour at which no class is under way, if there is one. */
export function freeStartIn({ classes }: WeekDay, hour: number): LocalTime | null {
  const start = classes.reduce(
    (time, { item }) => (item.start <= time && time < item.end ? item.end : time),
    timeOfMinutes(hour * 60),
  );
  return start < timeOfMinutes((hour + 1) * 60) ? start : null;
}
