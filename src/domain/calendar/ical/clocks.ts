import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { knownOffsetsOf, MS_PER_MINUTE, offsetsOf, placeZoneIn, utcOf } from '../zones';
import type { Minutes } from '../zones';

/** Turns a reading of one of the file's clocks into what the student's clock reads then. */
export type ToLocal = (wall: Minutes) => Minutes;
export type Clocks = (zoneId: string) => ToLocal;

export const FLOATING: ToLocal = (wall) => wall;

/** As `YYYY-MM-DDTHH:mm:ss`, which is how ical.js takes a time. */
export function isoOf(wall: Minutes): string {
  return new Date(wall * MS_PER_MINUTE).toISOString().slice(0, 19);
}

export function icalTimeOf(wall: Minutes): ICAL.Time {
  return ICAL.Time.fromDateTimeString(isoOf(wall));
}

/**
 * A place's zone follows the phone's rules, since files often define theirs badly or not at all.
 * One that neither the file nor the phone can explain is taken for the campus's own.
 */
export function clocksFor(zone: string, definitions: readonly ICAL.Timezone[]): Clocks {
  const local = knownOffsetsOf(zone);
  const fromUtc: ToLocal = (utc) => utc + local(utc);

  function resolve(id: string): ToLocal {
    const place = placeZoneIn(id);
    const offsets = offsetsOf(place ?? findIana(id, '001')[0] ?? id);
    const defined = definitions.find(({ tzid }) => tzid === id);
    if (offsets && (place || !defined)) return (wall) => fromUtc(utcOf(wall, offsets));
    return defined ? (wall) => fromUtc(wall - defined.utcOffset(icalTimeOf(wall)) / 60) : FLOATING;
  }

  const resolved = new Map([
    ['UTC', fromUtc],
    [zone, (wall) => wall],
  ]);
  return (id) => {
    const toLocal = resolved.get(id) ?? resolve(id);
    resolved.set(id, toLocal);
    return toLocal;
  };
}
