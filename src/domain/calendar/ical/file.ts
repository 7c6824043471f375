import ICAL from 'ical.js';
import type { CalendarHeader } from '../../../types/calendar';
import { StudentError } from '../../../utils/errors';
import { MAX_CALENDAR_BYTES, MAX_CLASSES, tooLargeError, tooManyClassesError } from '../limits';
import { placeZoneIn } from '../zones';

/** Events stay as text, to be parsed one by one: a damaged event then costs only itself. */
export interface CalendarFile {
  header: CalendarHeader;
  zones: ICAL.Timezone[];
  events: string[];
}

const HEADER_LINES = /^(X-WR-CALNAME|X-WR-TIMEZONE|X-LEEWAY)[;:].+/gim;

/** Parses the lines of `text` that match `wanted`. Flaws in the others then do no harm. */
export function componentOf(text: string, wanted: RegExp): ICAL.Component {
  const lines = text.match(wanted) ?? [];
  return new ICAL.Component([
    'vevent',
    lines.map((line) => ICAL.parse.property(line.trim()) as unknown),
    [],
  ]);
}

export function textOf(component: ICAL.Component, name: string): string {
  return component.getFirstProperty(name)?.getValues().join(', ').trim() ?? '';
}

function headerOf(text: string, zoneInUse = ''): CalendarHeader {
  // ical.js unescapes a property that it does not know only when told that it is text.
  const header = componentOf(
    text.replace(/^X-WR-CALNAME:/im, 'X-WR-CALNAME;VALUE=TEXT:'),
    HEADER_LINES,
  );
  return {
    name: textOf(header, 'x-wr-calname'),
    homeZone: placeZoneIn(zoneInUse) ?? placeZoneIn(textOf(header, 'x-wr-timezone')),
    extras: textOf(header, 'x-leeway'),
  };
}

function zoneOf(block: string): ICAL.Timezone[] {
  try {
    return [new ICAL.Timezone(ICAL.Component.fromString(block))];
  } catch {
    return [];
  }
}

export function splitCalendar(text: string): CalendarFile {
  if (text.length > MAX_CALENDAR_BYTES) throw tooLargeError();
  const unfolded = text
    .trim()
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '');
  if (!/^BEGIN:VCALENDAR/im.test(unfolded)) {
    throw new StudentError(
      'This is not a calendar. Look for “Export”, “Subscribe” or “iCal” in your university’s timetable.',
    );
  }

  const [head = '', ...blocks] = unfolded.split(
    /\n(?=BEGIN:V(?:EVENT|TIMEZONE|TODO|JOURNAL|FREEBUSY)|END:VCALENDAR)/i,
  );
  if (!/^END:VCALENDAR/i.test(blocks.at(-1) ?? '')) {
    throw new StudentError('This calendar is cut short. Download it again.');
  }
  const events = blocks.filter((block) => /^BEGIN:VEVENT/i.test(block));
  if (events.length > MAX_CLASSES) throw tooManyClassesError();
  return {
    header: headerOf(head, /^DTSTART;TZID=.*/im.exec(unfolded)?.[0]),
    zones: blocks.filter((block) => /^BEGIN:VTIMEZONE/i.test(block)).flatMap(zoneOf),
    events,
  };
}
