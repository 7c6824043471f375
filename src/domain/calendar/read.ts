import { dateOfDayNumber, dayNumber, timeOfMinutes } from '@leeway/protocol/dates';
import type { DateRange } from '@leeway/protocol/dates';
import type { CalendarContents, LeftOutReason } from '../../types/calendar';
import { compareText, groupBy } from '../../utils/collections';
import { StudentError } from '../../utils/errors';
import { finishNow } from '../../utils/work';
import type { Work } from '../../utils/work';
import { clocksFor } from './ical/clocks';
import { parseEvent } from './ical/event';
import { splitCalendar } from './ical/file';
import { MAX_CLASSES, tooManyClassesError } from './limits';
import type { Span } from './ical/rule';
import { isOpenEnded, occurrencesOf, seriesOf } from './ical/series';
import type { Occurrence } from './ical/series';
import { rangesMeet, termsOf } from './terms';
import { DAY } from './zones';

const ALL_TIME = spanOf({ from: '1970-01-01', until: '2199-12-31' });

function spanOf({ from, until }: DateRange): Span {
  return { first: dayNumber(from) * DAY, last: (dayNumber(until) + 1) * DAY - 1 };
}

interface Gathered<T> {
  found: T[];
  damaged: number;
}

/** Reads each item, and counts those that are damaged. Only a passed limit stops it. */
function* gather<T, R>(
  items: readonly T[],
  [from, until]: [from: number, until: number],
  read: (item: T) => R[],
): Work<Gathered<R>> {
  const gathered: Gathered<R> = { found: [], damaged: 0 };
  for (const [index, item] of items.entries()) {
    try {
      gathered.found.push(...read(item));
    } catch (error) {
      if (error instanceof StudentError) throw error;
      gathered.damaged += 1;
    }
    if (gathered.found.length > MAX_CLASSES) throw tooManyClassesError();
    yield from + ((until - from) * index) / items.length;
  }
  return gathered;
}

function dayOf({ start }: Occurrence): number {
  return Math.floor(start / DAY);
}

function datesOf(occurrence: Occurrence): DateRange {
  const from = dateOfDayNumber(dayOf(occurrence));
  if (!occurrence.event.isAllDay) return { from, until: from };
  const days = Math.max(1, Math.round(occurrence.length / DAY));
  return { from, until: dateOfDayNumber(dayOf(occurrence) + days - 1) };
}

function fateOf(occurrence: Occurrence, range?: DateRange): LeftOutReason | 'class' | 'allDay' {
  const { event, start } = occurrence;
  if (range && !rangesMeet(datesOf(occurrence), range)) return 'outsideDates';
  if (event.isAllDay && !event.isCancelled) return 'allDay';
  if (event.isCancelled) return 'cancelled';
  return start % DAY === DAY - 1 ? 'deadline' : 'class';
}

function sortOut(
  occurrences: Occurrence[],
  range: DateRange,
  alsoLeftOut: Partial<Record<LeftOutReason, number>>,
): Pick<CalendarContents, 'classes' | 'allDay' | 'leftOut'> {
  occurrences.sort(
    (a, b) =>
      a.start - b.start || a.length - b.length || compareText(a.event.text.room, b.event.text.room),
  );
  const byFate = groupBy(occurrences, (occurrence) => fateOf(occurrence, range));
  return {
    classes: (byFate.get('class') ?? []).map((occurrence) => ({
      ...occurrence.event.text,
      date: dateOfDayNumber(dayOf(occurrence)),
      start: timeOfMinutes(occurrence.start % DAY),
      end: timeOfMinutes((occurrence.start % DAY) + occurrence.length),
    })),
    allDay: (byFate.get('allDay') ?? []).map((occurrence) => ({
      ...occurrence.event.text,
      ...datesOf(occurrence),
    })),
    leftOut: (['cancelled', 'outsideDates', 'deadline', 'superseded', 'unreadable'] as const)
      .map((reason) => ({ reason, count: alsoLeftOut[reason] ?? byFate.get(reason)?.length ?? 0 }))
      .filter(({ count }) => count > 0),
  };
}

/** `chooseRange` picks the dates to read once the file's terms are known. */
export function* readingCalendar(
  text: string,
  zone: string,
  chooseRange: (terms: DateRange[]) => DateRange,
): Work<CalendarContents> {
  const file = splitCalendar(text);
  const clocks = clocksFor(zone, file.zones);
  const isOwnExport = file.header.extras !== '';
  const events = yield* gather(file.events, [0, 0.6], (source) => [
    parseEvent(source, clocks, isOwnExport),
  ]);
  const series = seriesOf(events.found);
  const byOpenEnd = groupBy(series, isOpenEnded);

  const ending = yield* gather(byOpenEnd.get(false) ?? [], [0.6, 0.9], (one) =>
    occurrencesOf(one, ALL_TIME),
  );
  const terms = termsOf(ending.found.filter((one) => fateOf(one) === 'class').map(dayOf));
  const range = chooseRange(terms);
  const endless = yield* gather(byOpenEnd.get(true) ?? [], [0.9, 1], (one) =>
    occurrencesOf(one, spanOf(range)),
  );

  const sorted = sortOut([...ending.found, ...endless.found], range, {
    superseded: events.found.length - series.length,
    unreadable: events.damaged + ending.damaged + endless.damaged,
  });
  return { ...file.header, ...sorted, terms };
}

/** The classes of an iCalendar file from `from` to `until`, as the clocks in `zone` read them. */
export function readCalendar(
  text: string,
  { zone, from, until }: DateRange & { zone: string },
): CalendarContents {
  return finishNow(readingCalendar(text, zone, () => ({ from, until })));
}
