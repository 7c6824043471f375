import { readCalendar } from '../../../src/domain/calendar/read';
import { anEvent, calendarOf } from '../../support/calendars';

export const BERLIN = { zone: 'Europe/Berlin', from: '2026-10-12', until: '2026-11-15' };
export const MONDAY_AT_9 = 'TZID=Europe/Berlin:20261012T090000';

export const read = (events, header?) => readCalendar(calendarOf(events, header), BERLIN);
export const starts = (events, header?) =>
  read(events, header).classes.map(({ date, start }) => `${date.slice(5)} ${start}`);
export const daysOf = (...lines) =>
  read([anEvent('Optics', MONDAY_AT_9, ...lines)])
    .classes.map(({ date }) => date.slice(5))
    .join(' ');
