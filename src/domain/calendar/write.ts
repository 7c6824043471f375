import { addDays, dayNumber } from '@leeway/protocol/dates';
import type { LocalDate, LocalTime } from '@leeway/protocol/dates';
import { buildSlots } from '@leeway/protocol/slotBuilder';
import type { BuiltSlot } from '@leeway/protocol/slotBuilder';
import ICAL from 'ical.js';
import type { Timetable } from '../../types/timetable';
import { WEEKDAY_NAMES } from '../../utils/format';
import { indexByRef } from '../imports/ownership';
import { newSemester } from '../records/semesters';
import { newSpecialDay } from '../schedule/builders';
import { slotDatesIn } from '../schedule/slotDates';
import { zoneDefinition } from './ical/zoneDefinition';
import type { Component, Property } from './ical/zoneDefinition';
import { sharedOf } from './shared';
import type { SharedTimetable } from './shared';
import { knownOffsetsOf } from './zones';

interface WriteOptions {
  zone: string;
  now: Date;
}

/** Control characters could end a line early, and so start a property of their own. */
function textProperties(values: Record<string, string>): Property[] {
  return Object.entries(values)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => [
      name,
      {},
      'text',
      value.replace(/[^\n -~\u00a0-\u2027\u202a-\uffff]/g, ' '),
    ]);
}

function timesOf(
  { from, until, start, end, everyWeeks, skipDates }: BuiltSlot,
  zone: string,
): Property[] {
  const at = (name: string, date: LocalDate, time: LocalTime): Property => [
    name,
    { tzid: zone },
    'date-time',
    `${date}T${time}:00`,
  ];
  const count = (dayNumber(until) - dayNumber(from)) / (7 * everyWeeks) + 1;
  const rule: Property = ['rrule', {}, 'recur', { freq: 'WEEKLY', interval: everyWeeks, count }];
  return [
    at('dtstart', from, start),
    at('dtend', from, end),
    ...(count > 1 ? [rule] : []),
    ...skipDates.map((date) => at('exdate', date, start)),
  ];
}

/** A series for each slot, and one more for each other weekday that a swapped day puts it on. */
function classEvents(shared: SharedTimetable, zone: string): Property[][] {
  const subjects = indexByRef(shared.subjects);
  const datesOf = slotDatesIn({
    semester: newSemester(
      { id: '', name: shared.name, startDate: shared.from, endDate: shared.until },
      [],
    ),
    specialDays: shared.holidays.map((day) =>
      newSpecialDay({ ...day, id: day.portalRef, semesterId: '' }),
    ),
  });

  return shared.slots.flatMap((slot) => {
    const { name = '', code } = subjects.get(slot.subjectRef) ?? {};
    const summary = slot.kind === 'lecture' ? name : `${name} (${slot.kind})`;
    return buildSlots(datesOf(slot).map((date) => ({ ...slot, date }))).map((series) => [
      ...textProperties({
        uid: `${slot.portalRef}-${series.weekday}@leeway`,
        summary,
        location: slot.room,
        description: code ? `Code: ${code}` : '',
      }),
      ...timesOf(series, zone),
    ]);
  });
}

function specialDayTitle({ label, followsWeekday }: SharedTimetable['holidays'][number]): string {
  if (!followsWeekday) return label || 'Holiday';
  const swap = `${WEEKDAY_NAMES[followsWeekday]}’s timetable`;
  return label ? `${label}: ${swap}` : swap;
}

function holidayEvents({ holidays }: SharedTimetable): Property[][] {
  return holidays.map((day) => [
    ...textProperties({
      uid: `${day.portalRef}@leeway`,
      summary: specialDayTitle(day),
      transp: 'TRANSPARENT',
    }),
    ['dtstart', {}, 'date', day.from],
    ['dtend', {}, 'date', addDays(day.until, 1)],
  ]);
}

export function writeShared(shared: SharedTimetable, { zone, now }: WriteOptions): string {
  const stamp: Property = ['dtstamp', {}, 'date-time', `${now.toISOString().slice(0, 19)}Z`];
  const events = [...classEvents(shared, zone), ...holidayEvents(shared)];
  const covered = { from: addDays(shared.from, -1), until: addDays(shared.until, 1) };
  const calendar: Component = [
    'vcalendar',
    textProperties({
      version: '2.0',
      prodid: '-//Leeway//Timetable//EN',
      'x-wr-calname': shared.name,
      'x-leeway': JSON.stringify(shared),
    }),
    [
      zoneDefinition(zone, knownOffsetsOf(zone), covered),
      ...events.map((properties): Component => ['vevent', [stamp, ...properties], []]),
    ],
  ];
  return ICAL.stringify(calendar);
}

/** A semester as an iCalendar file, for a calendar app or for a classmate's Leeway. */
export function writeCalendar(timetable: Timetable, options: WriteOptions): string {
  return writeShared(sharedOf(timetable), options);
}
