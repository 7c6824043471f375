import { dayNumber } from '@leeway/protocol/dates';
import type { DateRange } from '@leeway/protocol/dates';
import { findIanaAliases } from 'windows-iana';

/** A reading of some clock, in minutes since that clock read 1 January 1970, 00:00. */
export type Minutes = number;

export const DAY: Minutes = 24 * 60;
export const MS_PER_MINUTE = 60_000;

/** How far a zone's clock is ahead of UTC when UTC reads `utc`. */
export type Offsets = (utc: Minutes) => number;

function clockOf(timeZone: string): Intl.DateTimeFormat[] {
  const digits = {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  } as const;
  try {
    return [new Intl.DateTimeFormat('en-US', { ...digits, hour12: false, timeZone })];
  } catch {
    return [];
  }
}

/** Hermes cannot be relied on to name an offset, so it is worked out from the clock's digits. */
function offsetOn(clock: Intl.DateTimeFormat, utc: Minutes): number {
  const digits = clock.format(utc * MS_PER_MINUTE).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = digits.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MS_PER_MINUTE - utc;
}

/** Null for an unknown zone. A phone may know Asia/Kolkata only as Asia/Calcutta. */
export function offsetsOf(zone: string): Offsets | null {
  const clock = clockOf(zone)[0] ?? findIanaAliases(zone).flatMap(clockOf)[0];
  if (!clock) return null;

  // Intl is slow on a phone, so it is asked once a day unless the clocks change on that day.
  const atMidnight = new Map<number, number>();
  const startOf = (day: number): number => {
    const offset = atMidnight.get(day) ?? offsetOn(clock, day * DAY);
    atMidnight.set(day, offset);
    return offset;
  };
  return (utc) => {
    const day = Math.floor(utc / DAY);
    return startOf(day) === startOf(day + 1) ? startOf(day) : offsetOn(clock, utc);
  };
}

export function knownOffsetsOf(zone: string): Offsets {
  const offsets = offsetsOf(zone);
  if (!offsets) throw new RangeError(`Unknown time zone: ${zone}`);
  return offsets;
}

export function clocksDiffer(zone: string, other: string, { from, until }: DateRange): boolean {
  const [a, b] = [offsetsOf(zone), offsetsOf(other)];
  const moments = [from, until].map((date) => dayNumber(date) * DAY);
  return a !== null && b !== null && moments.some((utc) => a(utc) !== b(utc));
}

/** As in RFC 5545, a time that a clock change repeats or skips takes the offset from before it. */
export function utcOf(wall: Minutes, offsets: Offsets): Minutes {
  const before = offsets(wall - DAY);
  const after = offsets(wall + DAY);
  const isAfter = offsets(wall - before) !== before && offsets(wall - after) === after;
  return wall - (isAfter ? after : before);
}

/** The IANA name in a zone's id, which may have a prefix, as in "/mozilla.org/2005/Europe/Berlin". */
export function placeZoneIn(id: string): string | null {
  return (
    /(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/[\w/-]+/i.exec(id)?.[0] ?? null
  );
}
