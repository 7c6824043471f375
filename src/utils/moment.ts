import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Moment } from '../types/timetable';

/** What the phone's own calendar and clock read at an instant. */
export function momentOf(instant: Date): Moment {
  return { date: lightFormat(instant, 'yyyy-MM-dd'), time: lightFormat(instant, 'HH:mm') };
}

export function instantOf({ date, time }: Moment): Date {
  return parseISO(`${date}T${time}`);
}
