import { groupBy } from '../../../utils/collections';
import { localOf } from './event';
import type { CalendarEvent, Stamp } from './event';
import { ruleTimes } from './rule';
import type { Span } from './rule';
import { DAY } from '../zones';
import type { Minutes } from '../zones';

/** An event, and those that move, change or cancel some of its occurrences. */
export interface Series {
  event: CalendarEvent;
  exceptions: readonly CalendarEvent[];
}

export interface Occurrence {
  event: CalendarEvent;
  /** On the student's clock. */
  start: Minutes;
  length: Minutes;
}

const YEAR: Minutes = 366 * DAY;
const MAX_COUNT_IN_A_COURSE = 200;
/** No two clocks are further apart. */
const ZONE_MARGIN: Minutes = 2 * DAY;

function midnightOf(wall: Minutes): Minutes {
  return Math.floor(wall / DAY) * DAY;
}

/** Some systems give every event the same UID, so only a revision or an exact copy replaces one. */
function latestOf(versions: readonly CalendarEvent[]): CalendarEvent[] {
  const latest = versions.reduce((most, { sequence }) => Math.max(most, sequence), -Infinity);
  const likeness = ({ text, start, rules }: CalendarEvent): string =>
    [text.title, text.room, start.wall, ...rules.map(({ rule }) => rule.toString())].join();
  const current = versions.filter(({ sequence }) => sequence === latest);
  return [...new Map(current.map((event) => [likeness(event), event])).values()];
}

export function seriesOf(events: readonly CalendarEvent[]): Series[] {
  return [...groupBy(events, (event) => event.uid || event).values()].flatMap((related) => {
    const versions = groupBy(related, ({ replaces }) => replaces && localOf(replaces));
    const current = [...versions.values()].flatMap(latestOf);
    const exceptions = current.filter(({ replaces }) => replaces);
    return current.map((event) => ({ event, exceptions: event.replaces ? [] : exceptions }));
  });
}

/** A series that outlasts any course says nothing of when teaching starts and ends. */
export function isOpenEnded({ event }: Series): boolean {
  return event.rules.some(({ rule, until }) =>
    until
      ? until.wall - event.start.wall > YEAR
      : !rule.count || rule.count > MAX_COUNT_IN_A_COURSE,
  );
}

function repeatsOf(event: CalendarEvent, { first, last }: Span): Stamp[] {
  return event.rules.flatMap(({ rule, until }) => {
    const end = until ? until.toLocal(until.wall + (until.isDate ? DAY - 1 : 0)) : last;
    const span = {
      first: first - event.length - ZONE_MARGIN,
      last: Math.min(end, last) + ZONE_MARGIN,
    };
    return ruleTimes(rule, event, span)
      .map((wall) => ({ ...event.start, wall }))
      .filter(
        (stamp) => localOf(stamp) + event.length > first && localOf(stamp) <= Math.min(end, last),
      );
  });
}

function startsOf({ event, exceptions }: Series, span: Span): Stamp[] {
  const { start, rules, added, excluded } = event;
  const atUsualTime = (stamp: Stamp): Stamp =>
    stamp.isDate ? { ...start, wall: stamp.wall + start.wall - midnightOf(start.wall) } : stamp;

  const given = [
    ...(rules.length > 0 && !event.replaces ? repeatsOf(event, span) : [start]),
    ...added.map(atUsualTime),
  ];
  const starts = new Map(given.map((stamp) => [localOf(stamp), stamp]));
  for (const stamp of [...excluded, ...exceptions.flatMap(({ replaces }) => replaces ?? [])]) {
    starts.delete(localOf(atUsualTime(stamp)));
  }
  return [...starts.values()];
}

/** Every occurrence that is written out, and those that rules give within `span`. */
export function occurrencesOf(series: Series, span: Span): Occurrence[] {
  const lastingChanges = series.exceptions
    .flatMap((event) =>
      event.replaces && event.replacesLaterOnes ? { event, since: localOf(event.replaces) } : [],
    )
    .sort((a, b) => b.since - a.since);

  return startsOf(series, span).map((stamp) => {
    const start = localOf(stamp);
    const change = lastingChanges.find(({ since }) => since <= start);
    const { event } = change ?? series;
    const shift = change ? localOf(event.start) - change.since : 0;
    return { event, start: start + shift, length: stamp.length ?? event.length };
  });
}
