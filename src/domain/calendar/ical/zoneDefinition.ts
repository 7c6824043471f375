import { dayNumber, eachDate } from '@leeway/protocol/dates';
import type { DateRange } from '@leeway/protocol/dates';
import ICAL from 'ical.js';
import { DAY } from '../zones';
import type { Minutes, Offsets } from '../zones';
import { isoOf } from './clocks';

/** iCalendar as JSON (RFC 7265), which ical.js writes out. */
export type Property = [name: string, parameters: object, type: string, ...values: unknown[]];
export type Component = [name: string, properties: Property[], children: Component[]];

/** Clocks change on a quarter of an hour. */
const STEP: Minutes = 15;

function changeOn(midnight: Minutes, offsets: Offsets): Minutes[] {
  const before = offsets(midnight);
  if (offsets(midnight + DAY) === before) return [];
  let moment = midnight + STEP;
  while (offsets(moment) === before) moment += STEP;
  return [moment];
}

function offsetProperty(name: string, minutes: number): Property {
  return [name, {}, 'utc-offset', ICAL.UtcOffset.fromSeconds(minutes * 60).toString()];
}

/** A VTIMEZONE that holds throughout `range`: the offset at its start, and each change within it. */
export function zoneDefinition(zone: string, offsets: Offsets, range: DateRange): Component {
  const changes = eachDate(range).flatMap((date) => changeOn(dayNumber(date) * DAY, offsets));
  const onsets = [dayNumber(range.from) * DAY, ...changes];
  const standard = Math.min(...onsets.map(offsets));

  const observances = onsets.map((onset): Component => {
    const [before, after] = [offsets(onset - 1), offsets(onset)];
    const properties: Property[] = [
      ['dtstart', {}, 'date-time', isoOf(onset + before)],
      offsetProperty('tzoffsetfrom', before),
      offsetProperty('tzoffsetto', after),
    ];
    return [after > standard ? 'daylight' : 'standard', properties, []];
  });
  return ['vtimezone', [['tzid', {}, 'text', zone]], observances];
}
