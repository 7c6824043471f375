import { dayNumber, eachDate } from '@leeway/protocol/dates';
import type { DateRange } from '@leeway/protocol/dates';
import type { CalendarContents } from '../../types/calendar';
import type { ImportedHoliday } from '../../types/imports';
import { compareText, groupBy } from '../../utils/collections';
import { sharedRange } from '../schedule/ranges';
import { linesOf } from './naming/fields';
import { saysHoliday } from './naming/vocabulary';
import { runsOf } from './terms';

export interface HolidayOffer {
  holidays: ImportedHoliday[];
  /** All-day events that are not offered, because every one of their days has a class. */
  withClasses: number;
}

/** All-day events as holidays, without the days that have a class: a holiday would hide it. */
export function offerHolidays(
  { allDay, classes }: CalendarContents,
  range: DateRange,
): HolidayOffer {
  const taught = new Set(classes.map(({ date }) => date));
  const events = allDay.map((event) => ({
    label: linesOf(event.title)[0] ?? '',
    isHoliday: [event.title, event.categories, event.description].some(saysHoliday),
    days: eachDate(sharedRange(event, range))
      .filter((date) => !taught.has(date))
      .map(dayNumber),
  }));

  const holidays = [...groupBy(events, ({ label }) => label)].flatMap(([label, alike]) =>
    runsOf(
      alike.flatMap(({ days }) => days),
      1,
    ).map((run) => ({
      ...run,
      portalRef: [run.from, run.until, label].join(),
      label,
      followsWeekday: null,
      suggested: alike.some(({ isHoliday }) => isHoliday),
    })),
  );
  return {
    holidays: holidays.sort((a, b) => compareText(a.from, b.from)),
    withClasses: events.filter(({ days }) => days.length === 0).length,
  };
}
