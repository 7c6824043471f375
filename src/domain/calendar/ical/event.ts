import ICAL from 'ical.js';
import type { EventText } from '../../../types/calendar';
import { FLOATING, isoOf } from './clocks';
import type { Clocks, ToLocal } from './clocks';
import { componentOf, textOf } from './file';
import { roomOf } from '../naming/room';
import { saysCancelled } from '../naming/vocabulary';
import { DAY, MS_PER_MINUTE } from '../zones';
import type { Minutes } from '../zones';

/** A date or a time as the file writes it. */
export interface Stamp {
  wall: Minutes;
  isDate: boolean;
  toLocal: ToLocal;
  /** Of an RDATE that is a period. */
  length?: Minutes;
}

export interface CalendarEvent {
  text: EventText;
  uid: string;
  sequence: number;
  isCancelled: boolean;
  isAllDay: boolean;
  start: Stamp;
  length: Minutes;
  rules: { rule: ICAL.Recur; until: Stamp | null }[];
  added: Stamp[];
  excluded: Stamp[];
  /** The occurrence of its series that this event stands in for. */
  replaces: Stamp | null;
  replacesLaterOnes: boolean;
}

const EVENT_LINES =
  /^(UID|SEQUENCE|STATUS|SUMMARY|LOCATION|DESCRIPTION|CATEGORIES|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID)(;[^:\n]*)?:.+/gim;
const ALARM = /^BEGIN:VALARM[^]*?(^END:VALARM|$(?![^]))/gim;
/** Dates and rules hold no spaces, but an editor can leave one where a line was folded. */
const SPACELESS_VALUE = /^((?:DTSTART|DTEND|RRULE|RDATE|EXDATE|RECURRENCE-ID).*:)(.*)$/gim;
const STAMP = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d):\d*(Z)?|T::)?$/;

const DEFAULT_LENGTH: Minutes = 60;
const MAX_TEXT_LENGTH = 1000;

export function localOf({ wall, toLocal }: Stamp): Minutes {
  return toLocal(wall);
}

/** Reads ical.js's text for a time. Its own time type ignores a zone that the file leaves undefined. */
function stampOf(value: string, clocks: Clocks, toLocal: ToLocal): Stamp {
  const [, date = '', time, utc] = STAMP.exec(value) ?? [];
  const wall = Date.parse(`${date}T${time ?? '00:00'}Z`) / MS_PER_MINUTE;
  if (!isoOf(time === '24:00' ? wall - 1 : wall).startsWith(date)) {
    throw new RangeError(`No such date: ${value}`);
  }
  return { wall, isDate: !time, toLocal: utc ? clocks('UTC') : toLocal };
}

function periodOf([from = '', to]: string[], read: (value: string) => Stamp): Stamp {
  const start = read(from);
  if (!to) return start;
  const isDuration = ICAL.Duration.isValueString(to);
  return { ...start, length: isDuration ? minutesIn(to) : read(to).wall - start.wall };
}

function minutesIn(duration: string): Minutes {
  return Math.floor(ICAL.Duration.fromString(duration).toSeconds() / 60);
}

/** A time with no zone of its own is read on `inherited`. */
function stampsOf(
  event: ICAL.Component,
  name: string,
  clocks: Clocks,
  inherited: ToLocal,
): Stamp[] {
  return event.getAllProperties(name).flatMap((property) => {
    const zoneId = property.getFirstParameter('tzid');
    const toLocal = zoneId ? clocks(zoneId) : inherited;
    const values = (property.toJSON() as (string | string[])[])
      .slice(3)
      .filter((value) => /\d/.test(String(value)));
    return values.map((value) =>
      periodOf([value].flat(), (text) => stampOf(text, clocks, toLocal)),
    );
  });
}

function rulesOf(event: ICAL.Component, clocks: Clocks, start: Stamp): CalendarEvent['rules'] {
  // A series in floating time ends in floating time, whatever its UNTIL claims.
  const untilClocks = start.toLocal === FLOATING ? () => FLOATING : clocks;
  return event.getAllProperties('rrule').map((property) => {
    const rule = property.getFirstValue() as ICAL.Recur;
    const [, , , { until }] = property.toJSON() as [string, object, string, { until?: string }];
    return { rule, until: until ? stampOf(until, untilClocks, start.toLocal) : null };
  });
}

function eventTextOf(event: ICAL.Component): EventText {
  const read = (name: string): string => textOf(event, name).slice(0, MAX_TEXT_LENGTH);
  const title = read('summary');
  const description = read('description').replace(/<br ?\/?>/gi, '\n');
  const room = roomOf({ title, description, location: read('location') });
  return { title, description, room, categories: read('categories') };
}

/** Throws if the event is damaged. */
export function parseEvent(source: string, clocks: Clocks, isOwnExport: boolean): CalendarEvent {
  const lines = source
    .replace(ALARM, '')
    .replace(SPACELESS_VALUE, (_, name: string, value: string) => name + value.replace(/\s/g, ''));
  const event = componentOf(lines, EVENT_LINES);
  const [written] = stampsOf(event, 'dtstart', clocks, FLOATING);
  if (!written) throw new RangeError('The event has no start.');

  const [end] = stampsOf(event, 'dtend', clocks, written.toLocal);
  const length = end
    ? localOf(end) - localOf(written)
    : minutesIn(textOf(event, 'duration') || 'PT0S');
  const isAllDay = written.isDate || (length >= DAY && localOf(written) % DAY === 0);
  const start = written.isDate ? { ...written, toLocal: FLOATING } : written;
  const text = eventTextOf(event);
  const range = event.getFirstProperty('recurrence-id')?.getFirstParameter('range');
  return {
    text,
    uid: textOf(event, 'uid'),
    sequence: Number(textOf(event, 'sequence')),
    isCancelled:
      /^cancel/i.test(textOf(event, 'status')) || (!isOwnExport && saysCancelled(text.title)),
    isAllDay,
    start,
    length: length > 0 ? length : DEFAULT_LENGTH,
    rules: rulesOf(event, clocks, start),
    added: stampsOf(event, 'rdate', clocks, start.toLocal),
    excluded: stampsOf(event, 'exdate', clocks, start.toLocal),
    replaces: stampsOf(event, 'recurrence-id', clocks, start.toLocal)[0] ?? null,
    replacesLaterOnes: range?.toUpperCase() === 'THISANDFUTURE',
  };
}
